import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SectionHeader({ title, leading, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        {leading}
        <Text role="heading" variant="section" style={styles.title}>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, flexShrink: 1 },
  title: { flexShrink: 1 },
});
