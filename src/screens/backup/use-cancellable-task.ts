import { usePreventRemove } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../services/services';
import type { TaskOptions } from '../../services/task-options';

interface CancellableTask {
  /** Null while no task runs. */
  fraction: number | null;
  /** `task` must not reject. */
  runTask: (task: (options: TaskOptions) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
}

/**
 * Tracks one task at a time, and keeps the screen awake while it runs. Navigating back cancels the
 * task instead of leaving the route.
 */
export function useCancellableTask(): CancellableTask {
  const { operatingSystem } = useServices();
  const abortControllerRef = useRef<AbortController | null>(null);
  const [percent, setPercent] = useState<number | null>(null);

  function cancelTask(): void {
    abortControllerRef.current?.abort();
  }

  usePreventRemove(percent !== null, cancelTask);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    fraction: percent === null ? null : percent / 100,
    runTask: async (task) => {
      abortControllerRef.current = new AbortController();
      setPercent(0);
      operatingSystem.setScreenKeptAwake(true);
      await task({
        signal: abortControllerRef.current.signal,
        onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
      });
      operatingSystem.setScreenKeptAwake(false);
      setPercent(null);
    },
    cancelTask,
  };
}
