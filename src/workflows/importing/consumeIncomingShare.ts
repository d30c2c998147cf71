import type { IncomingShare, SystemEntry } from '../../services/systemEntry';

const consumersBySystemEntry = new WeakMap<SystemEntry, { count: number }>();

/** Hands the current share to `importShare`, and deletes the shared copies afterwards. */
export async function consumeIncomingShare(
  systemEntry: SystemEntry,
  importShare: (share: IncomingShare) => Promise<void>,
): Promise<void> {
  const consumers = consumersBySystemEntry.get(systemEntry) ?? { count: 0 };
  consumersBySystemEntry.set(systemEntry, consumers);
  consumers.count++;
  try {
    await importShare(await systemEntry.readIncomingShare());
  } finally {
    consumers.count--;
    // Clearing deletes the files of every share, so it waits for the last overlapping import.
    if (consumers.count === 0) systemEntry.clearIncomingShare();
  }
}
