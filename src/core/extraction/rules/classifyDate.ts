import { containsDate } from '../parsing/matchDates';
import { createPhraseMatcher, hasRole, type Phrase } from '../text/phraseMatcher';
import { CELL_SEPARATOR } from '../text/textRows';
import { expandToCell, readStackedText, type TextSpan } from '../text/textSpan';
import { DATE_LABELS } from '../vocabulary/dateLabels';

/**
 * A `qualifiedDate` has an unknown word before "date". A `deadline` is stated in a sentence about
 * payment. A `code` only looks like a date.
 */
export type DateKind =
  | 'issueDate'
  | 'date'
  | 'qualifiedDate'
  | 'dueDate'
  | 'deadline'
  | 'discountDeadline'
  | 'otherDate'
  | 'code'
  | 'unlabelled';

/** A label is within this many phrases of its date. */
const LABEL_PHRASE_COUNT = 3;
/** The start of a letter's dateline: "Berlin, den", "Frankfurt am Main,", "Fait à Lyon le". */
const DATELINE_PATTERN =
  /^(?:(?:\p{Lu}\S+ (?:\S+ ){0,2})?\p{Lu}[\p{L}./-]+, ?(?:den|am|le|a|il|lì)?|Fait .*le) ?$/u;

const matchLabelPhrases = createPhraseMatcher(DATE_LABELS);

function listLabelPhrases(text: string): Phrase<keyof typeof DATE_LABELS>[] {
  return matchLabelPhrases(text).filter(({ role }) => role !== 'filler');
}

function isInPaymentSentence({ row }: TextSpan): boolean {
  const sentence = [row.above?.text, row.text, row.below?.text].join(' ');
  return hasRole(listLabelPhrases(sentence), 'payment', 'dueDate');
}

function classifyLabel(labelText: string, date: TextSpan): DateKind | null {
  const phrases = listLabelPhrases(labelText);
  const nearPhrases = phrases.slice(-LABEL_PHRASE_COUNT);
  const [lastRole, previousRole] = nearPhrases.map(({ role }) => role).reverse();
  if (lastRole === 'code' || lastRole === 'issueDate') return lastRole;
  if (previousRole === 'issueDate' && lastRole === 'otherDate') return 'issueDate';
  if (hasRole(nearPhrases, 'dueDate')) return 'dueDate';
  if (lastRole === 'date' && previousRole !== 'otherDate') {
    return previousRole === null ? 'qualifiedDate' : 'date';
  }
  if (hasRole(nearPhrases, 'otherDate')) return 'otherDate';
  if (lastRole === 'deadline') return isInPaymentSentence(date) ? 'deadline' : 'otherDate';
  return lastRole === 'datePreposition' && phrases[0].role === 'document' ? 'date' : null;
}

function classifyByLeftText(date: TextSpan, labelStart: number): DateKind | null {
  const { text } = date.row;
  const leftText = text.slice(labelStart, date.start);
  const nearestText =
    leftText
      .split(CELL_SEPARATOR)
      .filter((cellText) => /\p{L}/u.test(cellText))
      .pop() ?? '';
  // Wide spaces can split "Invoice 42 of" into cells.
  const isSplit = listLabelPhrases(nearestText)[0]?.role === 'datePreposition';
  const kind = classifyLabel(isSplit ? leftText : nearestText, date);
  const cell = expandToCell(date);
  const isDateline =
    cell.end === date.end && DATELINE_PATTERN.test(text.slice(cell.start, date.start));
  return kind ?? (isDateline ? 'date' : null);
}

/** German puts the label last: "ist am 18.03.2025 fällig". */
function classifyByRightText(date: TextSpan): DateKind | null {
  const [clause] = date.row.text.slice(date.end, expandToCell(date).end).split(/[.,] /);
  const lastPhrase = listLabelPhrases(clause).pop();
  if (lastPhrase?.role !== 'dueDate' || containsDate(clause)) return null;
  return /[\d:]/.test(clause.slice(lastPhrase.end)) ? null : 'deadline';
}

/** A heading over a column of several dates labels none of them. */
function classifyByTextAbove(date: TextSpan): DateKind | null {
  if (expandToCell(date).start !== date.start) return null;
  const kind = classifyLabel(readStackedText(date, 'above').replace(/^.*\d/, ''), date);
  const textBelow = kind ? readStackedText(date, 'below') : '';
  return containsDate(textBelow) && !textBelow.includes(':') ? null : kind;
}

/** What the words around `date` say about it. Its label cannot begin before `labelStart`. */
export function classifyDate(date: TextSpan, labelStart: number): DateKind {
  const kind =
    classifyByLeftText(date, labelStart) ?? classifyByRightText(date) ?? classifyByTextAbove(date);
  if (kind !== 'dueDate' && kind !== 'deadline') return kind ?? 'unlabelled';
  const { text } = date.row;
  const clause =
    text.slice(labelStart, date.start).split(/[,;] /).pop() +
    text.slice(date.end).split(/[,;] /)[0];
  return hasRole(listLabelPhrases(clause), 'discount') ? 'discountDeadline' : kind;
}
