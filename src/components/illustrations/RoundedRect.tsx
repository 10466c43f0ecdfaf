import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

interface RoundedRectProps {
  x: number;
  y: number;
  width: number;
  height: number;
  rx?: number;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

/** A `Rect` placed by a transform, because react-native-svg marks the `x` and `y` props as deprecated. */
export function RoundedRect({ x, y, ...rectProps }: RoundedRectProps): ReactElement {
  return <Rect transform={`translate(${x} ${y})`} {...rectProps} />;
}
