// The writer and the reader enforce the same limits. Never lower one that has been released.
export const MAX_BACKUP_BYTE_COUNT = 16_000_000_000;
export const MAX_PHOTO_COUNT = 30_000;
export const MAX_PHOTO_BYTE_COUNT = 20_000_000;
export const MAX_RECORD_COUNT = 200_000;
export const MAX_RECORDS_BYTE_COUNT = 64_000_000;
export const MAX_MANIFEST_BYTE_COUNT = 4_000_000;
