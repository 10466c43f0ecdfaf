import type { FlashListRef } from '@shopify/flash-list';
import { createContext, use, type ComponentProps, type ReactElement, type RefObject } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { DayItem } from './dayItems';

export const DayListContext = createContext<RefObject<FlashListRef<DayItem> | null>>({ current: null });

/** A layout event can arrive after the list has shrunk, and FlashList throws on one whose `index` no longer exists. */
export function DayCell({
  index,
  onLayout,
  ...viewProps
}: ComponentProps<typeof View> & { index: number }): ReactElement {
  const listRef = use(DayListContext);
  function handleLayout(event: LayoutChangeEvent): void {
    if (listRef.current?.getLayout(index) !== undefined) onLayout?.(event);
  }
  return <View {...viewProps} onLayout={handleLayout} />;
}
