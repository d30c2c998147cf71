import type { Runtime } from '../runtime';
import { buildOwnerDirectory, type OwnerKind } from './storagePaths';

/** `listOwnerIds` runs after the listing, so an owner that was created meanwhile keeps its files. */
async function removeOrphanedDirectories(
  { services: { fileStorage } }: Runtime,
  ownerKind: OwnerKind,
  listOwnerIds: () => string[],
): Promise<void> {
  const storedIds = await fileStorage.listDirectory(ownerKind);
  const ownerIds = new Set(listOwnerIds());
  for (const id of storedIds) {
    if (!ownerIds.has(id)) await fileStorage.removeEntry(buildOwnerDirectory(ownerKind, id));
  }
}

/** Removes the files of every page that belongs to no Draft. */
async function removeUnusedPageFiles(runtime: Runtime): Promise<void> {
  const { drafts } = runtime.stores;
  // The pages of an unreadable Draft are unknown.
  if (drafts.state.getState().unreadableIds.length > 0) return;
  await removeOrphanedDirectories(runtime, 'pages', () => [
    ...runtime.detachedPages.keys(),
    ...drafts.listRecords().flatMap(({ pages }) => pages.map(({ id }) => id)),
  ]);
}

/** Removes what a kill left between a record's removal and the removal of its files. */
export async function removeUnusedFiles(runtime: Runtime): Promise<void> {
  const { drafts, markups, diagramDrafts } = runtime.stores;
  await removeUnusedPageFiles(runtime);
  await removeOrphanedDirectories(runtime, 'saves', () => drafts.listStoredIds());
  await removeOrphanedDirectories(runtime, 'markups', () => markups.listStoredIds());
  await removeOrphanedDirectories(runtime, 'diagrams', () => diagramDrafts.listStoredIds());
}
