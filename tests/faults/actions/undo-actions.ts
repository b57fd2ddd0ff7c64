import { dismissToast, toastsAtom } from '../../../src/state/toasts';
import { assertUndone } from '../invariants';

/** The app offers only the latest undo. Older ones put the inverse transitions under more strain. */
const MAX_UNDO_DEPTH = 8;

async function runPendingUndo(app, pendingUndo) {
  const { store, model } = app;
  const isImmediate = app.getWardrobe() === pendingUndo.wardrobeAfter;
  store.get(toastsAtom).forEach(({ id }) => dismissToast(store, id));
  await pendingUndo.runUndo();

  // A successful undo shows no toast.
  const [toast] = store.get(toastsAtom);
  if (toast?.tone === 'error') return { status: 'failed' };
  model.pendingUndos = model.pendingUndos.filter((candidate) => candidate !== pendingUndo);
  if (isImmediate) assertUndone(app.getWardrobe(), pendingUndo.wardrobeBefore);
  return { status: toast ? 'rejected' : 'committed' };
}

export const UNDO_ACTIONS = {
  undoLatestAction(app) {
    const pendingUndo = app.model.pendingUndos.at(-1);
    return pendingUndo ? runPendingUndo(app, pendingUndo) : { status: 'unavailable' };
  },
  undoEarlierAction(app, input) {
    const pendingUndos = app.model.pendingUndos.slice(-MAX_UNDO_DEPTH, -1);
    if (pendingUndos.length === 0) return { status: 'unavailable' };
    return runPendingUndo(app, input.pickValue(pendingUndos));
  },
};
