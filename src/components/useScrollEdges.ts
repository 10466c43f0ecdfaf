import { useRef, useState } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { useTheme } from '../theme/theme';

type ScrollEdgeProps = Pick<
  ScrollViewProps,
  'style' | 'onScroll' | 'onLayout' | 'onContentSizeChange' | 'scrollEventThrottle'
>;

/** An overflow of up to this many points is only padding. */
const MAX_IGNORED_OVERFLOW = 4;

/** Returns scroll view props that draw a line where content passes under the header, or under a footer. */
export function useScrollEdges(hasFooter: boolean, onOffsetChange?: (offset: number) => void): ScrollEdgeProps {
  const { colors } = useTheme();
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    const { offset, viewportHeight, contentHeight } = Object.assign(metricsRef.current, changes);
    onOffsetChange?.(offset);
    setHasContentAbove(offset > MAX_IGNORED_OVERFLOW);
    setHasContentBelow(hasFooter && contentHeight - viewportHeight - offset > MAX_IGNORED_OVERFLOW);
  }

  return {
    style: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderTopColor: hasContentAbove ? colors.border : 'transparent',
      borderBottomColor: hasContentBelow ? colors.border : 'transparent',
    },
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
  };
}
