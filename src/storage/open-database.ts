import type { Database, DatabaseConnection } from '../services/database';
import { migrateDatabase } from './migrations';

async function hasTables(database: Database): Promise<boolean> {
  const connection = await database.getConnection();
  return (await connection.queryRows('SELECT 1 FROM sqlite_master LIMIT 1')).length > 0;
}

/**
 * Returns a connection at SCHEMA_VERSION. A file without tables beside a quarantined one is the
 * result of an unfinished restore, so the quarantined file replaces it.
 */
export async function openDatabase(database: Database): Promise<DatabaseConnection> {
  while ((await database.hasQuarantinedFiles()) && !(await hasTables(database))) {
    await database.reinstateQuarantinedFile();
  }
  const connection = await database.getConnection();
  await migrateDatabase(connection);
  return connection;
}
