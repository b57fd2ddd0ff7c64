export type SqlParameter = string | number | null;

/** One SQLite connection. Callers serialize access, so a transaction is plain BEGIN and COMMIT. */
export interface DatabaseConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters: readonly SqlParameter[]) => Promise<void>;
  queryRows: <Row>(sql: string, parameters?: readonly SqlParameter[]) => Promise<Row[]>;
}

export interface Database {
  /** Returns the open connection; the first call opens or creates the file. */
  getConnection: () => Promise<DatabaseConnection>;
  /** Closes the connection and renames the file, so `getConnection` creates an empty one. */
  quarantineFile: () => Promise<void>;
  /** Closes the connection and replaces the file with the one that was quarantined last. */
  reinstateQuarantinedFile: () => Promise<void>;
  deleteQuarantinedFiles: () => Promise<void>;
  hasQuarantinedFiles: () => Promise<boolean>;
}
