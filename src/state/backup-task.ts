import { BackupRefusalError, type BackupRefusalCause } from '../domain/backup/refusal';
import type { TaskOptions } from '../services/task-options';

export type BackupTaskResult<Value> =
  | { status: 'completed'; value: Value }
  | { status: 'cancelled' }
  /** `refusalCause` is null after an I/O failure. */
  | { status: 'failed'; refusalCause: BackupRefusalCause | null; error: unknown };

/** Converts the outcome of `task` to a value. It never rejects. */
export async function runBackupTask<Value>(
  { signal }: TaskOptions,
  task: () => Promise<Value>,
): Promise<BackupTaskResult<Value>> {
  try {
    return { status: 'completed', value: await task() };
  } catch (error) {
    if (signal?.aborted) return { status: 'cancelled' };
    const refusalCause = error instanceof BackupRefusalError ? error.refusalCause : null;
    return { status: 'failed', refusalCause, error };
  }
}
