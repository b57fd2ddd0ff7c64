import type { LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';

/** Returns the ref of a list that scrolls to its start when `resetKey` changes or its tab is pressed. */
export function useListScrollReset(resetKey: unknown): RefObject<LegendListRef | null> {
  const listRef = useRef<LegendListRef>(null);
  useScrollToTop(listRef);
  const previousKeyRef = useRef(resetKey);
  useEffect(() => {
    // Effects also run when a hidden tab becomes visible, which must keep its scroll offset.
    if (previousKeyRef.current === resetKey) return;
    previousKeyRef.current = resetKey;
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
