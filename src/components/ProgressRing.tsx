import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth?: number;
  color?: ColorName;
  children?: ReactNode;
}

/** Decorative: the value is also written in or beside it. */
export function ProgressRing({
  progress,
  size,
  strokeWidth = 3,
  color = 'primary',
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const circleProps = { cx: center, cy: center, r: center - strokeWidth / 2, fill: 'none', strokeWidth };
  const circumference = 2 * Math.PI * circleProps.r;
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
