import { listItemFileNames } from '../domain/items/photo-files';
import type { Database } from '../services/database';
import type { PhotoStore } from '../services/photo-store';
import type { ParsedWardrobe } from './parse-record-rows';
import { findPhotoFileNames } from './photo-references';

/**
 * Deletes the photos that no item, draft or previous record references. Deletes nothing while an
 * invalid record or a quarantined database exists, because their references are unknown.
 */
export async function deleteUnreferencedPhotos(
  database: Database,
  photoStore: PhotoStore,
  { wardrobe, invalidRecordCount }: ParsedWardrobe,
): Promise<void> {
  if (invalidRecordCount > 0 || (await database.hasQuarantinedFiles())) return;

  const unreferencedFileNames = new Set(await photoStore.listFileNames());
  for (const fileName of wardrobe.items.flatMap(listItemFileNames)) {
    unreferencedFileNames.delete(fileName);
  }
  if (unreferencedFileNames.size === 0) return;

  const connection = await database.getConnection();
  const retainedRows = await connection.queryRows<{ json: string }>(
    `SELECT json FROM previous_records WHERE collection = 'items'
     UNION ALL SELECT json FROM device_state`,
  );
  for (const { json } of retainedRows) {
    for (const fileName of findPhotoFileNames(json)) unreferencedFileNames.delete(fileName);
  }
  for (const fileName of unreferencedFileNames) await photoStore.deletePhoto(fileName);
}
