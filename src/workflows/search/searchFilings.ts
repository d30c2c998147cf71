import type { Filing } from '../../core/model/filing';
import { buildSnippet, type TextSegment } from '../../core/search/highlightTerms';
import { searchEntries } from '../../core/search/searchEntries';
import { listSearchTerms } from '../../core/search/searchTerms';
import { readFilingText } from '../filings/readFilingText';
import type { Runtime } from '../runtime';
import type { SearchIndex } from './SearchIndex';

export interface SearchResult {
  terms: string[];
  filings: Filing[];
}

/** An empty `query` matches nothing, and loads the index for the next one. */
export async function searchFilings(
  searchIndex: SearchIndex,
  filingsById: Record<string, Filing>,
  query: string,
): Promise<SearchResult> {
  const entries = await searchIndex.loadEntries();
  const terms = listSearchTerms(query);
  const filingIds = terms.length === 0 ? [] : searchEntries(entries, terms);
  return { terms, filings: filingIds.flatMap((id) => filingsById[id] ?? []) };
}

/** The best matching passage of the Filing's text or properties. */
export async function readSnippet(
  { services }: Runtime,
  { id, properties }: Filing,
  terms: string[],
): Promise<TextSegment[]> {
  const text = await readFilingText(services.fileStorage, id);
  const propertyLines = properties.flatMap(({ key, value }) =>
    value === null ? [] : `${key}: ${[value].flat().join(', ')}`,
  );
  const textSnippet = buildSnippet(text, terms);
  return textSnippet.length > 0 ? textSnippet : buildSnippet(propertyLines.join('\n'), terms);
}
