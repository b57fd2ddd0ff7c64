import * as v from 'valibot';

import { formatDate, formatDuration } from '../dates/format-date';
import { countDaysBetween, toLocalDate, type LocalDate } from '../dates/local-date';
import type { Item } from '../items/item';
import { formatCount } from '../text/format-count';
import { timestampSchema } from '../wardrobe/field-schemas';

const PROMPT_ITEM_COUNT = 25;
const PROMPT_DAY_COUNT = 30;

export const backupStatusSchema = v.object({
  /** The creation time of the backup that was last saved or restored. */
  lastBackupAt: v.nullable(timestampSchema),
  /** The time of the first commit after `lastBackupAt`. */
  firstChangeAt: v.nullable(timestampSchema),
  promptDismissedAt: v.nullable(timestampSchema),
});

export type BackupStatus = v.InferOutput<typeof backupStatusSchema>;

export const INITIAL_BACKUP_STATUS: BackupStatus = {
  lastBackupAt: null,
  firstChangeAt: null,
  promptDismissedAt: null,
};

export function isBackupCurrent({ lastBackupAt, firstChangeAt }: BackupStatus): boolean {
  return lastBackupAt !== null && firstChangeAt === null;
}

/** Counts every item when `timestamp` is null. */
export function countItemsCreatedAfter(items: readonly Item[], timestamp: string | null): number {
  if (timestamp === null) return items.length;
  return items.filter((item) => item.createdAt > timestamp).length;
}

/** Returns the time of the oldest change that is in no backup. */
function findOldestChangeAt(items: readonly Item[], status: BackupStatus): string | null {
  if (status.lastBackupAt !== null || items.length === 0) return status.firstChangeAt;
  return items.reduce((oldest, item) => (item.createdAt < oldest.createdAt ? item : oldest))
    .createdAt;
}

/**
 * Returns the text of the Closet's prompt, or null when no backup is due. A dismissal restarts
 * both thresholds.
 */
export function getBackupPromptMessage(
  items: readonly Item[],
  status: BackupStatus,
  today: LocalDate,
): string | null {
  const { lastBackupAt, promptDismissedAt } = status;
  const countDaysSince = (timestamp: string): number =>
    countDaysBetween(toLocalDate(timestamp), today);

  const isDismissed =
    promptDismissedAt !== null &&
    countDaysSince(promptDismissedAt) < PROMPT_DAY_COUNT &&
    countItemsCreatedAfter(items, promptDismissedAt) < PROMPT_ITEM_COUNT;
  if (isDismissed || items.length === 0) return null;

  const newItemCount = countItemsCreatedAfter(items, lastBackupAt);
  if (newItemCount >= PROMPT_ITEM_COUNT) {
    // A count of all items includes the archived ones, so it would contradict the Closet's count.
    return lastBackupAt === null
      ? 'Your wardrobe needs a backup to reach a new phone'
      : `${formatCount(newItemCount, 'recent item')} need a backup to reach a new phone`;
  }
  const oldestChangeAt = findOldestChangeAt(items, status);
  const dayCount = oldestChangeAt === null ? 0 : countDaysSince(oldestChangeAt);
  if (dayCount < PROMPT_DAY_COUNT) return null;
  return `${formatDuration(dayCount)} of changes need a backup to reach a new phone`;
}

export function formatLastBackup({ lastBackupAt }: BackupStatus): string {
  return lastBackupAt === null
    ? 'No backup yet'
    : `Last backup ${formatDate(toLocalDate(lastBackupAt))}`;
}
