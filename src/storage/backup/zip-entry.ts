import { Inflate } from 'fflate';

import { assertBackup, BackupRefusalError } from '../../domain/backup/refusal';
import type { ReadableFile } from '../../services/file-transfer';
import { yieldToEventLoop } from '../../services/yield-to-event-loop';
import { calculateChecksum } from './checksum';
import { readCompressedBytes, type ZipEntry } from './zip-directory';

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
/** DEFLATE expands at most 1,032 times, so one chunk produces at most 34 MB. */
const INFLATE_CHUNK_BYTE_COUNT = 32 * 1024;
const MAX_DEFLATE_OVERHEAD_BYTE_COUNT = 1024;

/** Stops as soon as the output exceeds `byteCount`. */
async function inflateBytes(compressedBytes: Uint8Array, byteCount: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  let outputOffset = 0;
  const inflater = new Inflate((chunk) => {
    // `set` throws a RangeError when `chunk` ends past `byteCount`.
    bytes.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });

  for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_BYTE_COUNT) {
    if (offset > 0) await yieldToEventLoop();
    const endOffset = offset + INFLATE_CHUNK_BYTE_COUNT;
    const isFinal = endOffset >= compressedBytes.length;
    try {
      inflater.push(compressedBytes.subarray(offset, endOffset), isFinal);
    } catch {
      throw new BackupRefusalError('malformed');
    }
  }
  return bytes.subarray(0, outputOffset);
}

/** Allocates `entry.byteCount` bytes, so the caller checks that value against its limit first. */
export async function readEntry(file: ReadableFile, entry: ZipEntry): Promise<Uint8Array> {
  const { isEncrypted, compressionMethod, byteCount, compressedByteCount } = entry;
  const isDeflated = compressionMethod === DEFLATE_METHOD;
  assertBackup(!isEncrypted, 'encrypted');
  assertBackup(isDeflated || compressionMethod === STORE_METHOD, 'unsupportedCompression');
  assertBackup(compressedByteCount <= 2 * byteCount + MAX_DEFLATE_OVERHEAD_BYTE_COUNT, 'malformed');

  const compressedBytes = await readCompressedBytes(file, entry);
  const bytes = isDeflated ? await inflateBytes(compressedBytes, byteCount) : compressedBytes;
  assertBackup(bytes.length === byteCount, 'malformed');
  return bytes;
}

export async function readVerifiedEntry(file: ReadableFile, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = await readEntry(file, entry);
  assertBackup((await calculateChecksum(bytes)) === entry.crc32, 'checksumMismatch');
  return bytes;
}
