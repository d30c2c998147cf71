import { matchAmounts } from '../parsing/matchAmounts';
import { matchDates } from '../parsing/matchDates';
import { createPhraseMatcher, hasRole, type Phrase } from '../text/phraseMatcher';
import type { TextRow } from '../text/textRows';
import { getSpanText, listCells, type TextSpan } from '../text/textSpan';
import { COMPANY_WORDS } from '../vocabulary/companyWords';
import type { Mention } from './rankCandidates';

export type CompanyPhrase = Phrase<keyof typeof COMPANY_WORDS>;

export interface NameMention extends Mention<string> {
  phrases: CompanyPhrase[];
  hasLegalForm: boolean;
}

const MAX_NAME_WORD_COUNT = 9;
const MAX_LOWER_CASE_WORD_COUNT = 2;
/** What separates a name from its label or address. A comma before "Inc." does not. */
const PART_SEPARATOR_PATTERN =
  /(\s*[·•|●▪∙]\s*| [-–—*/] |: ?|, (?!(?:Inc|LLC|LLP|Ltd|S\.? ?[AL])\b))/i;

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

/** The index in `text` after the last legal form, or null. Lower-case "sa" and "se" are words. */
function findLegalFormEnd(text: string, phrases: CompanyPhrase[]): number | null {
  const legalForm = phrases
    .filter(
      ({ role, start, end }) =>
        role === 'legalForm' && start > 0 && !/^[a-z]{2}$/.test(text.slice(start, end)),
    )
    .pop();
  if (!legalForm) return null;
  return legalForm.end + (/[.)]/.test(text.charAt(legalForm.end)) ? 1 : 0);
}

function isPlausibleName({ value, phrases, hasLegalForm }: NameMention): boolean {
  const lowerCaseWordCount = value.match(/(?:^| )\p{Ll}{3}/gu)?.length ?? 0;
  const isSentence =
    phrases.length > MAX_NAME_WORD_COUNT || lowerCaseWordCount > MAX_LOWER_CASE_WORD_COUNT;
  if (isSentence || !phrases.some(({ role }) => role === null || role === 'trade')) return false;
  if (hasLegalForm) return true;
  const letterCount = value.match(/\p{L}/gu)?.length ?? 0;
  return (
    letterCount >= Math.max(2, value.length / 2) &&
    !/\d{4}|@\w/.test(value) &&
    !hasRole(phrases, 'heading', 'contact', 'closing', 'greeting') &&
    !(hasRole(phrases, 'street') && /\d/.test(value)) &&
    matchAmounts(value).length + matchDates(value, 'dayFirst').length === 0
  );
}

/** Cuts a greeting from the start of `part`, and whatever follows the legal form from its end. */
function readName(part: TextSpan): NameMention {
  const text = getSpanText(part);
  const phrases = matchCompanyPhrases(text);
  const start = phrases[0]?.role === 'greeting' ? (phrases[1]?.start ?? 0) : 0;
  const legalFormEnd = findLegalFormEnd(text, phrases);
  const end = legalFormEnd ?? text.length;
  return {
    row: part.row,
    start: part.start + start,
    end: part.start + end,
    value: text.slice(start, end).replace(/^[^\p{L}\d(]+|[^\p{L}\d.)]+$/gu, ''),
    phrases: phrases.filter((phrase) => phrase.start >= start && phrase.end <= end),
    hasLegalForm: legalFormEnd !== null,
  };
}

/** The texts of `rows` that can be the name of a company or a person. */
export function listNameMentions(rows: TextRow[]): NameMention[] {
  return rows.flatMap(listCells).flatMap(splitIntoParts).map(readName).filter(isPlausibleName);
}
