import { foldToAlphanumeric } from '../../text/foldText';
import { matchCompanyPhrases } from './listNameMentions';

/** Equal for spellings of a name that differ in case, accents, punctuation or legal form. */
export function computeCompanyKey(name: string): string {
  const phrases = matchCompanyPhrases(name);
  let end = name.length;
  for (let index = phrases.length - 1; index > 0 && phrases[index].role === 'legalForm'; index--) {
    end = phrases[index].start;
  }
  // Payment codes spell umlauts as "ae", "oe" and "ue".
  return foldToAlphanumeric(name.slice(0, end))
    .replace(/([aou])e/g, '$1')
    .replace(/ß/g, 'ss');
}
