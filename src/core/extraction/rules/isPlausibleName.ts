import { containsAmount } from '../parsing/matchAmounts';
import { containsDate } from '../parsing/matchDates';
import { hasRole } from '../text/phraseMatcher';
import { matchCompanyPhrases, type NameMention } from './nameMention';

const MAX_NAME_WORD_COUNT = 9;
/** Two longer lower-case words after the first word, or two of any length before a name. */
const SENTENCE_PATTERN = / [a-zà-ü]{4}.* [a-zà-ü]{4}|^(?:[a-zà-ü]+ ){2,}[A-Z][a-z]+ /;
/** What follows a field's label, the town in "Springfield, IL 62701", or an article: its price. */
const NON_NAME_SUFFIX_PATTERN = /^\s?:|^, [A-Z]{2} \d{5}|^[^A-Za-z.]*\d[.,]\d\d(?![.\d])/;
const NUMBER_OR_DOMAIN_PATTERN = /\d{4}|@\w|^[a-z\d.-]+\.[a-z]{2,3}$/;
/** French legal forms can precede the name. */
const LEADING_LEGAL_FORM_PATTERN = /^(?:SARL|SASU?|EURL) [A-Z]/;

/** True after a label such as "Status:" or "Cashier:", which names no party of the document. */
function isFieldValue(leftText: string): boolean {
  const label = /:\s?$/.test(leftText) ? matchCompanyPhrases(leftText).pop() : undefined;
  return label?.role === null || label?.role === 'heading';
}

export function isPlausibleName({
  row,
  start,
  end,
  value,
  phrases,
  hasLegalForm,
}: NameMention): boolean {
  if (phrases.length > MAX_NAME_WORD_COUNT || SENTENCE_PATTERN.test(value)) return false;
  if (hasLegalForm) {
    return phrases[0].role !== 'legalForm' || LEADING_LEGAL_FORM_PATTERN.test(value);
  }
  const letterCount = value.match(/\p{L}/gu)?.length ?? 0;
  return (
    !NON_NAME_SUFFIX_PATTERN.test(row.text.slice(end)) &&
    phrases.some(({ role }) => role === null || role === 'trade' || role === 'bank') &&
    letterCount >= Math.max(2, value.length / 2) &&
    !isFieldValue(row.text.slice(0, start)) &&
    !NUMBER_OR_DOMAIN_PATTERN.test(value) &&
    !hasRole(phrases, 'heading', 'contact', 'closing', 'greeting') &&
    !(hasRole(phrases, 'street') && /\d/.test(value)) &&
    !containsAmount(value) &&
    !containsDate(value)
  );
}
