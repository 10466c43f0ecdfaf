import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET } from '../theme/layout';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'disabled'> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button by default, with a pressed state and the minimum touch target. */
export function Touchable({ isDisabled = false, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.62 },
  disabled: { opacity: 0.45 },
});
