import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ExportFile, FilePickResult, FileTransfer } from '../services/file-transfer';
import type { TaskOptions } from '../services/task-options';
import { createUniqueDirectory, deleteIfExists } from './directories';
import { getErrorCode } from './error-code';
import { appendFileBytes, readFileBytes } from './file-bytes';

const COPY_CHUNK_BYTE_COUNT = 4 * 1024 * 1024;
/** The codes with which `pickDirectoryAsync` rejects on iOS and on Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function getTransferDirectory(): Directory {
  return new Directory(Paths.cache, 'transfers');
}

async function pickFile(): Promise<FilePickResult> {
  // Android providers disagree on MIME types, so the caller validates the content instead.
  const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (!pickedFile) return { status: 'cancelled' };

  // iOS returns a temporary copy. Android returns the user's own document, under an opaque URI:
  // only a copy into a directory has the document's name.
  const directory = createUniqueDirectory(getTransferDirectory());
  try {
    await (Platform.OS === 'ios' ? pickedFile.move(directory) : pickedFile.copy(directory));
  } catch (error) {
    // After a copy that filled the disk, the partial file would keep it full.
    deleteIfExists(directory);
    throw error;
  }
  const [file] = directory.list();
  if (!(file instanceof File)) throw new Error(`${pickedFile.uri} is not a file`);

  return {
    status: 'picked',
    file: {
      name: file.name,
      byteCount: file.size,
      readBytes: (offset, length) => readFileBytes(file, offset, length),
      deleteCopy: async () => deleteIfExists(directory),
    },
  };
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(getErrorCode(error))) return null;
    throw error;
  }
}

/** Returns `fileName`, numbered as in `name_2.zip` when `directory` already contains it. */
function findUnusedFileName(directory: Directory, fileName: string): string {
  // Android's document provider numbers the name itself. There, `list` would also block the
  // JavaScript thread with one provider query for each entry.
  if (Platform.OS === 'android') return fileName;
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let candidateName = fileName;
  for (let copyNumber = 2; usedNames.has(candidateName); copyNumber += 1) {
    candidateName = fileName.replace(/(\.\w+)?$/, `_${copyNumber}$1`);
  }
  return candidateName;
}

/** `File.copy` cannot write into an existing Android document, so this copies through handles. */
async function copyFileContent(
  sourceFile: File,
  destinationFile: File,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const handle = destinationFile.open(FileMode.WriteOnly);
  try {
    let offset = 0;
    let chunk = await readFileBytes(sourceFile, offset, COPY_CHUNK_BYTE_COUNT);
    while (chunk.length > 0) {
      await handle.writeBytes(chunk);
      signal?.throwIfAborted();
      offset += chunk.length;
      onProgress?.(offset / sourceFile.size);
      chunk = await readFileBytes(sourceFile, offset, COPY_CHUNK_BYTE_COUNT);
    }
  } finally {
    handle.close();
  }
}

async function createExportFile(fileName: string, mimeType: string): Promise<ExportFile> {
  const exportDirectory = createUniqueDirectory(getTransferDirectory());
  const file = new File(exportDirectory, fileName);
  file.create();
  let byteCount = 0;

  return {
    async appendBytes(bytes) {
      await appendFileBytes(file, bytes);
      byteCount += bytes.length;
      // Android evicts cache files when storage is low, and opening one to append creates it again.
      if (file.size !== byteCount) {
        throw new Error(`Expected ${byteCount} bytes in ${fileName}, found ${file.size}`);
      }
    },
    async saveToDirectory(options = {}) {
      const directory = await pickDirectory();
      if (!directory) return 'cancelled';
      const savedFile = directory.createFile(findUnusedFileName(directory, fileName), mimeType);
      try {
        await copyFileContent(file, savedFile, options);
      } catch (error) {
        deleteIfExists(savedFile);
        if (options.signal?.aborted) return 'cancelled';
        throw error;
      }
      return 'saved';
    },
    shareFile: () => shareAsync(file.uri, { mimeType }),
    deleteFile: async () => deleteIfExists(exportDirectory),
  };
}

export const deviceFileTransfer: FileTransfer = {
  pickFile,
  createExportFile,
  async shareText(text) {
    await Share.share({ message: text });
  },
  deleteCachedFiles: async () => deleteIfExists(getTransferDirectory()),
};
