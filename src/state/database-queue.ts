import { atom } from 'jotai';

import type { AppStore } from './app-store';

// The promise is wrapped in an object because jotai treats a promise value as an async atom.
const queueAtom = atom<{ lastTask: Promise<unknown> }>({ lastTask: Promise.resolve() });

/** Runs `task` after every earlier task has settled. A task must not await another queued task. */
export function enqueueDatabaseTask<Result>(
  store: AppStore,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = store.get(queueAtom).lastTask.then(task);
  store.set(queueAtom, { lastTask: result.catch(() => undefined) });
  return result;
}
