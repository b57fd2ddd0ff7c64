import { FileMode, type File } from 'expo-file-system';

/** Returns up to `length` bytes from `offset`; fewer only at the end of the file. */
export async function readFileBytes(
  file: File,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/**
 * Appends all of `bytes` to an existing file, or rejects. On Android, `File.write` ignores the
 * count of written bytes, so it resolves with a truncated file when the disk fills up.
 */
export async function appendFileBytes(file: File, bytes: Uint8Array): Promise<void> {
  const handle = file.open(FileMode.Append);
  try {
    await handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}
