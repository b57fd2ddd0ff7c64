import { ZipPassThrough } from 'fflate';

import { yieldToEventLoop } from '../../services/yield-to-event-loop';

/** About 50 ms of checksum calculation without a JIT. */
const CHUNK_BYTE_COUNT = 512 * 1024;

/** Pushes all of `bytes` to `entry`, yielding before each chunk. Returns the unsigned CRC-32. */
export async function pushEntryBytes(entry: ZipPassThrough, bytes: Uint8Array): Promise<number> {
  let offset = 0;
  do {
    await yieldToEventLoop();
    const endOffset = offset + CHUNK_BYTE_COUNT;
    entry.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    offset = endOffset;
  } while (offset < bytes.length);
  return entry.crc >>> 0;
}

/** fflate exposes its CRC-32 only as a property of a ZIP entry stream. */
export function calculateChecksum(bytes: Uint8Array): Promise<number> {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  return pushEntryBytes(entry, bytes);
}
