import type { TaskOptions } from '../services/task-options';

/** Awaits `processValue` for each value in order. Throws between two values once `signal` aborts. */
export async function processWithProgress<Value>(
  values: readonly Value[],
  { signal, onProgress }: TaskOptions,
  processValue: (value: Value) => Promise<unknown>,
): Promise<void> {
  for (const [index, value] of values.entries()) {
    signal?.throwIfAborted();
    onProgress?.(index / values.length);
    await processValue(value);
  }
  signal?.throwIfAborted();
  onProgress?.(1);
}
