import type { LocalDate } from '../dates/local-date';

export const BACKUP_FILE_NAME_PREFIX = 'wardrobe-backup';

export function formatBackupFileName(createdOn: LocalDate): string {
  return `${BACKUP_FILE_NAME_PREFIX}-${createdOn}.zip`;
}

export function isBackupFileName(fileName: string): boolean {
  return fileName.startsWith(BACKUP_FILE_NAME_PREFIX) && fileName.endsWith('.zip');
}
