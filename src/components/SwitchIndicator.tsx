import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../theme/layout';
import { useTheme } from '../theme/theme';

const TRACK_WIDTH = 51;
const TRACK_HEIGHT = 31;
const THUMB_SIZE = 25;
const OFF_THUMB_SCALE = 0.76;
/** `withTiming` skips the animation when the system asks for reduced motion. */
const TIMING = { duration: 160 };

/** The drawing of a switch. Its row has the role and the state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, TIMING) },
    ],
  }));
  const trackColors = isOn
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.borderStrong, backgroundColor: colors.surfaceMuted };
  const thumbColor = { backgroundColor: isOn ? colors.onPrimary : colors.borderStrong };
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, thumbColor, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, height: TRACK_HEIGHT, padding: 1, borderRadius: RADIUS.round, borderWidth: 2 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.round },
});
