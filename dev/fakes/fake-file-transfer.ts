import type { FileTransfer, PickedFile, ReadableFile } from '../../src/services/file-transfer';

interface DeliveredFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeFileTransfer extends FileTransfer {
  readonly savedFiles: readonly DeliveredFile[];
  readonly sharedFiles: readonly DeliveredFile[];
  readonly sharedTexts: readonly string[];
  /** Queues the file of one pick. A pick with an empty queue is `cancelled`. */
  queueFile: (name: string, content: Uint8Array | string) => void;
  /** Returns the names of the export files and picked copies that have not been deleted. */
  listCachedFileNames: () => string[];
  /** While `isCancelled` is true, the user dismisses the directory picker. */
  setSaveCancelled: (isCancelled: boolean) => void;
  /** While `isFailing` is true, `appendBytes` and `saveToDirectory` reject. */
  setWriteFailure: (isFailing: boolean) => void;
}

export function createReadableFile(name: string, content: Uint8Array | string): ReadableFile {
  const bytes = new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content);
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

export function createFakeFileTransfer(): FakeFileTransfer {
  const queuedFiles: ReadableFile[] = [];
  const cachedFileNames = new Set<string>();
  const cachedCopies = new Set<ReadableFile>();
  const savedFiles: DeliveredFile[] = [];
  const sharedFiles: DeliveredFile[] = [];
  const sharedTexts: string[] = [];
  let isSaveCancelled = false;
  let isWriteFailing = false;

  function assertWritable(name: string): void {
    if (isWriteFailing) throw new Error(`No space left on device to write ${name}`);
  }

  function createCachedCopy(file: ReadableFile): PickedFile {
    cachedCopies.add(file);
    return {
      ...file,
      async readBytes(offset, length) {
        if (!cachedCopies.has(file)) throw new Error(`The copy of ${file.name} does not exist`);
        return file.readBytes(offset, length);
      },
      async deleteCopy() {
        cachedCopies.delete(file);
      },
    };
  }

  return {
    async pickFile() {
      const file = queuedFiles.shift();
      if (!file) return { status: 'cancelled' };
      return { status: 'picked', file: createCachedCopy(file) };
    },
    async createExportFile(name, mimeType) {
      const chunks: Uint8Array[] = [];
      cachedFileNames.add(name);

      function readExportFile(): DeliveredFile {
        if (!cachedFileNames.has(name)) throw new Error(`Export file ${name} does not exist`);
        return { name, mimeType, bytes: new Uint8Array(Buffer.concat(chunks)) };
      }

      return {
        async appendBytes(bytes) {
          assertWritable(name);
          chunks.push(new Uint8Array(bytes));
        },
        async saveToDirectory() {
          if (isSaveCancelled) return 'cancelled';
          assertWritable(name);
          savedFiles.push(readExportFile());
          return 'saved';
        },
        async shareFile() {
          sharedFiles.push(readExportFile());
        },
        async deleteFile() {
          cachedFileNames.delete(name);
        },
      };
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
    async deleteCachedFiles() {
      cachedFileNames.clear();
      cachedCopies.clear();
    },
    savedFiles,
    sharedFiles,
    sharedTexts,
    queueFile(name, content) {
      queuedFiles.push(createReadableFile(name, content));
    },
    listCachedFileNames: () => [
      ...cachedFileNames,
      ...Array.from(cachedCopies, (file) => file.name),
    ],
    setSaveCancelled(isCancelled) {
      isSaveCancelled = isCancelled;
    },
    setWriteFailure(isFailing) {
      isWriteFailing = isFailing;
    },
  };
}
