import { Zip, ZipPassThrough } from 'fflate';

import { MAX_BACKUP_BYTE_COUNT } from '../../domain/backup/limits';
import { assertBackup } from '../../domain/backup/refusal';
import type { ExportFile } from '../../services/file-transfer';
import { pushEntryBytes } from './checksum';

interface ZipWriter {
  /** Appends an uncompressed entry and returns its CRC-32. */
  appendEntry: (name: string, bytes: Uint8Array) => Promise<number>;
  /** Appends the central directory and returns the size of the file. */
  finishArchive: () => Promise<number>;
}

export function createZipWriter(
  file: Pick<ExportFile, 'appendBytes'>,
  modifiedAt: string,
): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let byteCount = 0;
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      byteCount += chunk.length;
      assertBackup(byteCount <= MAX_BACKUP_BYTE_COUNT, 'fileTooLarge');
      await file.appendBytes(chunk);
    }
  }

  return {
    async appendEntry(name, bytes) {
      const entry = new ZipPassThrough(name);
      entry.mtime = modifiedAt;
      archive.add(entry);
      const crc32 = await pushEntryBytes(entry, bytes);
      await flushChunks();
      return crc32;
    },
    async finishArchive() {
      archive.end();
      await flushChunks();
      return byteCount;
    },
  };
}
