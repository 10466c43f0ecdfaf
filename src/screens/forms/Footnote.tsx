import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/layout';

/** Explains the group above it. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="secondary" style={styles.text}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs } });
