import { crc32 } from 'node:zlib';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { createReadableFile } from '../../../dev/fakes/fake-file-transfer';
import { createBackupBytes } from '../../../dev/fixtures/backup-file';
import {
  buildPhotos,
  buildPhotoWardrobe,
  replaceEntries,
  replaceManifestFields,
} from '../../../tests/support/backup';
import { readBackup } from './read-backup';

const DIRECTORY_FIELDS = {
  flags: { offset: 8, byteCount: 2 },
  compressionMethod: { offset: 10, byteCount: 2 },
  byteCount: { offset: 24, byteCount: 4 },
};

let backupBytes;

beforeAll(async () => {
  backupBytes = await createBackupBytes(buildPhotoWardrobe(['Coat']), buildPhotos(['Coat']));
});

function readBytes(bytes) {
  return readBackup(createReadableFile('backup.zip', bytes));
}

async function readContent(bytes) {
  const { rows, photos } = await readBytes(bytes);
  return { rows, photos: await Promise.all(photos.map((photo) => photo.readBytes())) };
}

async function expectRefusal(bytes, refusalCause) {
  await expect(readBytes(bytes)).rejects.toMatchObject({ refusalCause });
}

function renameEntries(formatName) {
  return Object.fromEntries(
    Object.entries(unzipSync(backupBytes)).map(([name, bytes]) => [formatName(name), bytes]),
  );
}

function replaceDirectoryField(bytes, entryName, fieldName, value) {
  const buffer = Buffer.from(bytes);
  const { offset, byteCount } = DIRECTORY_FIELDS[fieldName];
  buffer.writeUIntLE(value, buffer.lastIndexOf(entryName) - 46 + offset, byteCount);
  return buffer;
}

function replaceRecords(text) {
  const bytes = replaceEntries(backupBytes, { 'records.jsonl': strToU8(text) });
  return replaceManifestFields(bytes, { recordsCrc32: crc32(text) });
}

describe('a backup that was zipped again', () => {
  it.each([
    ['DEFLATE compression', (name) => name],
    ['an enclosing directory', (name) => `Sauvegarde été/${name}`],
    ['a "./" prefix', (name) => `./${name}`],
    ['backslash separators', (name) => `backup/${name}`.replaceAll('/', '\\')],
  ])('has the same content with %s', async (_description, formatName) => {
    const bytes = zipSync(renameEntries(formatName));
    expect(await readContent(bytes)).toEqual(await readContent(backupBytes));
  });

  it('ignores directory entries and file manager metadata', async () => {
    const bytes = replaceEntries(backupBytes, {
      'photos/': new Uint8Array(),
      'photos/Thumbs.db': strToU8('metadata'),
      '.DS_Store': strToU8('metadata'),
      '__MACOSX/._manifest.json': strToU8('metadata'),
      '__MACOSX/photos/._Coat.jpg': strToU8('metadata'),
    });
    expect(await readContent(bytes)).toEqual(await readContent(backupBytes));
  });

  it('inflates a photo that spans several chunks', async () => {
    const photo = Uint8Array.from({ length: 700_000 }, (_, index) => crc32(String(index)));
    const bytes = await createBackupBytes(buildPhotoWardrobe(['Coat']), { 'Coat.jpg': photo });
    const { photos } = await readContent(replaceEntries(bytes, {}));
    expect(Buffer.compare(photos[0], photo)).toBe(0);
  });
});

it('reads a photo that contains ZIP signatures', async () => {
  const photo = strToU8('a PK\x03\x04 b PK\x07\x08 c PK\x01\x02 d PK\x05\x06 e');
  const bytes = await createBackupBytes(buildPhotoWardrobe(['Coat']), { 'Coat.jpg': photo });
  expect((await readContent(bytes)).photos).toEqual([photo]);
});

describe('a file that is not a backup', () => {
  it.each([
    ['an empty file', '', 'emptyFile'],
    ['a text file', 'Name,Color\nCoat,Navy', 'notZip'],
    ['a ZIP without entries', zipSync({}), 'foreignArchive'],
    ['a ZIP without a manifest', zipSync({ 'a.txt': strToU8('a') }), 'foreignArchive'],
    ["another app's manifest", zipSync({ 'manifest.json': strToU8('{}') }), 'foreignArchive'],
  ])('refuses %s', (_description, bytes, refusalCause) => expectRefusal(bytes, refusalCause));

  it('refuses a ZIP of two backups', () => {
    const entries = {
      ...renameEntries((name) => `first/${name}`),
      ...renameEntries((name) => `second/${name}`),
    };
    return expectRefusal(zipSync(entries), 'multipleBackups');
  });
});

