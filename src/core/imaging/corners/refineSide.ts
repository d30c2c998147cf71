import type { Point } from '../../model/geometry';
import { createLineThrough, interpolatePoints, movePoint, type Line } from '../geometry/line';
import { getPixelIndex, type RgbaPixels } from '../skia/pixels';

const STATION_COUNT = 48;
/** In pixels on either side of the coarse line. */
const SEARCH_RADIUS = 16;
/** The color step, summed over the channels, that has half the maximum strength. */
const HALF_STRENGTH_STEP = 30;
/** The costs, in edge strength, of one pixel of sideways movement and of distance from the line. */
const BEND_COST = 0.12;
const DISTANCE_COST = 0.012;
/** The share of the traced edge that the refined side leaves inside. */
const ENCLOSED_SHARE = 0.75;

const OFFSETS = Array.from({ length: 2 * SEARCH_RADIUS + 1 }, (_, index) => index - SEARCH_RADIUS);

/** 0..1 for each of OFFSETS. */
function measureEdgeStrengths(photo: RgbaPixels, { x, y }: Point, normal: Point): number[] {
  const { rgba } = photo;
  const getByteOffset = (distance: number): number =>
    4 * getPixelIndex(photo, x + distance * normal.x, y + distance * normal.y);
  return OFFSETS.map((offset) => {
    const inner = getByteOffset(offset - 1);
    const outer = getByteOffset(offset + 1);
    if (inner < 0 || outer < 0) return 0;
    const step =
      Math.abs(rgba[inner] - rgba[outer]) +
      Math.abs(rgba[inner + 1] - rgba[outer + 1]) +
      Math.abs(rgba[inner + 2] - rgba[outer + 2]);
    return step / (step + HALF_STRENGTH_STEP);
  });
}

/** The offset at each station of the strongest continuous edge, by dynamic programming. */
function traceEdge(strengthRows: number[][]): number[] {
  const totalRows: number[][] = [];
  const findPredecessor = (totals: number[], index: number): number => {
    const neighbor =
      (totals[index - 1] ?? -Infinity) > (totals[index + 1] ?? -Infinity) ? index - 1 : index + 1;
    return totals[neighbor] - BEND_COST > totals[index] ? neighbor : index;
  };
  let totals = OFFSETS.map(() => 0);
  for (const strengths of strengthRows) {
    const previous = totals;
    totalRows.push(previous);
    totals = strengths.map((strength, index) => {
      const predecessor = findPredecessor(previous, index);
      const cost =
        DISTANCE_COST * Math.abs(OFFSETS[index]) + (predecessor === index ? 0 : BEND_COST);
      return previous[predecessor] + strength - cost;
    });
  }

  const path: number[] = [];
  let index = totals.indexOf(Math.max(...totals));
  for (const previous of totalRows.reverse()) {
    path.unshift(OFFSETS[index]);
    index = findPredecessor(previous, index);
  }
  return path;
}

/**
 * Follows the paper's edge near the side from `start` to `end` of a clockwise outline, and returns
 * a line that leaves most of a bent edge inside.
 */
export function refineSide(photo: RgbaPixels, start: Point, end: Point): Line {
  const { normal } = createLineThrough(start, end);
  // Each station's position along the side, -0.5..0.5.
  const positions = Array.from(
    { length: STATION_COUNT },
    (_, index) => (index + 0.5) / STATION_COUNT - 0.5,
  );
  const offsets = traceEdge(
    positions.map((position) =>
      measureEdgeStrengths(photo, interpolatePoints(start, end, position + 0.5), normal),
    ),
  );

  const slope =
    positions.reduce((sum, position, index) => sum + position * offsets[index], 0) /
    positions.reduce((sum, position) => sum + position ** 2, 0);
  const residuals = Float32Array.from(
    offsets,
    (offset, index) => offset - slope * positions[index],
  );
  const shift = residuals.sort()[Math.floor(ENCLOSED_SHARE * STATION_COUNT)];
  return createLineThrough(
    movePoint(start, normal, shift - slope / 2),
    movePoint(end, normal, shift + slope / 2),
  );
}
