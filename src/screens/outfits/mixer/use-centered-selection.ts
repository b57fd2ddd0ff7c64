import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { FlatList, ScrollEvent } from 'react-native';

import { useTheme } from '../../../components/theme/theme';

/** A carousel has stopped when no scroll event arrives for this long. */
const SCROLL_IDLE_TIMEOUT_MILLISECONDS = 140;

interface CenteredSelection<Entry> {
  listKey: number;
  initialScrollIndex: number;
  ref: RefObject<FlatList<Entry> | null>;
  onScroll: (event: ScrollEvent) => void;
  onScrollBeginDrag: () => void;
  onScrollEndDrag: () => void;
}

/**
 * Returns the props that keep the cell `selectedIndex` in the center of a snapping list, and that
 * call `onSelect` when the user scrolls another cell there. When it returns false, the list scrolls
 * back.
 */
export function useCenteredSelection<Entry>(
  selectedIndex: number,
  cellWidth: number,
  onSelect: (index: number) => boolean,
): CenteredSelection<Entry> {
  const { animationDuration } = useTheme();
  const listRef = useRef<FlatList<Entry>>(null);
  const [centeredIndex, setCenteredIndex] = useState(selectedIndex);
  const [isDragging, setIsDragging] = useState(false);
  const [isScrollIdle, setIsScrollIdle] = useState(true);
  const idleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  // A distant selection remounts the list at that cell. Scrolling there would show blank cells.
  const [mount, setMount] = useState({ listKey: 0, initialScrollIndex: selectedIndex });
  const [previousIndex, setPreviousIndex] = useState(selectedIndex);
  if (selectedIndex !== previousIndex) {
    setPreviousIndex(selectedIndex);
    setCenteredIndex(selectedIndex);
    if (Math.abs(selectedIndex - centeredIndex) > 1)
      setMount({ listKey: mount.listKey + 1, initialScrollIndex: selectedIndex });
  }

  const isAnimated = animationDuration > 0 && selectedIndex !== mount.initialScrollIndex;
  const offset = selectedIndex * cellWidth;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset, animated: isAnimated });
  }, [offset, isAnimated]);

  const selectCenteredCell = useEffectEvent(() => {
    if (centeredIndex === selectedIndex) return;
    const isAccepted = onSelect(centeredIndex);
    if (!isAccepted) listRef.current?.scrollToOffset({ offset, animated: animationDuration > 0 });
  });
  useEffect(() => {
    if (isScrollIdle && !isDragging) selectCenteredCell();
  }, [isScrollIdle, isDragging]);

  return {
    ...mount,
    ref: listRef,
    onScroll({ nativeEvent }) {
      setCenteredIndex(Math.round(nativeEvent.contentOffset.x / cellWidth));
      setIsScrollIdle(false);
      clearTimeout(idleTimerRef.current);
      idleTimerRef.current = setTimeout(
        () => setIsScrollIdle(true),
        SCROLL_IDLE_TIMEOUT_MILLISECONDS,
      );
    },
    onScrollBeginDrag: () => setIsDragging(true),
    onScrollEndDrag: () => setIsDragging(false),
  };
}
