import { clampNumber } from '../../model/geometry';
import {
  computeLuma,
  computeMedianColor,
  getPixelColor,
  isSameSurface,
  type Color,
} from '../color';
import type { RgbaPixels } from '../skia/pixels';

/** A strip samples the page along one edge. Each of its rows runs from that edge inward. */
export const STRIP_SIZE = { width: 80, height: 192 };
/** As a share of the page's shorter side. A strip pixel is about 0.2 mm deep and 1.5 mm long. */
export const STRIP_DEPTH = 0.08;

/** A pixel with a channel below this share of the paper's is not paper. */
const MIN_PAPER_RATIO = 0.88;
const PAPER_HUE_TOLERANCE = 0.2;
const MIN_SHADOW_RATIO = 0.42;

// Depths are in strip pixels.
/** A table of the paper's color can precede the dark line of the paper's edge. */
const MAX_LEADING_DEPTH = 7;
/** The clear paper that follows a sliver, and is covered with it. */
const CLEARANCE = 4;
/** Nothing is printed this close to a sheet's edge, except a fill that runs off it. */
const MARGIN_DEPTH = 16;
const MAX_DEPTH_STEP = 4;
/** Text near the edge has no smooth outline for this many rows. */
const MIN_SLIVER_ROW_COUNT = 12;
const CORNER_ROW_COUNT = 4;

/** `end` is exclusive. */
interface RowRange {
  start: number;
  end: number;
}

function isPaperColor(color: Color, paperColor: Color): boolean {
  return (
    computeLuma(color) >= MIN_SHADOW_RATIO * computeLuma(paperColor) &&
    isSameSurface(color, paperColor, PAPER_HUE_TOLERANCE)
  );
}

/** The brightest of a few colors in the inner half of `row`. */
function findInnerColor(strip: RgbaPixels, row: number): Color {
  return [0.5, 0.65, 0.8, 0.9, 0.99]
    .map((share) => getPixelColor(strip, Math.floor((row + share) * strip.width)))
    .reduce((brightest, color) =>
      computeLuma(color) > computeLuma(brightest) ? color : brightest,
    );
}

/** The count of pixels in `row` before the clear paper starts, or 0 if it never does. */
function measureDepth({ width, rgba }: RgbaPixels, row: number, paperColor: Color): number {
  const [minRed, minGreen, minBlue] = paperColor.map((value) => value * MIN_PAPER_RATIO);
  let depth = 0;
  for (let column = 0; column < width; column++) {
    const offset = 4 * (row * width + column);
    if (rgba[offset] < minRed || rgba[offset + 1] < minGreen || rgba[offset + 2] < minBlue) {
      depth = column + 1;
    } else if (column >= MAX_LEADING_DEPTH && column - depth >= CLEARANCE) {
      return depth;
    }
  }
  return 0;
}

function measureSliverDepths(strip: RgbaPixels): number[] {
  const innerColors = Array.from({ length: strip.height }, (_, row) => findInnerColor(strip, row));
  const paperColor = computeMedianColor(innerColors);
  return innerColors.map((innerColor, row) => {
    if (!isPaperColor(innerColor, paperColor)) return 0;
    const depth = measureDepth(strip, row, innerColor);
    const showsPaper = [0.15, 0.35, 0.55, 0.75].some((share) =>
      isPaperColor(getPixelColor(strip, row * strip.width + Math.floor(share * depth)), innerColor),
    );
    // Beyond the margin, anything that looks like paper, even in a shadow, can hold text.
    return depth > MARGIN_DEPTH && showsPaper ? 0 : depth;
  });
}

/** Splits the rows into runs of positive depth, which changes smoothly within the margin. */
function listSmoothRuns(depths: number[]): RowRange[] {
  const runs: RowRange[] = [];
  depths.forEach((depth, row) => {
    if (depth === 0) return;
    const lastRun = runs[runs.length - 1];
    const isDeep = Math.max(depth, depths[row - 1]) > MARGIN_DEPTH;
    const isSmooth = isDeep || Math.abs(depth - depths[row - 1]) <= MAX_DEPTH_STEP;
    if (lastRun?.end === row && isSmooth) lastRun.end++;
    else runs.push({ start: row, end: row + 1 });
  });
  return runs;
}

/** The paper's color over the slivers of `strip`, and transparent pixels elsewhere. */
export function coverSlivers(strip: RgbaPixels): RgbaPixels {
  const { width, height } = strip;
  const depths = measureSliverDepths(strip);
  const stripPixels = new Uint32Array(new Uint8Array(strip.rgba).buffer);
  const coverPixels = new Uint32Array(stripPixels.length);
  for (const { start, end } of listSmoothRuns(depths)) {
    // The rows at a corner lie wholly in the sliver of the adjacent edge, and have no depth.
    const firstRow = start <= CORNER_ROW_COUNT ? 0 : start;
    const endRow = height - end <= CORNER_ROW_COUNT ? height : end;
    const isLong = end - start >= MIN_SLIVER_ROW_COUNT || firstRow === 0 || endRow === height;
    // A sliver tapers off, unlike a printed bar or tab.
    if (!isLong || Math.min(...depths.slice(start, end)) > MARGIN_DEPTH) continue;
    for (let row = firstRow; row < endRow; row++) {
      const sliverRow = clampNumber(row, start, end - 1);
      const coverDepth = depths[sliverRow] + CLEARANCE;
      coverPixels.fill(
        stripPixels[sliverRow * width + coverDepth],
        row * width,
        row * width + coverDepth,
      );
    }
  }
  return { width, height, rgba: new Uint8Array(coverPixels.buffer) };
}
