import { strFromU8 } from 'fflate';

import { assertBackup } from '../../domain/backup/refusal';
import type { ReadableFile } from '../../services/file-transfer';

// fflate's streaming reader ignores the central directory, so it accepts a truncated file, and it
// ends a stored entry at any bytes that resemble a signature. This module reads the directory.
// Offsets follow PKWARE's APPNOTE, section 4.3.

const LOCAL_HEADER = { signature: 'PK\x03\x04', byteCount: 30 };
const DIRECTORY_HEADER = { signature: 'PK\x01\x02', byteCount: 46 };
const END_RECORD = { signature: 'PK\x05\x06', byteCount: 22 };
const ZIP64_END_RECORD = { signature: 'PK\x06\x06', byteCount: 56 };
const ZIP64_LOCATOR = { signature: 'PK\x06\x07', byteCount: 20 };

const ZIP64_EXTRA_FIELD_ID = 1;
/** The value of a 32-bit field whose real value is in the ZIP64 extra field. */
const ZIP64_SENTINEL = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
/** Holds MAX_PHOTO_COUNT entries and the metadata entries that macOS adds for them. */
const MAX_DIRECTORY_BYTE_COUNT = 16_000_000;

type RecordLayout = typeof LOCAL_HEADER;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

/** Reads a little-endian unsigned integer. */
function readInteger(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  assertBackup(offset + byteCount <= bytes.length, 'malformed');
  return bytes.subarray(offset, offset + byteCount).reduceRight((sum, byte) => sum * 256 + byte, 0);
}

function hasSignature(bytes: Uint8Array, { signature }: RecordLayout): boolean {
  return strFromU8(bytes.subarray(0, signature.length), true) === signature;
}

async function readRange(file: ReadableFile, offset: number, length: number): Promise<Uint8Array> {
  assertBackup(offset + length <= file.byteCount, 'truncated');
  const bytes = await file.readBytes(offset, length);
  if (bytes.length !== length) {
    throw new Error(`Expected ${length} bytes at offset ${offset}, received ${bytes.length}`);
  }
  return bytes;
}

async function readRecord(
  file: ReadableFile,
  offset: number,
  layout: RecordLayout,
): Promise<Uint8Array> {
  const record = await readRange(file, offset, layout.byteCount);
  assertBackup(hasSignature(record, layout), 'malformed');
  return record;
}

async function locateDirectory(file: ReadableFile): Promise<{ offset: number; byteCount: number }> {
  const tailByteCount = Math.min(
    file.byteCount,
    ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT,
  );
  const tail = await readRange(file, file.byteCount - tailByteCount, tailByteCount);
  const endOffset = strFromU8(tail, true).lastIndexOf(END_RECORD.signature);
  assertBackup(endOffset >= 0 && endOffset + END_RECORD.byteCount <= tail.length, 'truncated');

  const locator = tail.subarray(endOffset - ZIP64_LOCATOR.byteCount, endOffset);
  if (hasSignature(locator, ZIP64_LOCATOR)) {
    const record = await readRecord(file, readInteger(locator, 8, 8), ZIP64_END_RECORD);
    return { byteCount: readInteger(record, 40, 8), offset: readInteger(record, 48, 8) };
  }
  const record = tail.subarray(endOffset);
  return { byteCount: readInteger(record, 12, 4), offset: readInteger(record, 16, 4) };
}

function findZip64Field(extraFields: Uint8Array): Uint8Array {
  let offset = 0;
  while (readInteger(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readInteger(extraFields, offset + 2, 2);
  }
  return extraFields.subarray(offset + 4);
}

function parseDirectoryHeader(header: Uint8Array): { entry: ZipEntry; headerByteCount: number } {
  assertBackup(hasSignature(header, DIRECTORY_HEADER), 'malformed');
  const nameEndOffset = DIRECTORY_HEADER.byteCount + readInteger(header, 28, 2);
  const extraEndOffset = nameEndOffset + readInteger(header, 30, 2);
  let zip64ValueCount = 0;

  // The ZIP64 field holds only the overflowed values, in the order of the calls below.
  function readWideInteger(offset: number): number {
    const value = readInteger(header, offset, 4);
    if (value !== ZIP64_SENTINEL) return value;
    const zip64Field = findZip64Field(header.subarray(nameEndOffset, extraEndOffset));
    const wideValue = readInteger(zip64Field, 8 * zip64ValueCount, 8);
    zip64ValueCount += 1;
    return wideValue;
  }

  const entry = {
    name: strFromU8(header.subarray(DIRECTORY_HEADER.byteCount, nameEndOffset), true),
    isEncrypted: (readInteger(header, 8, 2) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: readInteger(header, 10, 2),
    crc32: readInteger(header, 16, 4),
    byteCount: readWideInteger(24),
    compressedByteCount: readWideInteger(20),
    headerOffset: readWideInteger(42),
  };
  return { entry, headerByteCount: extraEndOffset + readInteger(header, 32, 2) };
}

export async function readZipDirectory(file: ReadableFile): Promise<ZipEntry[]> {
  const firstBytes = await file.readBytes(0, LOCAL_HEADER.signature.length);
  assertBackup(!hasSignature(firstBytes, END_RECORD), 'foreignArchive');
  assertBackup(hasSignature(firstBytes, LOCAL_HEADER), 'notZip');

  const { offset, byteCount } = await locateDirectory(file);
  assertBackup(offset + byteCount <= file.byteCount, 'truncated');
  assertBackup(byteCount <= MAX_DIRECTORY_BYTE_COUNT, 'tooManyPhotos');

  const entries: ZipEntry[] = [];
  let remainingBytes = await readRange(file, offset, byteCount);
  while (remainingBytes.length > 0) {
    const { entry, headerByteCount } = parseDirectoryHeader(remainingBytes);
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(headerByteCount);
  }
  return entries;
}

export async function readCompressedBytes(
  file: ReadableFile,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const header = await readRecord(file, entry.headerOffset, LOCAL_HEADER);
  const headerByteCount = header.length + readInteger(header, 26, 2) + readInteger(header, 28, 2);
  return readRange(file, entry.headerOffset + headerByteCount, entry.compressedByteCount);
}
