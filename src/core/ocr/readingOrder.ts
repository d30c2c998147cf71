import { uniteRects, type Size } from '../model/geometry';
import type { TextLine } from '../model/recognition';
import { mirrorFragment, splitIntoFragments, type Fragment } from './fragments';
import { findLongestGutter } from './gutters';
import { formatLineText } from './pageText';
import { groupIntoRows, type Row } from './rows';
import { sanitizeLines } from './sanitizeLines';
import { isRightToLeft } from './textDirection';

const MIN_VERTICAL_CHARACTER_COUNT = 3;
const MIN_VERTICAL_ASPECT_RATIO = 2;

/** A sideways note in the margin, or a line of vertical Chinese or Japanese. */
function isVertical(line: TextLine, pageSize: Size): boolean {
  const { width, height } = uniteRects(line.words);
  return (
    height * pageSize.height >= MIN_VERTICAL_ASPECT_RATIO * width * pageSize.width &&
    formatLineText(line).length >= MIN_VERTICAL_CHARACTER_COUNT
  );
}

/** Reads what is above the longest gutter, then each of its sides, then what is below it. */
function arrangeRows(fragments: Fragment[]): Row[] {
  const rows = groupIntoRows(fragments);
  const gutter = findLongestGutter(rows);
  if (gutter.length === 0) return rows;
  return [
    rows.slice(0, gutter[0].rowIndex).flat(),
    gutter.flatMap(({ row, x }) => row.filter(({ endX }) => endX < x)),
    gutter.flatMap(({ row, x }) => row.filter(({ endX }) => endX >= x)),
    rows.slice(gutter[0].rowIndex + gutter.length).flat(),
  ].flatMap(arrangeRows);
}

function joinRow(row: Row, isPageRightToLeft: boolean): TextLine {
  const isReversed = !isPageRightToLeft && isRightToLeft(row.map(({ text }) => text).join(''));
  return { words: (isReversed ? [...row].reverse() : row).flatMap(({ words }) => words) };
}

/**
 * Orders an engine's `lines` as a person reads them. Columns of prose and side-by-side blocks are
 * read one after the other. The cells of a table row, or a label and its value, become one line.
 * Vertical lines come last, in the engine's order.
 */
export function arrangeInReadingOrder(lines: TextLine[], pageSize: Size): TextLine[] {
  const horizontalLines: TextLine[] = [];
  const verticalLines: TextLine[] = [];
  for (const line of sanitizeLines(lines)) {
    if (isVertical(line, pageSize)) verticalLines.push(line);
    else horizontalLines.push(line);
  }
  const fragments = splitIntoFragments(horizontalLines, pageSize);
  const isPageRightToLeft = isRightToLeft(fragments.map(({ text }) => text).join(''));
  const rows = arrangeRows(isPageRightToLeft ? fragments.map(mirrorFragment) : fragments);
  return [...rows.map((row) => joinRow(row, isPageRightToLeft)), ...verticalLines];
}
