import type { TaskOptions } from './task-options';

export interface ReadableFile {
  name: string;
  byteCount: number;
  /** Returns up to `length` bytes from `offset`; fewer only at the end of the file. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
}

/** A cached copy of the user's file. */
export interface PickedFile extends ReadableFile {
  deleteCopy: () => Promise<void>;
}

export type FilePickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' };

/** A file in the cache directory that is written in chunks and then handed to the user. */
export interface ExportFile {
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  /**
   * Copies the file to a directory that the user picks. Aborting `options.signal` deletes the
   * partial copy and returns `cancelled`.
   */
  saveToDirectory: (options?: TaskOptions) => Promise<'saved' | 'cancelled'>;
  /** Opens the share sheet, which does not report whether the user saved the file. */
  shareFile: () => Promise<void>;
  deleteFile: () => Promise<void>;
}

export interface FileTransfer {
  pickFile: () => Promise<FilePickResult>;
  createExportFile: (fileName: string, mimeType: string) => Promise<ExportFile>;
  shareText: (text: string) => Promise<void>;
  /** Deletes every export file and every cached copy of a picked file. */
  deleteCachedFiles: () => Promise<void>;
}
