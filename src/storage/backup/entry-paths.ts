import { assertBackup } from '../../domain/backup/refusal';
import { MANIFEST_ENTRY_NAME, PHOTO_ENTRY_PREFIX } from './manifest';
import type { ZipEntry } from './zip-directory';

const ABSOLUTE_PATH = /^(\/|[a-z]:)/i;
const MACOS_METADATA_DIRECTORY = '__MACOSX';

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

/** True when a path is in a directory that neither the app nor a desktop ZIP tool writes. */
export function hasUnexpectedDirectory(paths: readonly string[], rootPath: string): boolean {
  const expectedDirectories = ['', rootPath, rootPath + PHOTO_ENTRY_PREFIX];
  return paths
    .filter((path) => !path.split('/').includes(MACOS_METADATA_DIRECTORY))
    .some((path) => !expectedDirectories.includes(path.slice(0, path.lastIndexOf('/') + 1)));
}
