import type { Filing } from '../model/filing';
import type { Settings } from '../model/settings';
import { foldText } from '../text/foldText';

/** Titles ascending, dates newest first. */
export function sortFilings(filings: Filing[], sortOrder: Settings['filingSortOrder']): Filing[] {
  // The engine sorts plain strings natively, which is much faster than a comparator on Hermes.
  const sortKeys = filings.map((filing, index) => {
    const key = sortOrder === 'title' ? foldText(filing.title) : filing[sortOrder];
    return `${key}\0${filing.savedAt}\0${index}`;
  });
  const ascending = sortKeys
    .sort()
    .map((key) => filings[Number(key.slice(key.lastIndexOf('\0') + 1))]);
  return sortOrder === 'title' ? ascending : ascending.reverse();
}
