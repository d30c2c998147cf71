import { SerialQueue } from '../../core/model/SerialQueue';
import type { Runtime } from '../runtime';

/**
 * Runs `write` after the Draft's earlier saves and rollbacks have ended. A cancelled save can still
 * be waiting for its provider when the user retries.
 */
export function enqueueDraftWrite<Result>(
  { draftWriteQueues }: Runtime,
  draftId: string,
  write: () => Promise<Result>,
): Promise<Result> {
  const queue = draftWriteQueues.get(draftId) ?? new SerialQueue();
  draftWriteQueues.set(draftId, queue);
  return queue.enqueueTask(write);
}
