import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import {
  LayoutAnimation,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { COMPACT_HEADER_HEIGHT } from './CompactHeader';
import type { DayItem } from './dayItems';

interface DayScroll {
  listRef: RefObject<FlashListRef<DayItem> | null>;
  isTitleHidden: boolean;
  scrollToTop: () => void;
  /** Scrolls to `index` once for each `visitKey`. A reminder warning outranks it, unless `isFromNotification`. */
  revealIndex: (visitKey: string, index: number | null, isFromNotification: boolean) => void;
  animateNextLayout: () => void;
  isLoaded: boolean;
  handleLoad: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleBannerLayout: (event: LayoutChangeEvent) => void;
}

const TITLE_HEIGHT = 72;
/** Rows up to this index are visible below the header without scrolling. */
const LAST_VISIBLE_INDEX = 2;

export function useDayScroll(): DayScroll {
  const listRef = useRef<FlashListRef<DayItem>>(null);
  const visit = useRef({ key: '', isFromNotification: false });
  const [isLoaded, setIsLoaded] = useState(false);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const [hasBanner, setHasBanner] = useState(false);
  const isMotionReduced = useReducedMotion();

  const scrollToTop = useCallback(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced, skipFirstItemOffset: true }),
    [isMotionReduced],
  );

  useEffect(() => {
    if (hasBanner && !visit.current.isFromNotification) scrollToTop();
  }, [hasBanner, scrollToTop]);

  const animateNextLayout = useCallback(() => {
    if (isMotionReduced) return;
    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext(LayoutAnimation.Presets.easeInEaseOut);
  }, [isMotionReduced]);

  function revealIndex(key: string, index: number | null, isFromNotification: boolean): void {
    if (key === visit.current.key) return;
    visit.current = { key, isFromNotification };
    const shouldScroll =
      index !== null && (isFromNotification ? index > 0 || hasBanner : index > LAST_VISIBLE_INDEX && !hasBanner);
    if (shouldScroll) void listRef.current?.scrollToIndex({ index, viewOffset: -COMPACT_HEADER_HEIGHT });
    else scrollToTop();
  }

  return {
    listRef,
    isTitleHidden,
    scrollToTop,
    revealIndex,
    animateNextLayout,
    isLoaded,
    handleLoad: () => setIsLoaded(true),
    handleScroll: ({ nativeEvent }) => setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_HEIGHT),
    handleBannerLayout: ({ nativeEvent }) => setHasBanner(nativeEvent.layout.height > 0),
  };
}
