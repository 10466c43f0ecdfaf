import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useTheme } from '../theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

/** Decorative: the value is also written beside it. */
export function ProgressBar({ progress, color = 'primary' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = progress > 0 ? Math.min(progress, 1) * 100 : 0;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.track }]}>
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.round } });
