import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';

import { MAX_MANIFEST_BYTE_COUNT, MAX_PHOTO_COUNT } from '../../domain/backup/limits';
import { assertBackup } from '../../domain/backup/refusal';
import { photoFileNameSchema } from '../../domain/items/item';
import { timestampSchema } from '../../domain/wardrobe/field-schemas';
import { SCHEMA_VERSION } from '../migrations';
import { parseJson } from '../parse-json';

const FORMAT_NAME = 'offline-wardrobe-backup';
const FORMAT_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const RECORDS_ENTRY_NAME = 'records.jsonl';
export const PHOTO_ENTRY_PREFIX = 'photos/';

const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

/** The fields that every format version keeps. */
const headerSchema = v.looseObject({
  format: v.literal(FORMAT_NAME),
  formatVersion: versionSchema,
});

const manifestSchema = v.object({
  schemaVersion: versionSchema,
  appVersion: v.string(),
  createdAt: v.pipe(
    timestampSchema,
    v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
  ),
  recordsCrc32: v.number(),
  photos: v.array(v.object({ fileName: v.string(), crc32: v.number() })),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

export function serializeManifest(fields: Omit<Manifest, 'schemaVersion'>): Uint8Array {
  const bytes = strToU8(
    JSON.stringify({
      format: FORMAT_NAME,
      formatVersion: FORMAT_VERSION,
      schemaVersion: SCHEMA_VERSION,
      ...fields,
    }),
  );
  assertBackup(bytes.length <= MAX_MANIFEST_BYTE_COUNT, 'tooManyPhotos');
  return bytes;
}

export function parseManifest(bytes: Uint8Array): Manifest {
  const header = parseJson(headerSchema, strFromU8(bytes));
  assertBackup(header, 'foreignArchive');
  assertBackup(header.formatVersion <= FORMAT_VERSION, 'newerVersion');

  const result = v.safeParse(manifestSchema, header, { abortEarly: true });
  assertBackup(result.success, 'malformed');
  const manifest = result.output;
  const fileNames = manifest.photos.map((photo) => photo.fileName);
  assertBackup(manifest.schemaVersion <= SCHEMA_VERSION, 'newerVersion');
  assertBackup(fileNames.length <= MAX_PHOTO_COUNT, 'tooManyPhotos');
  assertBackup(v.is(v.array(photoFileNameSchema), fileNames), 'unsafeEntryName');
  assertBackup(new Set(fileNames).size === fileNames.length, 'malformed');
  return manifest;
}
