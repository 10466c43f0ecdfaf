import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ErrorState } from '../../components/ErrorState';
import { clampOffset, DOUBLE_TAP_SCALE, getZoomedOffset, MAX_SCALE } from './zoom';

const MIN_SWIPE_DISTANCE = 60;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Zoom in or out' }];

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  /** 1 asks for the next photo, and -1 for the previous one. */
  onSwipe: (direction: -1 | 1) => void;
}

/** Zooms by pinch and double tap. A drag moves a zoomed photo, and otherwise is a swipe. */
export function ZoomablePhoto({ uri, label, onSwipe }: ZoomablePhotoProps): ReactElement {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [isUnreadable, setIsUnreadable] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function zoomTo(nextScale: number, focusX: number, focusY: number, isAnimated: boolean): void {
    'worklet';
    const ratio = nextScale / scale.get();
    const x = clampOffset(getZoomedOffset(offsetX.get(), focusX, ratio, width), nextScale, width);
    const y = clampOffset(getZoomedOffset(offsetY.get(), focusY, ratio, height), nextScale, height);
    scale.set(isAnimated ? withTiming(nextScale) : nextScale);
    offsetX.set(isAnimated ? withTiming(x) : x);
    offsetY.set(isAnimated ? withTiming(y) : y);
  }

  function toggleZoom(focusX: number, focusY: number): void {
    'worklet';
    zoomTo(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, focusX, focusY, true);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoomTo(Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange)), focalX, focalY, false);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      'worklet';
      toggleZoom(x, y);
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const x = offsetX.get() + changeX;
      offsetX.set(scale.get() > 1 ? clampOffset(x, scale.get(), width) : x);
      offsetY.set(clampOffset(offsetY.get() + changeY, scale.get(), height));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (scale.get() > 1) return;
      offsetX.set(withTiming(0));
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  if (isUnreadable) {
    return <ErrorState title="This photo can’t be shown" text="You can replace it by editing the medication." />;
  }
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => toggleZoom(width / 2, height / 2)}
        onLayout={(event) => setFrame(event.nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View aria-hidden style={[styles.fill, zoomStyle]}>
          <Image source={{ uri }} resizeMode="contain" onError={() => setIsUnreadable(true)} style={styles.fill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, fill: { flex: 1 } });
