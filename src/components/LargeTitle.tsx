import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { Text } from './Text';

export interface LargeTitleProps {
  title: string;
  eyebrow?: string;
  trailing?: ReactNode;
}

export function LargeTitle({ title, eyebrow, trailing }: LargeTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {eyebrow !== undefined && <Text variant="secondary">{eyebrow}</Text>}
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
  texts: { flex: 1 },
});
