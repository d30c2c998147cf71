import type { Filing } from '../model/filing';
import { getFileStem } from '../vault/vaultPath';
import { listSearchTerms } from './searchTerms';

/**
 * The distinct folded words of a Filing, separated by spaces. A term matches anywhere inside a
 * word, which finds the parts of German compounds and words of unspaced scripts.
 */
export interface SearchEntry {
  id: string;
  /** The title, the note's name and the property values. */
  titleWords: string;
  textWords: string;
}

export function createSearchEntry(
  { id, title, notePath, properties }: Filing,
  text: string,
): SearchEntry {
  const values = [title, getFileStem(notePath), ...properties.flatMap(({ value }) => value ?? [])];
  return {
    id,
    titleWords: listSearchTerms(values.join(' ')).join(' '),
    textWords: listSearchTerms(text).join(' '),
  };
}

/** The ids of the entries that hold every term: title and property matches first, then in order. */
export function searchEntries(entries: SearchEntry[], terms: string[]): string[] {
  const titleMatchIds: string[] = [];
  const textMatchIds: string[] = [];
  for (const { id, titleWords, textWords } of entries) {
    const remainingTerms = terms.filter((term) => !titleWords.includes(term));
    if (remainingTerms.length === 0) titleMatchIds.push(id);
    else if (remainingTerms.every((term) => textWords.includes(term))) textMatchIds.push(id);
  }
  return [...titleMatchIds, ...textMatchIds];
}
