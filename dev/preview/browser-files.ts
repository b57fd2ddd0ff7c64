import type { FileTransfer } from '../../src/services/file-transfer';
import type { PhotoPicker, PhotoPickResult } from '../../src/services/photo-picker';

/** Opens the browser's file dialog. Resolves to an empty array when the user cancels it. */
function selectFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function pickPhotos(maxPhotoCount: number): Promise<PhotoPickResult> {
  const files = await selectFiles('image/*', maxPhotoCount > 1);
  if (files.length === 0) return { status: 'cancelled' };
  const sourceUris = files.slice(0, maxPhotoCount).map((file) => URL.createObjectURL(file));
  return { status: 'picked', sourceUris };
}

/** The camera and the library both open the file dialog. */
export function createBrowserPhotoPicker(isCameraDenied: boolean): PhotoPicker {
  return {
    takePhoto: async () => (isCameraDenied ? { status: 'denied' } : pickPhotos(1)),
    pickLibraryPhotos: pickPhotos,
    getPendingResult: async () => ({ status: 'cancelled' }),
  };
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
