import { useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollEdges {
  isScrolled: boolean;
  /** True when the content, without its end padding, is taller than the scroll view. */
  isOverflowing: boolean;
  scrollViewProps: Pick<
    ScrollViewProps,
    'onScroll' | 'onLayout' | 'onContentSizeChange' | 'scrollEventThrottle'
  >;
}

/** Tells at which edges of a scroll view its content is cut, so that a divider can be drawn there. */
export function useScrollEdges(endPadding: number): ScrollEdges {
  const [isScrolled, setIsScrolled] = useState(false);
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const scrollViewProps = useMemo<ScrollEdges['scrollViewProps']>(
    () => ({
      onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
      onLayout: (event) => setViewHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
      scrollEventThrottle: 16,
    }),
    [],
  );
  return { isScrolled, isOverflowing: contentHeight - endPadding > viewHeight, scrollViewProps };
}
