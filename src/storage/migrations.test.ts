import { createSeededServices } from '../../tests/support/load-store';
import { migrateDatabase, MIGRATIONS, SCHEMA_VERSION, upgradeRecordRows } from './migrations';
import { readRecordRows, replaceRecordRows } from './record-rows';

const ROWS = [{ collection: 'items', id: 'a', json: '"gray"' }];
const UPGRADED_ROWS = [{ collection: 'items', id: 'a', json: '"GRAY"' }];

const NEXT_MIGRATIONS = [
  ...MIGRATIONS,
  { upgradeRows: (rows) => rows.map((row) => ({ ...row, json: row.json.toUpperCase() })) },
];

async function createConnectionWithRows(table = 'records') {
  const connection = await (await createSeededServices()).database.getConnection();
  await replaceRecordRows(connection, ROWS, table);
  return connection;
}

it('upgrades the rows of a backup with an older schemaVersion', () => {
  expect(upgradeRecordRows(ROWS, SCHEMA_VERSION, NEXT_MIGRATIONS)).toEqual(UPGRADED_ROWS);
});

it('keeps the rows of a backup with the latest schemaVersion', () => {
  expect(upgradeRecordRows(ROWS, SCHEMA_VERSION + 1, NEXT_MIGRATIONS)).toEqual(ROWS);
});

it.each(['records', 'previous_records'])('upgrades the rows in %s', async (table) => {
  const connection = await createConnectionWithRows(table);
  await migrateDatabase(connection, NEXT_MIGRATIONS);
  expect(await readRecordRows(connection, table)).toEqual(UPGRADED_ROWS);
});

it('keeps every row when a later migration fails', async () => {
  const connection = await createConnectionWithRows();
  const migrations = [...NEXT_MIGRATIONS, { script: 'DROP TABLE missing_table' }];
  await expect(migrateDatabase(connection, migrations)).rejects.toThrow('missing_table');
  expect(await readRecordRows(connection)).toEqual(ROWS);
});
