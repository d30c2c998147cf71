import type { SystemEntry } from '../../services/systemEntry';

const importCountsBySystemEntry = new WeakMap<SystemEntry, number>();

function countRunningImports(systemEntry: SystemEntry): number {
  return importCountsBySystemEntry.get(systemEntry) ?? 0;
}

/** Runs `importShare`, and deletes the shared copies afterwards. */
export async function consumeIncomingShare(
  systemEntry: SystemEntry,
  importShare: () => Promise<void>,
): Promise<void> {
  importCountsBySystemEntry.set(systemEntry, countRunningImports(systemEntry) + 1);
  try {
    await importShare();
  } finally {
    importCountsBySystemEntry.set(systemEntry, countRunningImports(systemEntry) - 1);
    // Clearing deletes the files of every share, so it waits for the last overlapping import.
    if (countRunningImports(systemEntry) === 0) systemEntry.clearIncomingShare();
  }
}

/** Whether a share has arrived that is not being imported. */
export async function hasPendingShare(systemEntry: SystemEntry): Promise<boolean> {
  if (countRunningImports(systemEntry) > 0) return false;
  const { files, unsupportedItemCount } = await systemEntry.readIncomingShare();
  return files.length + unsupportedItemCount > 0;
}
