import { Directory } from 'expo-file-system';
import { v4 as generateUuid } from 'uuid';

export function ensureDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export function createUniqueDirectory(parentDirectory: Directory): Directory {
  return ensureDirectory(new Directory(parentDirectory, generateUuid()));
}

/** `delete` throws when the file or directory does not exist. */
export function deleteIfExists(entry: Pick<Directory, 'exists' | 'delete'>): void {
  if (entry.exists) entry.delete();
}
