import { foldText } from '../../core/text/foldText';
import type { DirectoryContents } from '../../workflows/vault/browseDirectory';

const NOTE_EXTENSION = '.md';

export type EntryKind = 'directory' | 'note';

export interface BrowserEntry {
  kind: EntryKind;
  name: string;
  /** `name` without a note's extension. */
  label: string;
}

export function listBrowserEntries({
  directoryNames,
  noteNames,
}: DirectoryContents): BrowserEntry[] {
  return [
    ...directoryNames.map((name) => ({ kind: 'directory' as const, name, label: name })),
    ...noteNames.map((name) => ({
      kind: 'note' as const,
      name,
      label: name.slice(0, -NOTE_EXTENSION.length),
    })),
  ];
}

/** The filter ignores case and accents. The labels are folded once, at the first query. */
export function createEntryFilter(entries: BrowserEntry[]): (query: string) => BrowserEntry[] {
  let foldedLabels: string[] | undefined;
  return (query) => {
    const foldedQuery = foldText(query.trim());
    if (foldedQuery === '') return entries;
    // One joined string, since normalizing costs a native call on Hermes. No name contains NUL.
    foldedLabels ??= foldText(entries.map(({ label }) => label).join('\0')).split('\0');
    return entries.filter((_entry, index) => foldedLabels?.[index].includes(foldedQuery));
  };
}
