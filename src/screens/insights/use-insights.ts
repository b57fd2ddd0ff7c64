import { useIsFocused } from 'expo-router';
import { atom, useAtomValue, type Atom } from 'jotai';
import { useState } from 'react';

import type { Insights } from '../../domain/insights/insights';
import { insightsAtom } from '../../state/insights-atom';

const nullAtom = atom(null);

/**
 * Subscribes to `insightsAtom` only while the screen is focused, and otherwise returns the last
 * value, so a commit on another screen recomputes nothing. Returns null before the first focus.
 */
export function useInsights(): Insights | null {
  const sourceAtom: Atom<Insights | null> = useIsFocused() ? insightsAtom : nullAtom;
  const currentInsights = useAtomValue(sourceAtom);
  const [lastInsights, setLastInsights] = useState(currentInsights);
  if (currentInsights !== null && currentInsights !== lastInsights) {
    setLastInsights(currentInsights);
  }
  return lastInsights;
}
