import { containsAmount } from '../parsing/matchAmounts';
import { matchDates } from '../parsing/matchDates';
import type { TextRow } from '../text/textRows';
import { findStackedCell, getSpanText, listCells, type TextSpan } from '../text/textSpan';
import { isPlausibleName } from './isPlausibleName';
import { matchCompanyPhrases, type CompanyPhrase, type NameMention } from './nameMention';
import { containsPostalCode } from './postalAddress';

/**
 * What separates a name from its label or address. A comma before "Inc." does not, and
 * neither does the one in "Baker, Stone & Webb".
 */
const PART_SEPARATOR_PATTERN =
  /(\s*[·•|●▪∙]\s*| [-–—*/] |: ?|, (?!(?:Inc|LLC|LLP|Ltd|S\.? ?[AL])\b|[a-z]+ (?:and|&) ))/i;

/** Stars or dashes around a name, a branch number before it and a registration number after it. */
const DECORATION_PATTERN = /^#\d+ |^[^\p{L}\d(&]+|[^\p{L}\d.)&]+$| ?\(\w*\d{4}.*$/gu;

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

/** Cuts off an address or a registration number, but keeps a town after the legal form. */
function findNameEnd(text: string, phrases: CompanyPhrase[], legalForm?: CompanyPhrase): number {
  if (!legalForm || legalForm === phrases[0]) {
    // With fewer than two words before it, the street is all there is: "Berliner Straße 1".
    const street = phrases.slice(2).find(({ role }) => role === 'street');
    const isBeforeAddress =
      street && !/\d/.test(text.slice(0, street.start)) && containsPostalCode(text);
    return isBeforeAddress ? street.start - 1 : text.length;
  }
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
  const end = findNameEnd(text, phrases, legalForm);
  return {
    row: part.row,
    start: part.start + start,
    end: part.start + end,
    value: text.slice(start, end).replace(DECORATION_PATTERN, ''),
    phrases: phrases.filter((phrase) => phrase.start >= start && phrase.end <= end),
    hasLegalForm: legalForm !== undefined,
  };
}

/** True when `lower` cannot be a name by itself, as "GmbH & Co. KG", or `upper` ends in "&". */
function isContinuation(upper: NameMention, lower: NameMention): boolean {
  const isLabel = lower.row.text[lower.end] === ':';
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

/** The comma of "24 October, 2007" leaves a part that would pass as a name. */
function isPartOfDate({ row, start, end }: NameMention): boolean {
  return matchDates(row.text, 'dayFirst').some((date) => date.start <= start && end <= date.end);
}

/** The texts of `rows` that can be the name of a company or a person. */
export function listNameMentions(rows: TextRow[]): NameMention[] {
  const names = rows.flatMap(listCells).flatMap(splitIntoParts).map(readName);
  return names
    .filter((name) => isPlausibleName(name) && !isPartOfDate(name))
    .map((name) => joinWrappedName(name, names));
}
