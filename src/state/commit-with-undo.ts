import type {
  Transition,
  TransitionContext,
  TransitionResult,
} from '../domain/wardrobe/transition';
import type { Wardrobe } from '../domain/wardrobe/wardrobe';
import type { TaskOptions } from '../services/task-options';
import type { AppStore } from './app-store';
import { commitTransition, SAVE_FAILURE_TOAST, type CommitResult } from './commit-transition';
import { showToast } from './toasts';

export interface UndoOptions<Value> extends TaskOptions {
  message: string;
  /** The inverse transition. `value` is the value of the committed transition. */
  undo: (wardrobe: Wardrobe, value: Value, context: TransitionContext) => TransitionResult<unknown>;
}

/** Commits `transition` and, on success, shows `message` in a toast with an Undo action. */
export async function commitWithUndo<Value>(
  store: AppStore,
  transition: Transition<Value>,
  { message, undo, ...taskOptions }: UndoOptions<Value>,
): Promise<CommitResult<Value>> {
  const result = await commitTransition(store, transition, taskOptions);
  if (result.status !== 'committed') return result;

  const action = {
    label: 'Undo',
    onPress: async (): Promise<void> => {
      const undoResult = await commitTransition(store, (wardrobe, context) =>
        undo(wardrobe, result.value, context),
      );
      // `result.value` can be the only copy of a deleted record, so a failed undo is offered again.
      if (undoResult.status === 'failed') showToast(store, { ...SAVE_FAILURE_TOAST, action });
    },
  };
  showToast(store, { message, action });
  return result;
}
