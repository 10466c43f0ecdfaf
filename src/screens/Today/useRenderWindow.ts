import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { runAfterPaint } from '../../queries/runAfterPaint';

type RenderWindow = Pick<FlashListProps<unknown>, 'drawDistance' | 'maxItemsInRecyclePool'>;

/** About two cards beyond each edge of the screen. */
const DRAW_DISTANCE = 250;
/** FlashList also renders the rows in its pool again whenever the content changes. */
const MAX_POOLED_ROW_COUNT = 1;

/** Returns list properties that render only the visible rows of new content, and the nearby ones a frame later. */
export function useRenderWindow(contentKey: string): RenderWindow {
  const [paintedKey, setPaintedKey] = useState(contentKey);
  useEffect(() => runAfterPaint(() => setPaintedKey(contentKey)), [contentKey]);
  return { drawDistance: paintedKey === contentKey ? DRAW_DISTANCE : 0, maxItemsInRecyclePool: MAX_POOLED_ROW_COUNT };
}
