import AsyncStorage from '@react-native-async-storage/async-storage';
import { useAtomValue, useStore } from 'jotai';
import { atomWithStorage, RESET, unwrap } from 'jotai/utils';
import * as v from 'valibot';

import { ITEM_SORT_ORDERS } from '../domain/items/sort-items';
import { OCCASIONS } from '../domain/outfits/outfit';
import { parseJson } from '../storage/parse-json';
import type { AppStore } from './app-store';

const viewPreferencesSchema = v.object({
  closetColumnCount: v.fallback(v.picklist([2, 3]), 2),
  closetSortOrder: v.fallback(v.picklist(ITEM_SORT_ORDERS), 'newest'),
  outfitsSegment: v.fallback(v.picklist(['saved', 'suggestions', 'calendar']), 'saved'),
  planSegment: v.fallback(v.picklist(['capsules', 'packing']), 'capsules'),
  suggestionOccasion: v.fallback(v.picklist(OCCASIONS), 'casual'),
  wearLogSource: v.fallback(v.picklist(['items', 'outfits']), 'items'),
});

type ViewPreferences = v.InferOutput<typeof viewPreferencesSchema>;

const DEFAULT_PREFERENCES: ViewPreferences = v.getFallbacks(viewPreferencesSchema);

// View preferences are disposable: a failed read gives the defaults, and a failed write is dropped.
const storedPreferencesAtom = atomWithStorage<ViewPreferences>(
  'viewPreferences',
  DEFAULT_PREFERENCES,
  {
    getItem: async (key) => {
      const json = await AsyncStorage.getItem(key).catch(() => null);
      return parseJson(viewPreferencesSchema, json ?? '{}') ?? DEFAULT_PREFERENCES;
    },
    setItem: (key, preferences) =>
      AsyncStorage.setItem(key, JSON.stringify(preferences)).catch(() => undefined),
    removeItem: (key) => AsyncStorage.removeItem(key),
  },
);

const preferencesAtom = unwrap(
  storedPreferencesAtom,
  (previous) => previous ?? DEFAULT_PREFERENCES,
);

/** Reads the preferences before the first screen mounts. Returns the unsubscribe function. */
export function preloadViewPreferences(store: AppStore): () => void {
  return store.sub(preferencesAtom, () => undefined);
}

export function resetViewPreferences(store: AppStore): Promise<void> {
  return store.set(storedPreferencesAtom, RESET);
}

export function useViewPreference<Name extends keyof ViewPreferences>(
  name: Name,
): [ViewPreferences[Name], (value: ViewPreferences[Name]) => void] {
  const store = useStore();
  const preferences = useAtomValue(preferencesAtom);

  function setPreference(value: ViewPreferences[Name]): void {
    void store.set(storedPreferencesAtom, { ...store.get(preferencesAtom), [name]: value });
  }

  return [preferences[name], setPreference];
}
