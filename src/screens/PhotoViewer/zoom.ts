export const MAX_SCALE = 5;
export const DOUBLE_TAP_SCALE = 2.5;

/** Limits an offset along one axis so that the zoomed photo keeps covering a frame of `frameLength`. */
export function clampOffset(offset: number, scale: number, frameLength: number): number {
  'worklet';
  const limit = (frameLength * (scale - 1)) / 2;
  return Math.min(limit, Math.max(-limit, offset));
}

/** Returns the offset along one axis that keeps the point under `focus` in position when the scale changes. */
export function getZoomedOffset(offset: number, focus: number, scaleRatio: number, frameLength: number): number {
  'worklet';
  const focusFromCenter = focus - frameLength / 2;
  return focusFromCenter - (focusFromCenter - offset) * scaleRatio;
}
