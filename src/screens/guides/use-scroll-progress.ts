import { useRef } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

interface ScrollProgress {
  /** 0 at the start of the content and 1 at its end. */
  fraction: SharedValue<number>;
  scrollViewProps: ScrollViewProps;
}

/**
 * Calls `onEndReached` each time the viewport comes within `endThreshold` points of the end of the
 * content. Content that fits in the viewport reaches its end on layout, without a scroll event.
 */
export function useScrollProgress(
  endThreshold: number,
  onEndReached: () => unknown,
): ScrollProgress {
  const metricsRef = useRef<ScrollMetrics>({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const wasAtEndRef = useRef(false);
  const fraction = useSharedValue(0);

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    if (viewportHeight === 0 || contentHeight === 0) return;

    const endOffset = contentHeight - viewportHeight - endThreshold;
    const isAtEnd = offset >= endOffset;
    fraction.set(isAtEnd ? 1 : offset / endOffset);
    if (isAtEnd && !wasAtEndRef.current) onEndReached();
    wasAtEndRef.current = isAtEnd;
  }

  return {
    fraction,
    scrollViewProps: {
      scrollEventThrottle: 16,
      // The offset is negative during overscroll on iOS.
      onScroll: (event) =>
        updateMetrics({ offset: Math.max(0, event.nativeEvent.contentOffset.y) }),
      onLayout: (event) => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
      onContentSizeChange: (_contentWidth, contentHeight) => updateMetrics({ contentHeight }),
    },
  };
}
