import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { FlatList, type ScrollEvent } from 'react-native';

import { useTheme } from '../../../components/theme/theme';

/** A carousel has stopped when no scroll event arrives for this long. */
const SETTLE_TIMEOUT_MILLISECONDS = 140;

interface CenteredSelection<Entry> {
  ref: RefObject<FlatList<Entry> | null>;
  onScroll: (event: ScrollEvent) => void;
  onScrollBeginDrag: () => void;
  onScrollEndDrag: () => void;
}

/**
 * Returns the props that keep the cell `selectedIndex` in the center of a snapping list, and that
 * call `onSelect` when the user scrolls another cell there.
 */
export function useCenteredSelection<Entry>(
  selectedIndex: number,
  cellWidth: number,
  onSelect: (index: number) => void,
): CenteredSelection<Entry> {
  const { animationDuration } = useTheme();
  const listRef = useRef<FlatList<Entry>>(null);
  const [centeredIndex, setCenteredIndex] = useState(selectedIndex);
  const [isDragging, setIsDragging] = useState(false);
  const [hasSettled, setHasSettled] = useState(true);
  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scrollToSelection = useEffectEvent(() => {
    // A longer animation would render, and could select, every cell on the way.
    const animated = animationDuration > 0 && Math.abs(selectedIndex - centeredIndex) === 1;
    listRef.current?.scrollToOffset({ offset: selectedIndex * cellWidth, animated });
  });
  useEffect(() => scrollToSelection(), [selectedIndex, cellWidth]);

  const selectCenteredCell = useEffectEvent(() => {
    if (centeredIndex !== selectedIndex) onSelect(centeredIndex);
  });
  useEffect(() => {
    if (hasSettled && !isDragging) selectCenteredCell();
  }, [hasSettled, isDragging]);

  return {
    ref: listRef,
    onScroll({ nativeEvent }) {
      setCenteredIndex(Math.round(nativeEvent.contentOffset.x / cellWidth));
      setHasSettled(false);
      clearTimeout(settleTimer.current);
      settleTimer.current = setTimeout(() => setHasSettled(true), SETTLE_TIMEOUT_MILLISECONDS);
    },
    onScrollBeginDrag: () => setIsDragging(true),
    onScrollEndDrag: () => setIsDragging(false),
  };
}
