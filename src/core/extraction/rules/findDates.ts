import type { DocumentFields } from '../documentFields';
import { matchDates, type DateOrder } from '../parsing/matchDates';
import { createPhraseMatcher, hasRole, type Phrase } from '../text/phraseMatcher';
import { CELL_SEPARATOR, type TextRow } from '../text/textRows';
import { expandToCell, findStackedCell, getSpanText, type TextSpan } from '../text/textSpan';
import { DATE_LABELS } from '../vocabulary/dateLabels';
import { rankCandidates, type Mention } from './rankCandidates';

type LabelPhrase = Phrase<keyof typeof DATE_LABELS>;

/** Without a label, the first date wins. A date with another meaning is the last resort. */
const DATE_SCORES = { issueDate: 3, date: 2, unlabelled: 1, otherDate: 0, dueDate: 0, deadline: 0 };
type DateKind = keyof typeof DATE_SCORES;

/** A label is among this many phrases before its date. */
const LABEL_PHRASE_COUNT = 3;
/** The start of a letter's dateline: "Berlin, den", "Paris, le", "Madrid, a", "Fait à Lyon le". */
const DATELINE_PATTERN =
  /^(?:\p{Lu}[\p{L}./-]+(?: [\p{L}./-]+){0,3}, ?(?:den|am|le|a|il|lì)?|Fait .*le) ?$/u;

const matchLabelPhrases = createPhraseMatcher(DATE_LABELS);

export function listDateMentions(rows: TextRow[], order: DateOrder): Mention<string>[] {
  return rows.flatMap((row) => matchDates(row.text, order).map((date) => ({ ...date, row })));
}

function matchSentencePhrases({ row }: TextSpan): LabelPhrase[] {
  return matchLabelPhrases([row.above?.text, row.text, row.below?.text].join(' '));
}

function classifyLabel(labelText: string, date: TextSpan): DateKind | 'code' | null {
  const phrases = matchLabelPhrases(labelText).filter(({ role }) => role !== 'filler');
  const nearPhrases = phrases.slice(-LABEL_PHRASE_COUNT);
  const lastRole = phrases[phrases.length - 1]?.role;
  if (lastRole === 'code' || lastRole === 'issueDate') return lastRole;
  if (hasRole(nearPhrases, 'dueDate')) return 'dueDate';
  if (hasRole(nearPhrases, 'issueDate')) return 'issueDate';
  if (hasRole(nearPhrases.slice(lastRole === 'date' ? -2 : 0), 'otherDate')) return 'otherDate';
  if (lastRole === 'deadline' && hasRole(matchSentencePhrases(date), 'payment', 'dueDate')) {
    return 'deadline';
  }
  if (lastRole === 'datePreposition' && hasRole(phrases.slice(0, 2), 'document')) return 'date';
  return hasRole(nearPhrases.slice(-2), 'date') || DATELINE_PATTERN.test(labelText) ? 'date' : null;
}

/** Reads the label on the left of `date`, back to `labelStart`, and then the one above it. */
function classifyDate(date: TextSpan, labelStart: number): DateKind | 'code' {
  const { text } = date.row;
  const leftCells = text.slice(labelStart, date.start).split(CELL_SEPARATOR);
  const leftText = leftCells.filter((cellText) => /\p{L}/u.test(cellText)).pop() ?? '';
  const leftKind = classifyLabel(leftText, date);
  if (leftKind) return leftKind;

  // German puts the label last: "ist am 18.03.2025 fällig".
  const rightText = text.slice(date.end, expandToCell(date).end);
  if (!/[\d:]/.test(rightText) && hasRole(matchLabelPhrases(rightText).slice(0, 3), 'dueDate')) {
    return 'deadline';
  }
  const cellAbove = findStackedCell(date, 'above');
  const textAbove = cellAbove ? getSpanText(cellAbove) : '';
  return classifyLabel(textAbove.replace(/^.*\d/, ''), date) ?? 'unlabelled';
}

function scoreDueDate(date: TextSpan, kind: DateKind): number {
  const hasDiscount = hasRole(matchLabelPhrases(date.row.text), 'discount');
  return (kind === 'dueDate' ? 1 : 0) - (hasDiscount ? 2 : 0);
}

export function findDates(
  rows: TextRow[],
  order: DateOrder,
): Pick<DocumentFields, 'date' | 'dueDate'> {
  const dates = listDateMentions(rows, order).flatMap((date, index, mentions) => {
    const previous = mentions[index - 1];
    const kind = classifyDate(date, previous?.row === date.row ? previous.end : 0);
    return kind === 'code' ? [] : { ...date, kind };
  });
  const dueDates = dates.filter(({ kind }) => kind === 'dueDate' || kind === 'deadline');
  return {
    date: rankCandidates(dates.map((date) => ({ ...date, score: DATE_SCORES[date.kind] }))),
    dueDate: rankCandidates(
      dueDates.map((date) => ({ ...date, score: scoreDueDate(date, date.kind) })),
    ),
  };
}
