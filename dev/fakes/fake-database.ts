import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { Database, DatabaseConnection, SqlParameter } from '../../src/services/database';

/** SQLite's default and upper limit for `max_page_count`. */
const MAX_PAGE_COUNT = 4_294_967_294;

const CORRUPT_FILE = new Uint8Array(4096).fill(0xff);

export interface DatabaseFiles {
  currentFile: Uint8Array | null;
  quarantinedFiles: Uint8Array[];
}

interface FakeDatabaseOptions {
  initialFiles?: DatabaseFiles;
  /** Awaited after each change outside a transaction, and after each transaction. */
  onFilesChange?: (files: DatabaseFiles) => Promise<void>;
}

export interface FakeDatabase extends Database {
  /** While `isFailing` is true, every `runStatement` rejects. */
  setWriteFailure: (isFailing: boolean) => void;
  /** While `isFull` is true, SQLite rejects every write that needs a new page. */
  setDiskFull: (isFull: boolean) => void;
  /** Replaces the file with bytes that SQLite cannot read. */
  corruptFile: () => void;
  /** Reopens the file, so call it outside a transaction. */
  exportFiles: () => DatabaseFiles;
  /** Releases the file descriptor: sql.js allows at most 4,096 open files in one process. */
  closeFile: () => void;
}

/** Real SQLite, in memory. */
export function createFakeDatabase(
  sqlJs: SqlJsStatic,
  { initialFiles, onFilesChange }: FakeDatabaseOptions = {},
): FakeDatabase {
  let sqlite: SqlJsDatabase = new sqlJs.Database(initialFiles?.currentFile);
  let quarantinedFiles = initialFiles?.quarantinedFiles ?? [];
  let isWriteFailing = false;
  let isInTransaction = false;
  let isCorrupt = false;

  // sql.js cannot export a file that it cannot read.
  function exportCurrentFile(): Uint8Array {
    return isCorrupt ? CORRUPT_FILE : sqlite.export();
  }

  function exportFiles(): DatabaseFiles {
    return { currentFile: exportCurrentFile(), quarantinedFiles };
  }

  function replaceFile(bytes: Uint8Array | null): void {
    sqlite.close();
    sqlite = new sqlJs.Database(bytes);
    isCorrupt = bytes === CORRUPT_FILE;
    isInTransaction = false;
  }

  async function reportChange(): Promise<void> {
    if (!isInTransaction) await onFilesChange?.(exportFiles());
  }

  const connection: DatabaseConnection = {
    async executeScript(sql) {
      const lastKeyword = sql.match(/\b(BEGIN|COMMIT|ROLLBACK)\b/g)?.at(-1);
      if (lastKeyword) isInTransaction = lastKeyword === 'BEGIN';
      sqlite.exec(sql);
      await reportChange();
    },
    async runStatement(sql, parameters) {
      if (isWriteFailing) throw new Error('disk I/O error');
      sqlite.run(sql, [...parameters]);
      await reportChange();
    },
    async queryRows<Row>(sql: string, parameters: readonly SqlParameter[] = []) {
      const statement = sqlite.prepare(sql, [...parameters]);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };

  return {
    getConnection: async () => connection,
    async quarantineFile() {
      quarantinedFiles = [...quarantinedFiles, exportCurrentFile()];
      replaceFile(null);
      await reportChange();
    },
    async reinstateQuarantinedFile() {
      const lastFile = quarantinedFiles.at(-1);
      if (!lastFile) throw new Error('quarantinedFiles is empty');
      quarantinedFiles = quarantinedFiles.slice(0, -1);
      replaceFile(lastFile);
      await reportChange();
    },
    async deleteQuarantinedFiles() {
      quarantinedFiles = [];
      await reportChange();
    },
    hasQuarantinedFiles: async () => quarantinedFiles.length > 0,
    setWriteFailure(isFailing) {
      isWriteFailing = isFailing;
    },
    setDiskFull(isFull) {
      // SQLite raises a limit below the current page count to that count.
      sqlite.exec(`PRAGMA max_page_count = ${isFull ? 1 : MAX_PAGE_COUNT}`);
    },
    corruptFile: () => replaceFile(CORRUPT_FILE),
    exportFiles,
    closeFile: () => sqlite.close(),
  };
}
