import { assertBackup } from '../../domain/backup/refusal';
import { MANIFEST_ENTRY_NAME, PHOTO_ENTRY_PREFIX } from './manifest';
import type { ZipEntry } from './zip-directory';

const ABSOLUTE_PATH = /^(\/|[a-z]:)/i;

/** Indexes the file entries by path. Some Windows tools separate directories with a backslash. */
export function indexEntries(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const entriesByPath = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const path = entry.name.replaceAll('\\', '/');
    if (path.endsWith('/')) continue;
    assertBackup(!ABSOLUTE_PATH.test(path) && !path.split('/').includes('..'), 'unsafeEntryName');
    assertBackup(!entriesByPath.has(path), 'malformed');
    entriesByPath.set(path, entry);
  }
  return entriesByPath;
}

/**
 * Returns the path prefix of each manifest. It is empty in a backup that the app wrote, and names
 * the enclosing directory in one that a desktop tool zipped again.
 */
export function findRootPaths(paths: readonly string[]): string[] {
  return paths
    .filter((path) => path.split('/').at(-1) === MANIFEST_ENTRY_NAME)
    .map((path) => path.slice(0, -MANIFEST_ENTRY_NAME.length));
}

export function hasNestedPhotoPath(paths: readonly string[], rootPath: string): boolean {
  const prefix = rootPath + PHOTO_ENTRY_PREFIX;
  return paths.some((path) => path.startsWith(prefix) && path.includes('/', prefix.length));
}
