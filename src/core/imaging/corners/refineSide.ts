import type { Point } from '../../model/geometry';
import { computeQuantile } from '../computeQuantile';
import { createLineThrough, interpolatePoints, movePoint, type Line } from '../geometry/line';
import { getPixelIndex, type RgbaPixels } from '../skia/pixels';

/** The traced edge moves sideways by at most one pixel from one station to the next. */
const STATION_COUNT = 96;
/** In pixels outward from the coarse side. A curled edge bulges well beyond it. */
const MIN_OFFSET = -10;
const MAX_OFFSET = 24;
/** The color step, summed over the channels, that has half the maximum strength. */
const HALF_STRENGTH_STEP = 30;
/** The costs, in edge strength, of one pixel of sideways movement and of distance from the line. */
const BEND_COST = 0.18;
const DISTANCE_COST = 0.008;

/** In pixels from the coarse side: where the paper's and the table's color are compared. */
const SURFACE_DISTANCE = 5;
const CHANNEL_SELECTORS = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

const OFFSETS = Array.from(
  { length: MAX_OFFSET - MIN_OFFSET + 1 },
  (_, index) => MIN_OFFSET + index,
);

/** The color at `inner` less that at `outer`, times `weights`. It is 0 outside the photo. */
function measureStep(photo: RgbaPixels, inner: Point, outer: Point, weights: number[]): number {
  const { rgba } = photo;
  const from = 4 * getPixelIndex(photo, inner.x, inner.y);
  const to = 4 * getPixelIndex(photo, outer.x, outer.y);
  if (from < 0 || to < 0) return 0;
  return (
    weights[0] * (rgba[from] - rgba[to]) +
    weights[1] * (rgba[from + 1] - rgba[to + 1]) +
    weights[2] * (rgba[from + 2] - rgba[to + 2])
  );
}

/** 0..1 for each station and each of OFFSETS. Only a step from paper to table color counts. */
function measureEdgeStrengths(photo: RgbaPixels, stations: Point[], normal: Point): number[][] {
  const measureAcross = (point: Point, distance: number, weights: number[]): number =>
    measureStep(
      photo,
      movePoint(point, normal, -distance),
      movePoint(point, normal, distance),
      weights,
    );
  const channelSigns = CHANNEL_SELECTORS.map((selector) =>
    Math.sign(
      computeQuantile(
        stations.map((station) => measureAcross(station, SURFACE_DISTANCE, selector)),
        0.5,
      ),
    ),
  );
  return stations.map((station) =>
    OFFSETS.map((offset) => {
      const step = Math.max(0, measureAcross(movePoint(station, normal, offset), 1, channelSigns));
      return step / (step + HALF_STRENGTH_STEP);
    }),
  );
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
 * a line that leaves all of a bent edge inside.
 */
export function refineSide(photo: RgbaPixels, start: Point, end: Point): Line {
  const { normal } = createLineThrough(start, end);
  // Each station's position along the side, -0.5..0.5.
  const positions = Array.from(
    { length: STATION_COUNT },
    (_, index) => (index + 0.5) / STATION_COUNT - 0.5,
  );
  const stations = positions.map((position) => interpolatePoints(start, end, position + 0.5));
  const offsets = traceEdge(measureEdgeStrengths(photo, stations, normal));

  // The median slope between stations half a side apart ignores a finger or a folded corner.
  const halfCount = STATION_COUNT / 2;
  const slopes = offsets.slice(halfCount).map((offset, index) => 2 * (offset - offsets[index]));
  const slope = computeQuantile(slopes, 0.5);
  const residuals = offsets.map((offset, index) => offset - slope * positions[index]);
  const shift = Math.max(...residuals);
  return createLineThrough(
    movePoint(start, normal, shift - slope / 2),
    movePoint(end, normal, shift + slope / 2),
  );
}
