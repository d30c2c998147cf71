import { foldToAlphanumeric } from '../../text/foldText';
import { canonicalizeSpelling } from '../text/vocabularyIndex';
import { matchCompanyPhrases } from './nameMention';

/** Equal for names that differ only in case, punctuation, legal form or look-alike letters. */
export function computeCompanyKey(name: string): string {
  const phrases = matchCompanyPhrases(name);
  let end = name.length;
  for (const phrase of phrases.slice(1).reverse()) {
    if (phrase.role !== 'legalForm') break;
    end = phrase.start;
  }
  // Payment codes spell umlauts as "ae", "oe" and "ue".
  return canonicalizeSpelling(foldToAlphanumeric(name.slice(0, end)).replace(/([aou])e/g, '$1'));
}
