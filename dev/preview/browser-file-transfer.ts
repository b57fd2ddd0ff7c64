import type { FileTransfer } from '../../src/services/file-transfer';
import { selectFiles } from './select-files';

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Saving and sharing both download the file. */
export function createBrowserFileTransfer(isWriteFailing: boolean): FileTransfer {
  return {
    async pickFile() {
      const [file] = await selectFiles('', false);
      if (!file) return { status: 'cancelled' };
      return {
        status: 'picked',
        file: {
          name: file.name,
          byteCount: file.size,
          readBytes: async (offset, length) =>
            new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
          async deleteCopy() {},
        },
      };
    },
    async createExportFile(fileName, mimeType) {
      let chunks: Blob[] = [];
      const downloadChunks = (): void =>
        downloadFile(new File(chunks, fileName, { type: mimeType }));
      return {
        async appendBytes(bytes) {
          if (isWriteFailing) throw new Error(`No space left on device to write ${fileName}`);
          chunks.push(new Blob([bytes.slice()]));
        },
        async saveToDirectory() {
          downloadChunks();
          return 'saved';
        },
        shareFile: async () => downloadChunks(),
        async deleteFile() {
          chunks = [];
        },
      };
    },
    shareText: async (text) => downloadFile(new File([text], 'shared.txt', { type: 'text/plain' })),
    async deleteCachedFiles() {},
  };
}
