import { dismissToast, toastsAtom } from '../../../src/state/toasts';
import { assertUndone } from '../invariants';

/** The app offers only the latest undo. Older ones test the inverse transitions against more changes. */
const MAX_UNDO_DEPTH = 8;

/** A `depth` of 1 selects the latest undo. */
async function runPendingUndo(app, depth) {
  const { store, model } = app;
  const pendingUndo = model.pendingUndos.at(-depth);
  if (!pendingUndo) return { status: 'unavailable' };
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
  undoLatestAction: (app) => runPendingUndo(app, 1),
  undoPreviousAction: (app) => runPendingUndo(app, 2),
  undoEarlierAction: (app, input) => runPendingUndo(app, input.pickInteger(3, MAX_UNDO_DEPTH)),
};
