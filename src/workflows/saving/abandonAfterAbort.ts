import { AppError } from '../../core/model/appError';

const ABORT_TIMEOUT_MS = 500;

/**
 * Settles as `operation` does, or rejects with `cancelled` when that is still pending shortly after
 * `signal` has aborted. A provider's call cannot be interrupted, so `operation` keeps running.
 */
export function abandonAfterAbort<Result>(
  operation: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function startTimer(): void {
      const message = `operation is pending ${ABORT_TIMEOUT_MS} ms after the abort`;
      timer = setTimeout(() => reject(new AppError('cancelled', message)), ABORT_TIMEOUT_MS);
    }
    if (signal?.aborted) startTimer();
    else signal?.addEventListener('abort', startTimer);
    void operation.then(resolve, reject).finally(() => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', startTimer);
    });
  });
}
