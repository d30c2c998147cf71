import type { Fragment } from './fragments';
import { computeMedian } from './median';

/** Fragments on one baseline, by ascending `startX`. Never empty. */
export type Row = Fragment[];

/** Both in text heights. */
const MAX_BASELINE_OFFSET = 0.55;
const MAX_HORIZONTAL_OVERLAP = 1;
/** dy/dx: about 6 degrees. */
const MAX_SLOPE = 0.1;

function computeCenterX({ startX, endX }: Fragment): number {
  return (startX + endX) / 2;
}

/** The y at x = 0 of the line with `slope` through the fragment's center. */
function computeIntercept(fragment: Fragment, slope: number): number {
  return fragment.centerY - slope * computeCenterX(fragment);
}

/** Negative when the fragments overlap. */
function computeGap(first: Fragment, second: Fragment): number {
  return Math.max(first.startX, second.startX) - Math.min(first.endX, second.endX);
}

/** Compares with the nearest fragment only, so that a row can follow a curved baseline. */
function canJoinRow(row: Row, fragment: Fragment, slope: number): boolean {
  const neighbor = row.reduce((nearest, candidate) =>
    computeGap(candidate, fragment) < computeGap(nearest, fragment) ? candidate : nearest,
  );
  const height = Math.max(neighbor.height, fragment.height);
  const offset = Math.abs(computeIntercept(fragment, slope) - computeIntercept(neighbor, slope));
  return (
    offset <= MAX_BASELINE_OFFSET * height &&
    -computeGap(neighbor, fragment) <= MAX_HORIZONTAL_OVERLAP * height
  );
}

function groupAlongSlope(fragments: Fragment[], slope: number): Row[] {
  const sortedFragments = [...fragments].sort(
    (first, second) => computeIntercept(first, slope) - computeIntercept(second, slope),
  );
  const rows: Row[] = [];
  for (const fragment of sortedFragments) {
    const row = rows[rows.length - 1];
    if (row && canJoinRow(row, fragment, slope)) row.push(fragment);
    else rows.push([fragment]);
  }
  return rows.map((row) => row.sort((first, second) => first.startX - second.startX));
}

function listNeighborSlopes(row: Row): number[] {
  return row
    .slice(1)
    .map(
      (fragment, index) =>
        (fragment.centerY - row[index].centerY) /
        (computeCenterX(fragment) - computeCenterX(row[index])),
    );
}

/** Rows from top to bottom. They follow the cells' median slope when that joins more of them. */
export function groupIntoRows(fragments: Fragment[]): Row[] {
  const levelRows = groupAlongSlope(fragments, 0);
  const slopes = levelRows.flatMap(listNeighborSlopes);
  const medianSlope = computeMedian(slopes.filter((slope) => Math.abs(slope) <= MAX_SLOPE));
  if (medianSlope === 0) return levelRows;
  const slopedRows = groupAlongSlope(fragments, medianSlope);
  return slopedRows.length < levelRows.length ? slopedRows : levelRows;
}
