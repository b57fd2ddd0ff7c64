import fc from 'fast-check';

import { createReadableFile } from '../../../dev/fakes/fake-file-transfer';
import { createBackupBytes } from '../../../dev/fixtures/backup-file';
import {
  buildPhotos,
  buildPhotoWardrobe,
  replaceEntries,
  replaceManifestFields,
} from '../../../tests/support/backup';
import { BackupRefusalError } from '../../domain/backup/refusal';
import { readBackup } from './read-backup';

const PARAMETERS = { seed: 6, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 400), timeout: 30_000 };
const NAMES = ['Coat', 'Scarf'];

const mutationArbitrary = fc.record({
  offset: fc.noBias(fc.nat()),
  kind: fc.constantFrom('overwrite', 'overwrite', 'insert', 'delete'),
  bytes: fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 8 }),
    fc.constantFrom([0, 0, 0, 0], [255, 255, 255, 255], [255, 255, 255, 127], [80, 75, 5, 6]),
  ),
});

function applyMutation(fileBytes, { offset, kind, bytes }) {
  const deleteCount = kind === 'insert' ? 0 : bytes.length;
  const insertedBytes = kind === 'delete' ? [] : bytes;
  return [...fileBytes].toSpliced(offset % fileBytes.length, deleteCount, ...insertedBytes);
}

/** Returns null for a refusal. Rethrows any other error, and rejects a read larger than the file. */
async function readContent(bytes) {
  const file = createReadableFile('backup.zip', Uint8Array.from(bytes));
  function readBytes(offset, length) {
    expect(length).toBeLessThanOrEqual(file.byteCount);
    return file.readBytes(offset, length);
  }
  try {
    const { rows, photos } = await readBackup({ ...file, readBytes });
    return { rows, photos: await Promise.all(photos.map((photo) => photo.readBytes())) };
  } catch (error) {
    if (error instanceof BackupRefusalError) return null;
    throw error;
  }
}

let backupBytes;
let expectedContent;

beforeAll(async () => {
  backupBytes = await createBackupBytes(buildPhotoWardrobe(NAMES), buildPhotos(NAMES));
  expectedContent = await readContent(backupBytes);
});

it.each([
  ['stored', (bytes) => bytes],
  ['deflated', (bytes) => replaceEntries(bytes, {})],
])('refuses a mutated %s backup or reads its original content', async (_method, convertBytes) => {
  const originalBytes = convertBytes(backupBytes);
  await fc.assert(
    fc.asyncProperty(
      fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }),
      async (mutations) => {
        const content = await readContent(mutations.reduce(applyMutation, originalBytes));
        expect([null, expectedContent]).toContainEqual(content);
      },
    ),
    PARAMETERS,
  );
});

it('refuses a manifest with an arbitrary field value or reads the original rows', async () => {
  const fieldNames = ['format', 'formatVersion', 'schemaVersion', 'createdAt', 'photos'];
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fieldNames), fc.jsonValue(), async (fieldName, value) => {
      const content = await readContent(replaceManifestFields(backupBytes, { [fieldName]: value }));
      expect([undefined, expectedContent.rows]).toContainEqual(content?.rows);
    }),
    PARAMETERS,
  );
});
