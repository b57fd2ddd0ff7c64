import { EMPTY_ITEM_FILTER } from '../domain/items/item-filter';
import { createDefaultSettings } from '../domain/settings/settings';
import { deleteUnreferencedPhotos } from '../storage/delete-unreferenced-photos';
import { NewerSchemaError } from '../storage/migrations';
import { openDatabase } from '../storage/open-database';
import { parseRecordRows, type ParsedWardrobe } from '../storage/parse-record-rows';
import { readRecordRows } from '../storage/record-rows';
import {
  committedWardrobeAtom,
  getServices,
  loadCountAtom,
  loadStateAtom,
  type AppStore,
} from './app-store';
import { reloadBackupStatus } from './backup-status';
import { closetFilterAtom } from './closet-filter';
import { enqueueDatabaseTask } from './database-queue';
import { reloadPhotoBatch } from './photo-batch';
import { dismissAllToasts } from './toasts';

/**
 * Replaces the atoms with the database's content and cancels any pending undo. Returns null after
 * setting a failed load state. Call it only inside a queued task.
 */
export async function reloadWardrobe(store: AppStore): Promise<ParsedWardrobe | null> {
  const { database, idGenerator, operatingSystem } = getServices(store);
  dismissAllToasts(store);
  store.set(closetFilterAtom, EMPTY_ITEM_FILTER);
  try {
    const connection = await openDatabase(database);
    // A new id keeps the first write from replacing a stored settings record that is invalid.
    const defaultSettings = createDefaultSettings(
      idGenerator.generateId(),
      operatingSystem.getRegion(),
    );
    const parsed = parseRecordRows(await readRecordRows(connection), defaultSettings);
    await reloadBackupStatus(store);
    await reloadPhotoBatch(store, connection, parsed.wardrobe.items);
    store.set(committedWardrobeAtom, parsed.wardrobe);
    store.set(loadCountAtom, (loadCount) => loadCount + 1);
    store.set(loadStateAtom, { status: 'loaded', invalidRecordCount: parsed.invalidRecordCount });
    return parsed;
  } catch (error) {
    const cause = error instanceof NewerSchemaError ? 'newerSchemaVersion' : 'unreadable';
    store.set(loadStateAtom, { status: 'failed', cause });
    return null;
  }
}

/** Loads the wardrobe at launch, then deletes unreferenced photos. */
export function loadWardrobe(store: AppStore): Promise<void> {
  const { database, photoStore } = getServices(store);
  return enqueueDatabaseTask(store, async () => {
    const parsed = await reloadWardrobe(store);
    // A failed cleanup loses no data, and the next launch repeats it.
    if (parsed) await deleteUnreferencedPhotos(database, photoStore, parsed).catch(() => undefined);
  });
}
