import { commitTransition } from '../../src/state/commit-transition';
import { commitWithUndo } from '../../src/state/commit-with-undo';
import { toastsAtom } from '../../src/state/toasts';
import { wardrobeAtom } from '../../src/state/wardrobe-atoms';
import { createSeededServices, loadStore } from '../support/load-store';
import { installFaultInjector } from './fault-injector';

/** Launches the real state and storage layers on a fake device, beside a model of their results. */
export async function createSimulatedApp() {
  const services = await createSeededServices();

  const app = {
    services,
    faultInjector: await installFaultInjector(services),
    store: await loadStore(services),
    model: {
      minPoints: 0,
      announcedAchievementIds: [],
      /** `{ bytes, wardrobe }` for each saved backup. */
      backups: [],
      /** The wardrobe that is expected after a revert. */
      replacedWardrobe: null,
      /** `{ runUndo, wardrobeBefore, wardrobeAfter }` for each undo that has not run, oldest first. */
      pendingUndos: [],
    },

    getWardrobe: () => app.store.get(wardrobeAtom),

    async restart() {
      app.model.pendingUndos = [];
      app.store = await loadStore(services);
    },

    /** Commits `transition(wardrobe, ...parameters, context)`, with an Undo toast if `undo` is set. */
    async commit(transition, parameters, undo, taskOptions) {
      let wardrobeBefore;
      function applyTransition(wardrobe, context) {
        wardrobeBefore = wardrobe;
        return transition(wardrobe, ...parameters, context);
      }
      if (!undo) return commitTransition(app.store, applyTransition);

      const options = { message: transition.name, undo, ...taskOptions };
      const result = await commitWithUndo(app.store, applyTransition, options);
      if (result.status === 'committed') {
        const runUndo = app.store.get(toastsAtom).find((toast) => toast.action).action.onPress;
        app.model.pendingUndos.push({ runUndo, wardrobeBefore, wardrobeAfter: app.getWardrobe() });
      }
      return result;
    },
  };
  return app;
}
