import type { Database } from '../services/database';
import type { PhotoStore } from '../services/photo-store';
import type { ParsedWardrobe } from './parse-record-rows';

const QUOTED_PHOTO_FILE_NAME = /"[\w-]+\.(?:jpg|png)"/g;

/** Finds photo file names in `json` without parsing it, so it also serves invalid records. */
export function findPhotoFileNames(json: string): string[] {
  return (json.match(QUOTED_PHOTO_FILE_NAME) ?? []).map((quotedName) => quotedName.slice(1, -1));
}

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
  for (const { photoFileName, cutoutFileName } of wardrobe.items) {
    if (photoFileName !== null) unreferencedFileNames.delete(photoFileName);
    if (cutoutFileName !== null) unreferencedFileNames.delete(cutoutFileName);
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
