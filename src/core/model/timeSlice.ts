import { throwIfAborted } from './appError';

const TIME_SLICE_MS = 20;

/**
 * Long computations await this every few milliseconds. It yields to the event loop once the time
 * slice has elapsed, and rejects with `cancelled` when the work is no longer needed.
 */
export type YieldIfDue = () => Promise<void>;

export function createYieldIfDue(signal?: AbortSignal): YieldIfDue {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    throwIfAborted(signal);
  };
}
