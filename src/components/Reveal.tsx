import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface RevealProps extends ViewProps {
  /** How far the view rises while it fades in. */
  distance?: number;
}

const DURATION_MS = 200;

/** Fades in on mount. When the system asks for reduced motion, it is visible from the first frame. */
export function Reveal({ distance = 0, style, ...viewProps }: RevealProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
