import { File } from 'expo-file-system';
import initSqlJs from 'sql.js';

import { createFakeDatabase } from '../../../dev/fakes/fake-database';

/** Opens real SQLite on a file of the in-memory file system. */
export const openDatabaseAsync = jest.fn(async (fileName, _options, directoryUri) => {
  const file = new File(directoryUri, fileName);
  if (!file.exists) file.create({ intermediates: true });
  const connection = await createFakeDatabase(await initSqlJs(), {
    initialFiles: { currentFile: await file.bytes(), quarantinedFiles: [] },
    onFilesChange: ({ currentFile }) => file.write(currentFile),
  }).getConnection();

  return {
    execAsync: connection.executeScript,
    runAsync: connection.runStatement,
    getAllAsync: connection.queryRows,
    closeAsync: jest.fn(async () => undefined),
  };
});
