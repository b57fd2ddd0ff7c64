import { atom } from 'jotai';

import type { AppStore } from './app-store';

type EnqueueTask = <Result>(store: AppStore, task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs `task` after every earlier task of the same `store` has settled. */
export function createTaskQueue(): EnqueueTask {
  // The promise is wrapped in an object because jotai treats a promise value as an async atom.
  const queueAtom = atom<{ lastTask: Promise<unknown> }>({ lastTask: Promise.resolve() });

  return (store, task) => {
    const result = store.get(queueAtom).lastTask.then(task);
    store.set(queueAtom, { lastTask: result.catch(() => undefined) });
    return result;
  };
}