describe('a damaged backup', () => {
  it('is refused as truncated at every length', async () => {
    for (let byteCount = 4; byteCount < backupBytes.length; byteCount += 1) {
      await expectRefusal(backupBytes.subarray(0, byteCount), 'truncated');
    }
  });

  it.each([
    ['a photo', 'Coat pixels'],
    ['a record', 'reminderTime'],
    ['the manifest', 'appVersion'],
  ])('is refused after a bit flip in %s', (_description, text) => {
    const bytes = Buffer.from(backupBytes);
    bytes[bytes.indexOf(text)] ^= 1;
    return expectRefusal(bytes, 'checksumMismatch');
  });

  it('is refused when a photo changed before it was zipped again', () =>
    expectRefusal(
      replaceEntries(backupBytes, { 'photos/Coat.jpg': strToU8('other pixels') }),
      'checksumMismatch',
    ));

  it.each(['photos/Coat.jpg', 'records.jsonl'])('is refused without %s', (name) =>
    expectRefusal(replaceEntries(backupBytes, { [name]: null }), 'missingEntry'),
  );

  it('is refused when a line is not a row', () => expectRefusal(replaceRecords('[]'), 'malformed'));

  it('is refused when two rows have the same key', () => {
    const line = '{"collection":"items","id":"a","json":"{}"}';
    return expectRefusal(replaceRecords(`${line}\n${line}`), 'malformed');
  });
});

describe('an unsupported backup', () => {
  it.each(['formatVersion', 'schemaVersion'])('is refused with a newer %s', (fieldName) =>
    expectRefusal(replaceManifestFields(backupBytes, { [fieldName]: 99 }), 'newerVersion'),
  );

  it.each([
    '../a.jpg',
    'photos/../../a.jpg',
    '..\\a.jpg',
    '/a.jpg',
    'C:\\a.jpg',
    'photos/b/a.jpg',
    'other/a.jpg',
  ])('is refused with the entry name %s', (name) =>
    expectRefusal(replaceEntries(backupBytes, { [name]: strToU8('a') }), 'unsafeEntryName'),
  );

  it('is refused with a path in a fileName of the manifest', () => {
    const photos = [{ fileName: '../a.jpg', crc32: 0 }];
    return expectRefusal(replaceManifestFields(backupBytes, { photos }), 'unsafeEntryName');
  });

  it.each([
    ['flags', 1, 'encrypted'],
    ['compressionMethod', 14, 'unsupportedCompression'],
  ])('is refused with %s %d', (fieldName, value, refusalCause) =>
    expectRefusal(
      replaceDirectoryField(backupBytes, 'manifest.json', fieldName, value),
      refusalCause,
    ),
  );
});

describe('limits', () => {
  it('refuses a file over 16 GB without reading it', async () => {
    await expect(readBackup({ byteCount: 16_000_000_001 })).rejects.toMatchObject({
      refusalCause: 'fileTooLarge',
    });
  });

  it.each([
    ['photos/Coat.jpg', 20_000_001, 'photoTooLarge'],
    ['records.jsonl', 64_000_001, 'recordsTooLarge'],
    ['manifest.json', 4_000_001, 'tooManyPhotos'],
  ])('refuses %s with %d bytes', (name, byteCount, refusalCause) =>
    expectRefusal(replaceDirectoryField(backupBytes, name, 'byteCount', byteCount), refusalCause),
  );

  it('refuses 30,001 photos', () => {
    const photos = Array.from({ length: 30_001 }, (_, index) => ({
      fileName: `${index}.jpg`,
      crc32: 0,
    }));
    return expectRefusal(replaceManifestFields(backupBytes, { photos }), 'tooManyPhotos');
  });

  it('refuses 200,001 lines of records', () =>
    expectRefusal(replaceRecords('\n'.repeat(200_000)), 'recordsTooLarge'));

  it('refuses an entry that inflates past its declared byteCount', () => {
    const bytes = replaceEntries(backupBytes, { 'manifest.json': new Uint8Array(5_000_000) });
    return expectRefusal(
      replaceDirectoryField(bytes, 'manifest.json', 'byteCount', 10_000),
      'malformed',
    );
  });
});
