import { unzipSync } from 'fflate';

import { TEST_NOW } from '../../../tests/support/builders';
import { writeBackup } from './write-backup';

function buildPhotoRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({
    collection: 'items',
    id: String(index),
    json: `{"photoFileName":"${index}.jpg"}`,
  }));
}

function writeRows(
  rows,
  { readBytes = async () => new Uint8Array(1), appendBytes = jest.fn() } = {},
) {
  const source = { rows, photoStore: { readBytes }, appVersion: '1.0.0', createdAt: TEST_NOW };
  return writeBackup({ appendBytes }, source);
}

it('writes the records, the photos and the manifest', async () => {
  const chunks = [];
  await writeRows(buildPhotoRows(2), { appendBytes: (bytes) => chunks.push(bytes) });
  expect(Object.keys(unzipSync(Buffer.concat(chunks)))).toEqual([
    'records.jsonl',
    'photos/0.jpg',
    'photos/1.jpg',
    'manifest.json',
  ]);
});

it('writes each photo before it reads the next one', async () => {
  const events = [];
  await writeRows(buildPhotoRows(2), {
    async readBytes() {
      events.push('read');
      return new Uint8Array(5000);
    },
    appendBytes: (bytes) => bytes.length === 5000 && events.push('write'),
  });
  expect(events).toEqual(['read', 'write', 'read', 'write']);
});

it('omits a photo that the reader would refuse', async () => {
  const readBytes = async () => new Uint8Array(20_000_001);
  expect((await writeRows(buildPhotoRows(1), { readBytes })).photoFileNames).toEqual([]);
});

it('refuses to write 30,001 photos', async () => {
  await expect(writeRows(buildPhotoRows(30_001))).rejects.toMatchObject({
    refusalCause: 'tooManyPhotos',
  });
});

it.each([
  ['200,001 records', 200_001, 0],
  ['over 64 MB of records', 64, 1_000_000],
])('refuses to write %s', async (_description, rowCount, jsonLength) => {
  const rows = Array(rowCount).fill({ collection: 'items', id: 'a', json: ' '.repeat(jsonLength) });
  await expect(writeRows(rows)).rejects.toMatchObject({ refusalCause: 'recordsTooLarge' });
});
