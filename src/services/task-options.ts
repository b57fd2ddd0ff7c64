/** Cancellation and progress reporting of a long-running operation. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** `fraction` is in the range 0 to 1. */
  onProgress?: (fraction: number) => void;
}
