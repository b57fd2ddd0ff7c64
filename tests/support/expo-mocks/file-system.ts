import { Directory, File, Paths } from 'expo-file-system';

// Operations on the in-memory file system that expo-file-system ships for Jest.

export function resetFileSystem() {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}

export function writeFile(directory, relativePath, content) {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true });
  file.writeSync(content);
  return file;
}

/**
 * Lets each write store only its first byte, as on Android with a full disk: `File.write`
 * then resolves, and a file handle rejects.
 */
export function fillDiskDuringWrites() {
  const file = writeFile(Paths.cache, 'handle-source', '');
  const handlePrototype = Object.getPrototypeOf(file.open());
  const { writeBytes } = handlePrototype;
  file.delete();

  jest.spyOn(File.prototype, 'write').mockImplementation(async function (bytes, options) {
    this.writeSync(bytes.slice(0, 1), options);
  });
  jest.spyOn(handlePrototype, 'writeBytes').mockImplementation(async function (bytes) {
    await writeBytes.call(this, bytes.slice(0, 1));
    throw new Error('No space left on device');
  });
}

/** Returns the name of every file below `directory`, at any depth. */
export function listFileNames(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : [entry.name]))
    .sort();
}
