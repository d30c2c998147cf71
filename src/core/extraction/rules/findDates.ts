import type { DocumentFields } from '../documentFields';
import { matchCompactDates, matchDates, type DateOrder } from '../parsing/matchDates';
import type { TextRow } from '../text/textRows';
import { classifyDate, type DateKind } from './classifyDate';
import { rankCandidates, type Mention } from './rankCandidates';

/** Without a label, the first date wins. A date of any other kind is the last resort, at 0. */
const DATE_SCORES: Partial<Record<DateKind, number>> = {
  issueDate: 5,
  date: 4.5,
  qualifiedDate: 4,
  unlabelled: 2,
};
const DUE_DATE_SCORES: Partial<Record<DateKind, number>> = {
  dueDate: 3,
  deadline: 2,
  discountDeadline: 1,
};
/** A later page is often an enclosure with a date of its own. */
const LATER_PAGE_PENALTY = 0.75;

const TIME_PATTERN = /^\s\d\d:\d\d/;

function listRowDates(row: TextRow, order: DateOrder): (Mention<string> & { kind: DateKind })[] {
  const compactMatches = matchCompactDates(row.text, order);
  return [...matchDates(row.text, order), ...compactMatches]
    .sort((first, second) => first.start - second.start)
    .flatMap((match, index, matches) => {
      const kind = classifyDate({ ...match, row }, matches[index - 1]?.end ?? 0);
      // Eight digits are usually a customer or invoice number.
      const isDate =
        !compactMatches.includes(match) ||
        ['issueDate', 'date', 'dueDate'].includes(kind) ||
        TIME_PATTERN.test(row.text.slice(match.end));
      return isDate && kind !== 'code' ? { ...match, row, kind } : [];
    });
}

export function findDates(
  rows: TextRow[],
  order: DateOrder,
): Pick<DocumentFields, 'date' | 'dueDate'> {
  const dates = rows.flatMap((row) => listRowDates(row, order));
  const scoredDates = dates.map((date) => {
    const penalty = date.row.pageIndex > rows[0].pageIndex ? LATER_PAGE_PENALTY : 0;
    return { ...date, score: (DATE_SCORES[date.kind] ?? 0) - penalty };
  });
  const scoredDueDates = dates.map((date) => ({ ...date, score: DUE_DATE_SCORES[date.kind] ?? 0 }));
  return {
    date: rankCandidates(scoredDates),
    dueDate: rankCandidates(scoredDueDates.filter(({ score }) => score > 0)),
  };
}
