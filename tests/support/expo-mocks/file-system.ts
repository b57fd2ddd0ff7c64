import { Directory, File, Paths } from 'expo-file-system';

// Helpers for the in-memory file system that expo-file-system ships for Jest.

export function resetFileSystem() {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}

export function writeFile(directory, relativePath, content) {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true });
  file.writeSync(content);
  return file;
}

/** Returns the name of every file below `directory`, at any depth. */
export function listFileNames(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : [entry.name]))
    .sort();
}
