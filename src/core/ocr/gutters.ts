import {
  isAddress,
  isLabel,
  isLabelledValue,
  isPostalCodeLine,
  isProse,
  isTrueForMost,
  startsWithLabel,
} from './blockKinds';
import type { Row } from './rows';
import {
  isSameParagraph,
  listSides,
  listSplitRuns,
  splitIntoParagraphs,
  splitRowAt,
  type SplitRow,
} from './splitRows';

/** The consecutive rows in which white space separates two independent blocks. */
type Gutter = SplitRow[];

/** The x positions that are tried across the text: one every 2 mm on an A4 page. */
const PROBE_COUNT = 90;
const MIN_BLOCK_LINE_COUNT = 2;
const MIN_NARROW_GUTTER_ROW_COUNT = 4;
/** Both in text heights. */
const MIN_WIDE_GUTTER_WIDTH = 1.3;
const MAX_ALIGNED_OFFSET = 0.25;

function hasTwoSides(splitRows: SplitRow[], minLineCount = MIN_BLOCK_LINE_COUNT): boolean {
  return listSides(splitRows).every((side) => side.length >= minLineCount);
}

/** Wide word spaces that happen to lie above one another in a few lines. */
function isCoincidental(gutter: Gutter): boolean {
  return (
    gutter.length < MIN_NARROW_GUTTER_ROW_COUNT &&
    gutter.some(
      ({ before, after }) =>
        before && after && after.startX - before.endX < MIN_WIDE_GUTTER_WIDTH * before.height,
    )
  );
}

function isAligned({ before, after }: SplitRow): boolean {
  if (!before || !after) return false;
  const maxOffset = MAX_ALIGNED_OFFSET * Math.max(before.height, after.height);
  return Math.abs(before.centerY - after.centerY) <= maxOffset;
}

function isNumericTable(splitRows: SplitRow[]): boolean {
  const numericRows = splitRows.filter(({ row }) => row.some(({ isNumeric }) => isNumeric));
  return numericRows.length * 3 >= splitRows.length;
}

/** The rows with prose on both sides, without a header or footer. Empty when there are none. */
function findProseColumns(paragraphs: SplitRow[][]): Gutter {
  const proseFlags = paragraphs.map(
    (paragraph) => !isNumericTable(paragraph) && listSides(paragraph).some(isProse),
  );
  const body = paragraphs.slice(proseFlags.indexOf(true), proseFlags.lastIndexOf(true) + 1).flat();
  return hasTwoSides(body) && !isNumericTable(body) && listSides(body).every(isProse) ? body : [];
}

/** The rows beyond `end` into which its gutter continues, as it does around an inset picture. */
function followGutter(rows: Row[], end: SplitRow, step: -1 | 1): SplitRow[] {
  const rowIndex = end.rowIndex + step;
  const row = rows[rowIndex];
  if (!row || !isSameParagraph(end.row, row)) return [];
  const gapCenters = row
    .slice(1)
    .map((fragment, index) => (row[index].endX + fragment.startX) / 2)
    .filter((x) => end.before && end.after && x > end.before.endX && x < end.after.startX);
  const next = [end.x, ...gapCenters].map((x) => splitRowAt(rows, rowIndex, x)).find(Boolean);
  return next ? [next, ...followGutter(rows, next, step)] : [];
}

/** A letter's date and reference lines. They start beside the address, not below its last line. */
function hasInformationBlock(paragraph: SplitRow[]): boolean {
  const [before, after] = listSides(paragraph);
  if (!isTrueForMost(after, isLabelledValue) || !isAddress(before)) return false;
  const startIndex = paragraph.findIndex((splitRow) => splitRow.after);
  const [linesFromStart] = listSides(paragraph.slice(startIndex));
  return linesFromStart.some(isPostalCodeLine) && !isTrueForMost(before, isLabel);
}

/** Separating a value from its label is the worse error, so a table is assumed without evidence. */
function hasIndependentBlocks(paragraph: SplitRow[]): boolean {
  if (hasInformationBlock(paragraph)) return true;
  if (!hasTwoSides(paragraph)) return false;
  const [before, after] = listSides(paragraph);
  if (isTrueForMost(after, ({ isNumeric }) => isNumeric)) return false;
  if (isTrueForMost(before, isLabel)) return false;
  const alignedRowCount = paragraph.filter(isAligned).length;
  return (
    alignedRowCount * 2 < Math.min(before.length, after.length) ||
    isAddress(before) ||
    isTrueForMost(after, startsWithLabel)
  );
}

function listGutters(rows: Row[], run: SplitRow[]): Gutter[] {
  const paragraphs = splitIntoParagraphs(run);
  const columns = findProseColumns(paragraphs);
  if (columns.length === 0) return paragraphs.filter(hasIndependentBlocks);
  const rowsAbove = followGutter(rows, columns[0], -1).reverse();
  const rowsBelow = followGutter(rows, columns[columns.length - 1], 1);
  return [[...rowsAbove, ...columns, ...rowsBelow]];
}

/** Empty when there is no gutter. The gaps between a table's columns are not gutters. */
export function findLongestGutter(rows: Row[]): Gutter {
  // A gutter has text on both sides.
  const minX = Math.min(...rows.map((row) => row[0].endX));
  const maxX = Math.max(...rows.map((row) => row[row.length - 1].startX));
  if (minX >= maxX) return [];

  let longestGutter: Gutter = [];
  for (let probeIndex = 1; probeIndex < PROBE_COUNT; probeIndex++) {
    const x = minX + ((maxX - minX) * probeIndex) / PROBE_COUNT;
    for (const run of listSplitRuns(rows, x)) {
      if (run.length <= longestGutter.length || !hasTwoSides(run, 1)) continue;
      for (const gutter of listGutters(rows, run)) {
        if (gutter.length > longestGutter.length && !isCoincidental(gutter)) longestGutter = gutter;
      }
    }
  }
  return longestGutter;
}
