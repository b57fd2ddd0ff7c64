import { atom } from 'jotai';

import { createSuggestionContext } from '../domain/suggestions/suggestion-context';
import { todayAtom } from './app-store';
import {
  currentSeasonAtom,
  excludedItemPairsAtom,
  itemsAtom,
  wearEntriesAtom,
} from './wardrobe-atoms';

export const suggestionContextAtom = atom((get) =>
  createSuggestionContext(
    {
      items: get(itemsAtom),
      wearEntries: get(wearEntriesAtom),
      excludedItemPairs: get(excludedItemPairsAtom),
    },
    get(todayAtom),
    get(currentSeasonAtom),
  ),
);
