import { isAmount } from './blockKinds';
import type { Fragment } from './fragments';
import { groupConsecutive } from './groupConsecutive';
import type { Row } from './rows';

/** A row divided at an `x` that has no text. `before` and `after` are the fragments beside `x`. */
export interface SplitRow {
  rowIndex: number;
  row: Row;
  x: number;
  before: Fragment | undefined;
  after: Fragment | undefined;
}

/** In text heights. */
const MAX_PARAGRAPH_LINE_PITCH = 2.2;
/** A quantity, a unit, a currency or a tax code. */
const MAX_CODE_LENGTH = 3;

function isInsideItemRow({ row, before, after }: SplitRow): boolean {
  if (!before || !after || !row.some(isAmount)) return false;
  return after.isNumeric || Math.min(before.text.length, after.text.length) <= MAX_CODE_LENGTH;
}

/** Null when the row has text at `x`, or when `x` would separate an item from its price. */
export function splitRowAt(rows: Row[], rowIndex: number, x: number): SplitRow | null {
  const row = rows[rowIndex];
  let afterIndex = 0;
  while (afterIndex < row.length && row[afterIndex].endX < x) afterIndex++;
  if (afterIndex < row.length && row[afterIndex].startX <= x) return null;
  const splitRow = { rowIndex, row, x, before: row[afterIndex - 1], after: row[afterIndex] };
  return isInsideItemRow(splitRow) ? null : splitRow;
}

export function listSides(splitRows: SplitRow[]): [before: Fragment[], after: Fragment[]] {
  return [
    splitRows.map(({ before }) => before).filter((fragment) => fragment !== undefined),
    splitRows.map(({ after }) => after).filter((fragment) => fragment !== undefined),
  ];
}

export function isSameParagraph([first]: Row, [second]: Row): boolean {
  const maxPitch = MAX_PARAGRAPH_LINE_PITCH * Math.max(first.height, second.height);
  return Math.abs(second.centerY - first.centerY) <= maxPitch;
}

export function splitIntoParagraphs(run: SplitRow[]): SplitRow[][] {
  return groupConsecutive(run, (upper, lower) => isSameParagraph(upper.row, lower.row));
}

/** The runs of consecutive rows that can be divided at `x`. */
export function listSplitRuns(rows: Row[], x: number): SplitRow[][] {
  const splitRows = rows
    .map((_, rowIndex) => splitRowAt(rows, rowIndex, x))
    .filter((splitRow) => splitRow !== null);
  return groupConsecutive(splitRows, (upper, lower) => lower.rowIndex === upper.rowIndex + 1);
}
