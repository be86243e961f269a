import { useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme';

/**
 * Scrolls by the shortest distance that shows the view at `targetRef`, whenever `targetIndex`,
 * the content size or the viewport size changes. `contentRef` must wrap the whole content.
 */
export function useScrollTarget(targetIndex: number | null) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportSize, handleLayout] = useLayoutSize();

  const scrollToTarget = useLatestCallback(() => {
    if (!contentRef.current || !viewportSize) {
      return;
    }
    targetRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minimumOffset = top + height + spacing.lg - viewportSize.height;
      const maximumOffset = top - spacing.lg;
      const offset = Math.min(Math.max(scrollOffsetRef.current, minimumOffset), maximumOffset);
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  });
  useEffect(scrollToTarget, [scrollToTarget, targetIndex, viewportSize]);

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onLayout: handleLayout,
    onContentSizeChange: scrollToTarget,
    onScroll(event) {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
  return { scrollViewRef, scrollViewProps, contentRef, targetRef };
}
