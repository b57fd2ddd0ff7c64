import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import {
  listFileNames,
  resetFileSystem,
  writeFile,
} from '../../tests/support/expo-mocks/file-system';
import { createDeviceDatabase } from './device-database';

jest.mock('expo-sqlite', () => jest.requireActual('../../tests/support/expo-mocks/sqlite'));

beforeEach(resetFileSystem);

async function createDatabaseWithNote(text = 'first') {
  const database = createDeviceDatabase();
  const connection = await database.getConnection();
  await connection.executeScript('CREATE TABLE notes (text TEXT)');
  await connection.runStatement('INSERT INTO notes VALUES (?)', [text]);
  return database;
}

it('reads bound text unchanged after the file is reopened', async () => {
  await createDatabaseWithNote("Levi's; 501");
  const connection = await createDeviceDatabase().getConnection();
  expect(await connection.queryRows('SELECT text FROM notes')).toEqual([{ text: "Levi's; 501" }]);
});

it('opens the file once for concurrent callers', async () => {
  const database = createDeviceDatabase();
  await Promise.all([database.getConnection(), database.getConnection()]);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

it('opens the file again after a failed open', async () => {
  const database = createDeviceDatabase();
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
  await expect(database.getConnection()).rejects.toThrow('unable to open database file');
  const connection = await database.getConnection();
  expect(await connection.queryRows('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

it('starts with an empty file after quarantineFile', async () => {
  const database = await createDatabaseWithNote();
  await database.quarantineFile();
  const connection = await database.getConnection();
  expect(await connection.queryRows('SELECT name FROM sqlite_master')).toEqual([]);
});

it('closes the connection in quarantineFile', async () => {
  await (await createDatabaseWithNote()).quarantineFile();
  const sqlite = await openDatabaseAsync.mock.results[0].value;
  expect(sqlite.closeAsync).toHaveBeenCalledTimes(1);
});

it('keeps every quarantined file with its journal', async () => {
  writeFile(Paths.document, 'SQLite/wardrobe.db-journal', 'pages');
  await (await createDatabaseWithNote()).quarantineFile();
  await (await createDatabaseWithNote()).quarantineFile();
  expect(listFileNames(new Directory(Paths.document, 'quarantine'))).toEqual([
    'wardrobe.db',
    'wardrobe.db',
    'wardrobe.db-journal',
  ]);
});

it('reports a quarantined file', async () => {
  const database = await createDatabaseWithNote();

  await database.quarantineFile();

  expect(await database.hasQuarantinedFiles()).toBe(true);
});

it('leaves no quarantined file after deleteQuarantinedFiles', async () => {
  const database = await createDatabaseWithNote();
  await database.quarantineFile();

  await database.deleteQuarantinedFiles();

  expect(listFileNames(Paths.document)).toEqual([]);
});

it('reinstates the file that was quarantined last', async () => {
  await (await createDatabaseWithNote('first')).quarantineFile();
  const database = await createDatabaseWithNote('second');
  await database.quarantineFile();
  await database.getConnection();

  await database.reinstateQuarantinedFile();

  const connection = await database.getConnection();
  expect(await connection.queryRows('SELECT text FROM notes')).toEqual([{ text: 'second' }]);
});

it('reports no quarantined file after reinstating the only one', async () => {
  const database = await createDatabaseWithNote();
  await database.quarantineFile();
  await database.reinstateQuarantinedFile();
  expect(await database.hasQuarantinedFiles()).toBe(false);
});
