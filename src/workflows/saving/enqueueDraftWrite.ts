import type { Runtime } from '../runtime';

/**
 * Runs `write` after the Draft's earlier saves and rollbacks have ended. A cancelled save can still
 * be waiting for its provider when the user retries.
 */
export function enqueueDraftWrite<Result>(
  { lastDraftWrites }: Runtime,
  draftId: string,
  write: () => Promise<Result>,
): Promise<Result> {
  const result = Promise.resolve(lastDraftWrites.get(draftId)).then(write);
  const ignoreOutcome = (): void => undefined;
  lastDraftWrites.set(draftId, result.then(ignoreOutcome, ignoreOutcome));
  return result;
}
