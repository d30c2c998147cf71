import {
  isAddress,
  isLabel,
  isNumeric,
  isProse,
  isTrueForMost,
  startsWithLabel,
} from './blockKinds';
import type { Fragment } from './fragments';
import type { Row } from './rows';

/** A vertical line at `x` between two independent blocks. Both row indexes are inclusive. */
export interface Gutter {
  x: number;
  firstRowIndex: number;
  lastRowIndex: number;
}

/** A row that a vertical line passes without touching text, and the fragments beside that line. */
interface SplitRow {
  rowIndex: number;
  row: Row;
  before: Fragment | undefined;
  after: Fragment | undefined;
}

/** The vertical lines that are tried across the text: one every 2 mm on an A4 page. */
const PROBE_COUNT = 90;
const MIN_BLOCK_LINE_COUNT = 2;
/** Both in text heights. */
const MAX_PARAGRAPH_LINE_PITCH = 2.2;
const MAX_ALIGNED_OFFSET = 0.25;

function listSides(splitRows: SplitRow[]): [before: Fragment[], after: Fragment[]] {
  return [
    splitRows.flatMap(({ before }) => before ?? []),
    splitRows.flatMap(({ after }) => after ?? []),
  ];
}

function groupAdjacentRows(
  splitRows: SplitRow[],
  isAdjacent: (upper: SplitRow, lower: SplitRow) => boolean,
): SplitRow[][] {
  const groups: SplitRow[][] = [];
  splitRows.forEach((splitRow, index) => {
    if (index === 0 || !isAdjacent(splitRows[index - 1], splitRow)) groups.push([]);
    groups[groups.length - 1].push(splitRow);
  });
  return groups;
}

/** The runs of consecutive rows that have no text at `x`. */
function listUncrossedRuns(rows: Row[], x: number): SplitRow[][] {
  const splitRows: SplitRow[] = [];
  rows.forEach((row, rowIndex) => {
    let afterIndex = 0;
    while (afterIndex < row.length && row[afterIndex].endX < x) afterIndex++;
    if (afterIndex === row.length || row[afterIndex].startX > x) {
      splitRows.push({ rowIndex, row, before: row[afterIndex - 1], after: row[afterIndex] });
    }
  });
  return groupAdjacentRows(splitRows, (upper, lower) => lower.rowIndex === upper.rowIndex + 1);
}

function isSameParagraph({ row: [upper] }: SplitRow, { row: [lower] }: SplitRow): boolean {
  const maxPitch = MAX_PARAGRAPH_LINE_PITCH * Math.max(upper.height, lower.height);
  return lower.centerY - upper.centerY <= maxPitch;
}

function hasTwoSides(splitRows: SplitRow[]): boolean {
  return listSides(splitRows).every((side) => side.length >= MIN_BLOCK_LINE_COUNT);
}

function isAligned({ before, after }: SplitRow): boolean {
  if (!before || !after) return false;
  const maxOffset = MAX_ALIGNED_OFFSET * Math.max(before.height, after.height);
  return Math.abs(before.centerY - after.centerY) <= maxOffset;
}

function containsProse(paragraph: SplitRow[]): boolean {
  return (
    listSides(paragraph).some(isProse) &&
    !isTrueForMost(paragraph, ({ row }) => row.some(isNumeric))
  );
}

/** The rows with prose on both sides, without a header or footer. Empty when there are none. */
function findProseColumns(paragraphs: SplitRow[][]): SplitRow[] {
  const proseFlags = paragraphs.map(containsProse);
  const body = paragraphs.slice(proseFlags.indexOf(true), proseFlags.lastIndexOf(true) + 1).flat();
  return hasTwoSides(body) && listSides(body).every(isProse) ? body : [];
}

/** Separating a value from its label is the worse error, so a table is assumed without evidence. */
function hasIndependentBlocks(paragraph: SplitRow[]): boolean {
  if (!hasTwoSides(paragraph)) return false;
  const [before, after] = listSides(paragraph);
  if (isTrueForMost(before, isLabel) || isTrueForMost(after, isNumeric)) return false;
  const alignedRowCount = paragraph.filter(isAligned).length;
  return (
    alignedRowCount * 2 < Math.min(before.length, after.length) ||
    isAddress(before) ||
    isTrueForMost(after, startsWithLabel)
  );
}

function listGuttersAt(rows: Row[], x: number): Gutter[] {
  return listUncrossedRuns(rows, x)
    .filter(hasTwoSides)
    .flatMap((run) => {
      const paragraphs = groupAdjacentRows(run, isSameParagraph);
      const proseRows = findProseColumns(paragraphs);
      return proseRows.length > 0 ? [proseRows] : paragraphs.filter(hasIndependentBlocks);
    })
    .map((splitRows) => ({
      x,
      firstRowIndex: splitRows[0].rowIndex,
      lastRowIndex: splitRows[splitRows.length - 1].rowIndex,
    }));
}

function countRows({ firstRowIndex, lastRowIndex }: Gutter): number {
  return lastRowIndex - firstRowIndex + 1;
}

/** The gutter that spans the most rows. The gaps between a table's columns are not gutters. */
export function findLongestGutter(rows: Row[]): Gutter | null {
  const startX = Math.min(...rows.map((row) => row[0].startX));
  const endX = Math.max(...rows.map((row) => row[row.length - 1].endX));
  let longestGutter: Gutter | null = null;
  for (let probeIndex = 1; probeIndex < PROBE_COUNT; probeIndex++) {
    const x = startX + ((endX - startX) * probeIndex) / PROBE_COUNT;
    for (const gutter of listGuttersAt(rows, x)) {
      if (!longestGutter || countRows(gutter) > countRows(longestGutter)) longestGutter = gutter;
    }
  }
  return longestGutter;
}
