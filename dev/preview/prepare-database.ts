import { INITIAL_BACKUP_STATUS } from '../../src/domain/backup/backup-status';
import { addDays, toLocalDate, type LocalDate } from '../../src/domain/dates/local-date';
import type { Wardrobe } from '../../src/domain/wardrobe/wardrobe';
import { BACKUP_STATUS_FIELD } from '../../src/storage/backup/device-state-fields';
import { writeDeviceStateRow } from '../../src/storage/device-state';
import { migrateDatabase, SCHEMA_VERSION } from '../../src/storage/migrations';
import { upsertRecordRows } from '../../src/storage/record-rows';
import type { FakeDatabase } from '../fakes/fake-database';
import { createTimestamp } from '../fixtures/fixture-records';
import { createFixtureWardrobe } from '../fixtures/fixture-wardrobe';
import { generateWardrobe, LARGE_SIZE, TYPICAL_SIZE } from '../fixtures/generated-wardrobe';
import { createLongTextWardrobe } from '../fixtures/long-text-wardrobe';
import { createSampleWardrobe } from '../fixtures/sample-wardrobe';
import { saveWardrobe } from '../fixtures/save-wardrobe';
import type { Fault, FixtureName, PreviewOptions } from './preview-options';

const FIXTURE_FACTORIES: Record<FixtureName, (today: LocalDate) => Wardrobe> = {
  empty: (today) => createFixtureWardrobe(today, {}),
  sample: createSampleWardrobe,
  typical: (today) => generateWardrobe(today, TYPICAL_SIZE),
  large: (today) => generateWardrobe(today, LARGE_SIZE),
  'long-text': createLongTextWardrobe,
};

async function recordRecentBackup(database: FakeDatabase, today: LocalDate): Promise<void> {
  await writeDeviceStateRow(await database.getConnection(), BACKUP_STATUS_FIELD, {
    ...INITIAL_BACKUP_STATUS,
    lastBackupAt: createTimestamp(addDays(today, -19)),
    firstChangeAt: createTimestamp(addDays(today, -18)),
  });
}

async function injectFault(database: FakeDatabase, fault: Fault): Promise<void> {
  const connection = await database.getConnection();
  await migrateDatabase(connection);
  switch (fault) {
    case 'failed-write':
      return database.setWriteFailure(true);
    case 'invalid-record':
      return upsertRecordRows(connection, [{ collection: 'items', id: 'invalid', json: '{}' }]);
    case 'load-failure':
      return database.corruptFile();
    case 'newer-schema':
      return connection.executeScript(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  }
}

export async function prepareDatabase(
  database: FakeDatabase,
  { fixture, fault, now = new Date() }: PreviewOptions,
): Promise<void> {
  if (fixture) await saveWardrobe(database, FIXTURE_FACTORIES[fixture](toLocalDate(now)));
  if (fixture === 'sample') await recordRecentBackup(database, toLocalDate(now));
  if (fault) await injectFault(database, fault);
}
