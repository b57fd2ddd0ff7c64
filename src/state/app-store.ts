import { atom, createStore } from 'jotai';

import { toLocalDate, type LocalDate } from '../domain/dates/local-date';
import { createDefaultSettings } from '../domain/settings/settings';
import { createEmptyWardrobe } from '../domain/wardrobe/wardrobe';
import type { Services } from '../services/services';

export type AppStore = ReturnType<typeof createStore>;

type LoadState =
  | { status: 'loading' }
  | { status: 'loaded'; invalidRecordCount: number }
  | { status: 'failed'; cause: 'unreadable' | 'newerSchemaVersion' };

const servicesAtom = atom<Services | null>(null);

export const loadStateAtom = atom<LoadState>({ status: 'loading' });

/** Increases each time the wardrobe is read from the database: at launch, restore and erase. */
export const loadCountAtom = atom(0);

/** Set only by `commitTransition` and `reloadWardrobe`. Screens read `wardrobe-atoms.ts`. */
export const committedWardrobeAtom = atom(
  createEmptyWardrobe(createDefaultSettings('unloaded', { regionCode: null, currencyCode: null })),
);

export const todayAtom = atom<LocalDate>('');

export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(servicesAtom, services);
  refreshToday(store);
  return store;
}

export function getServices(store: AppStore): Services {
  const services = store.get(servicesAtom);
  if (!services) throw new Error('store has no services; create it with createAppStore');
  return services;
}

export function refreshToday(store: AppStore): void {
  store.set(todayAtom, toLocalDate(getServices(store).clock.getCurrentTime()));
}

export function getCurrentTimestamp(store: AppStore): string {
  return getServices(store).clock.getCurrentTime().toISOString();
}
