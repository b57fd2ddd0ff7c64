import { unlockAchievements } from '../domain/rewards/unlock-achievements';
import type { Transition, TransitionContext } from '../domain/wardrobe/transition';
import type { TaskOptions } from '../services/task-options';
import { writeWardrobeChanges } from '../storage/write-wardrobe-changes';
import {
  committedWardrobeAtom,
  getCurrentTimestamp,
  getServices,
  loadStateAtom,
  refreshToday,
  todayAtom,
  type AppStore,
} from './app-store';
import { markBackupOutdated } from './backup-status';
import { enqueueDatabaseTask } from './database-queue';
import { playHaptic } from './play-haptic';
import { showToast, unlockToastAtom, type ToastContent } from './toasts';

export type CommitResult<Value = undefined> =
  | { status: 'committed'; value: Value }
  | { status: 'rejected'; reason: string }
  | { status: 'failed'; error: unknown };

export const SAVE_FAILURE_TOAST: ToastContent = {
  message: "Couldn't save, try again",
  tone: 'error',
};

function createTransitionContext(store: AppStore): TransitionContext {
  const { idGenerator } = getServices(store);
  refreshToday(store);
  return {
    now: getCurrentTimestamp(store),
    today: store.get(todayAtom),
    generateId: idGenerator.generateId,
  };
}

async function applyTransition<Value>(
  store: AppStore,
  transition: Transition<Value>,
  options: TaskOptions,
): Promise<CommitResult<Value>> {
  const { status } = store.get(loadStateAtom);
  if (status !== 'loaded') {
    throw new Error(`A commit requires load status "loaded", received "${status}"`);
  }

  const context = createTransitionContext(store);
  const previousWardrobe = store.get(committedWardrobeAtom);
  const result = transition(previousWardrobe, context);
  if (result.status === 'rejected') {
    showToast(store, { message: result.message });
    return { status: 'rejected', reason: result.reason };
  }

  const { wardrobe, unlockedAchievements } = unlockAchievements(result.wardrobe, context);
  const connection = await getServices(store).database.getConnection();
  await writeWardrobeChanges(connection, previousWardrobe, wardrobe, options);
  if (wardrobe !== previousWardrobe) await markBackupOutdated(store, context.now);

  store.set(committedWardrobeAtom, wardrobe);
  if (unlockedAchievements.length > 0) {
    store.set(unlockToastAtom, (visibleAchievements) => [
      ...visibleAchievements,
      ...unlockedAchievements,
    ]);
    playHaptic(store, 'success');
  }
  return { status: 'committed', value: result.value };
}

/** The write path of work that no user action started. A failed write rejects, without a toast. */
export function commitBackgroundTransition<Value>(
  store: AppStore,
  transition: Transition<Value>,
): Promise<CommitResult<Value>> {
  return enqueueDatabaseTask(store, () => applyTransition(store, transition, {}));
}

/**
 * The write path of every user action. It never rejects: a rejection or a failed write shows its
 * toast, changes nothing, and is reported in the result. Aborting `options.signal` rolls the write
 * back without a toast.
 */
export async function commitTransition<Value>(
  store: AppStore,
  transition: Transition<Value>,
  options: TaskOptions = {},
): Promise<CommitResult<Value>> {
  try {
    return await enqueueDatabaseTask(store, () => applyTransition(store, transition, options));
  } catch (error) {
    if (options.signal?.aborted) return { status: 'rejected', reason: 'aborted' };
    showToast(store, SAVE_FAILURE_TOAST);
    return { status: 'failed', error };
  }
}
