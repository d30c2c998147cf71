import { foldText } from '../text/foldText';

/** Letters whose stroke, ligature or final form Unicode does not decompose. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const UNDECOMPOSED_PATTERN = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

export function foldForSearch(text: string): string {
  return foldText(text).replace(UNDECOMPOSED_PATTERN, (character) => PLAIN_SPELLINGS[character]);
}

/** The distinct folded words of `text`. */
export function listSearchTerms(text: string): string[] {
  return [...new Set(foldForSearch(text).split(/\s+/))].filter(Boolean);
}
