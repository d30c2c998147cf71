import { uniteRects, type Rect } from '../../model/geometry';
import type { PageRegion } from '../../model/recognition';
import type { TextRange } from '../../text/textRange';
import { CELL_SEPARATOR, type TextRow } from './textRows';

/** The vertical gap between two stacked cells that belong together, in line heights. */
const MAX_STACKED_CELL_GAP = 3;

/** A range of a row's text that covers at least one character of a word. */
export interface TextSpan extends TextRange {
  row: TextRow;
}

export function getSpanText({ row, start, end }: TextSpan): string {
  return row.text.slice(start, end);
}

export function computeSpanBounds({ row, start, end }: TextSpan): Rect {
  const { words, wordOffsets } = row;
  return uniteRects(
    words.filter(
      (word, index) => wordOffsets[index] < end && wordOffsets[index] + word.text.length > start,
    ),
  );
}

export function computeSpanRegion(span: TextSpan): PageRegion {
  return { pageIndex: span.row.pageIndex, bounds: computeSpanBounds(span) };
}

export function listCells(row: TextRow): TextSpan[] {
  let start = 0;
  return row.text.split(CELL_SEPARATOR).map((cellText) => {
    const cell = { row, start, end: start + cellText.length };
    start = cell.end + 1;
    return cell;
  });
}

export function expandToCell({ row, start, end }: TextSpan): TextSpan {
  const separatorIndex = row.text.indexOf(CELL_SEPARATOR, end);
  return {
    row,
    start: row.text.lastIndexOf(CELL_SEPARATOR, start) + 1,
    end: separatorIndex < 0 ? row.text.length : separatorIndex,
  };
}

/** The cell directly above or below the cell of `span`, or null. */
export function findStackedCell(span: TextSpan, direction: 'above' | 'below'): TextSpan | null {
  const { x, y, width, height } = computeSpanBounds(expandToCell(span));
  const isNear = (word: Rect): boolean =>
    Math.max(word.y - y - height, y - word.y - word.height) <= height * MAX_STACKED_CELL_GAP;
  for (let row = span.row[direction]; row?.words.some(isNear); row = row[direction]) {
    const wordIndex = row.words.findIndex((word) => word.x < x + width && word.x + word.width > x);
    if (wordIndex >= 0) {
      const start = row.wordOffsets[wordIndex];
      return expandToCell({ row, start, end: start + 1 });
    }
  }
  return null;
}

/** The text of the cell directly above or below `span`, or "". */
export function readStackedText(span: TextSpan, direction: 'above' | 'below'): string {
  const cell = findStackedCell(span, direction);
  return cell ? getSpanText(cell) : '';
}

/** Up to `maxCount` cells of the same text block above or below `span`, nearest first. */
export function listStackedCells(
  span: TextSpan,
  direction: 'above' | 'below',
  maxCount: number,
): TextSpan[] {
  const cell = maxCount > 0 ? findStackedCell(span, direction) : null;
  return cell ? [cell, ...listStackedCells(cell, direction, maxCount - 1)] : [];
}
