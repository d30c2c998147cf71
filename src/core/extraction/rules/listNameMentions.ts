import { containsAmount } from '../parsing/matchAmounts';
import { containsDate } from '../parsing/matchDates';
import { createPhraseMatcher, hasRole, type Phrase } from '../text/phraseMatcher';
import type { TextRow } from '../text/textRows';
import { findStackedCell, getSpanText, listCells, type TextSpan } from '../text/textSpan';
import { COMPANY_WORDS } from '../vocabulary/companyWords';
import type { Mention } from './rankCandidates';

type CompanyPhrase = Phrase<keyof typeof COMPANY_WORDS>;

export interface NameMention extends Mention<string> {
  phrases: CompanyPhrase[];
  hasLegalForm: boolean;
}

const MAX_NAME_WORD_COUNT = 9;
/** Two longer lower-case words after the first word, or two of any length before a name. */
const SENTENCE_PATTERN = / [a-zà-ü]{4}.* [a-zà-ü]{4}|^(?:[a-zà-ü]+ ){2,}[A-Z][a-z]+ /;
/** What follows a field's label, the town in "Springfield, IL 62701", or an article: its price. */
const NON_NAME_SUFFIX_PATTERN = /^\s?:|^, [A-Z]{2} \d{5}|^[^A-Za-z.]*\d[.,]\d\d(?![.\d])/;
/** What separates a name from its label or address. A comma before "Inc." does not. */
const PART_SEPARATOR_PATTERN =
  /(\s*[·•|●▪∙]\s*| [-–—*/] |: ?|, (?!(?:Inc|LLC|LLP|Ltd|S\.? ?[AL])\b))/i;

/** Stars or dashes around a name, a branch number before it and a registration number after it. */
const DECORATION_PATTERN = /^#\d+ |^[^\p{L}\d(&]+|[^\p{L}\d.)&]+$| ?\(\w*\d{4}.*$/gu;

export const matchCompanyPhrases = createPhraseMatcher(COMPANY_WORDS);

function splitIntoParts(cell: TextSpan): TextSpan[] {
  let start = cell.start;
  return getSpanText(cell)
    .split(PART_SEPARATOR_PATTERN)
    .flatMap((text, index) => {
      const part = { row: cell.row, start, end: start + text.length };
      start = part.end;
      return index % 2 === 0 ? part : [];
    });
}

/** "sa" in lower case is an ordinary word, and so are "INC" and "KG" in a row with an amount. */
function isOrdinaryWord(legalFormText: string, row: TextRow): boolean {
  return (
    /^[a-z]{2}$/.test(legalFormText) ||
    (/^(?:inc|kg)$/i.test(legalFormText) && containsAmount(row.text))
  );
}

/** A registration number or an address after the legal form is cut off, but a town is not. */
function findNameEnd(text: string, legalForm: CompanyPhrase): number {
  const remainingText = text.slice(legalForm.end);
  if (/^ \p{Lu}\p{Ll}+$/u.test(remainingText)) return text.length;
  return legalForm.end + (/^[.)]/.test(remainingText) ? 1 : 0);
}

function readName(part: TextSpan): NameMention {
  const text = getSpanText(part);
  const phrases = matchCompanyPhrases(text);
  const legalForm = phrases
    .filter(({ role }) => role === 'legalForm')
    .filter((phrase) => !isOrdinaryWord(text.slice(phrase.start, phrase.end), part.row))
    .pop();
  const start = phrases[0]?.role === 'namePrefix' ? (phrases[1]?.start ?? 0) : 0;
  const end = legalForm ? findNameEnd(text, legalForm) : text.length;
  return {
    row: part.row,
    start: part.start + start,
    end: part.start + end,
    value: text.slice(start, end).replace(DECORATION_PATTERN, ''),
    phrases: phrases.filter((phrase) => phrase.start >= start && phrase.end <= end),
    hasLegalForm: legalForm !== undefined,
  };
}

function isPlausibleName({ row, end, value, phrases, hasLegalForm }: NameMention): boolean {
  if (phrases.length > MAX_NAME_WORD_COUNT || SENTENCE_PATTERN.test(value)) return false;
  if (hasLegalForm) return phrases[0].role !== 'legalForm';
  const letterCount = value.match(/\p{L}/gu)?.length ?? 0;
  return (
    !NON_NAME_SUFFIX_PATTERN.test(row.text.slice(end)) &&
    phrases.some(({ role }) => role === null || role === 'trade' || role === 'bank') &&
    letterCount >= Math.max(2, value.length / 2) &&
    !/\d{4}|@\w/.test(value) &&
    !hasRole(phrases, 'heading', 'contact', 'closing', 'greeting') &&
    !(hasRole(phrases, 'street') && /\d/.test(value)) &&
    !containsAmount(value) &&
    !containsDate(value)
  );
}

/** True when `lower` cannot be a name by itself, as "GmbH & Co. KG", or `upper` ends in "&". */
function isContinuation(upper: NameMention, lower: NameMention): boolean {
  // "Company No. 123" starts with a legal form, but is a label.
  const isLabel = /^\.? ?\p{L}/u.test(lower.row.text.slice(lower.end));
  if (upper.hasLegalForm || isLabel || /\d/.test(lower.value)) return false;
  const phrases = matchCompanyPhrases(lower.value.replace(/\(.*?\)/g, ''));
  const isGeneric = phrases.every(({ role }) => role === 'legalForm' || role === 'trade');
  return (
    phrases.length > 0 && (isGeneric || upper.value.endsWith('&') || lower.value.startsWith('&'))
  );
}

/** Joins a name that wraps onto a second line. The result keeps the span of the first line. */
function joinWrappedName(upper: NameMention, names: NameMention[]): NameMention {
  const cellBelow = findStackedCell(upper, 'below');
  const lower = names.find(({ row, start }) => row === cellBelow?.row && start === cellBelow.start);
  if (!lower || !isContinuation(upper, lower)) return upper;
  const value = `${upper.value} ${lower.value}`;
  return { ...upper, value, phrases: matchCompanyPhrases(value), hasLegalForm: lower.hasLegalForm };
}

/** The texts of `rows` that can be the name of a company or a person. */
export function listNameMentions(rows: TextRow[]): NameMention[] {
  const names = rows.flatMap(listCells).flatMap(splitIntoParts).map(readName);
  return names.filter(isPlausibleName).map((name) => joinWrappedName(name, names));
}
