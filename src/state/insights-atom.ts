import { atom } from 'jotai';

import { calculateInsights } from '../domain/insights/insights';
import { todayAtom } from './app-store';
import {
  activeItemsAtom,
  currentSeasonAtom,
  outfitsAtom,
  wearStatisticsAtom,
} from './wardrobe-atoms';

/** Visits every item on each change, so subscribe to it only from the focused screen. */
export const insightsAtom = atom((get) =>
  calculateInsights({
    items: get(activeItemsAtom),
    outfitCount: get(outfitsAtom).length,
    statistics: get(wearStatisticsAtom),
    today: get(todayAtom),
    season: get(currentSeasonAtom),
  }),
);
