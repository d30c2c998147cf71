import { clampNumber } from '../../model/geometry';
import {
  computeColorDistance,
  computeLuma,
  computeMedianColor,
  getPixelColor,
  isSameSurface,
  type Color,
} from '../color';
import { computeQuantile } from '../computeQuantile';
import type { RgbaPixels } from '../skia/pixels';

/** A strip samples the photo across one edge of the crop. Each of its rows runs inward. */
export const STRIP_SIZE = { width: 126, height: 192 };
/** In strip pixels: how far outside the crop a row starts, where it shows the table. */
export const STRIP_OUTSET = 6;
/** As a share of the page's shorter side. A strip pixel is about 0.2 mm deep and 1.5 mm long. */
export const STRIP_PIXEL_DEPTH = 0.001;

/** A pixel with a channel below this share of the paper's is not paper. */
const MIN_PAPER_RATIO = 0.88;
const PAPER_HUE_TOLERANCE = 0.2;
const MIN_SHADOW_RATIO = 0.3;

// Depths are in strip pixels.
/** A table of the paper's color can precede the dark line of the paper's edge. */
const MAX_LEADING_DEPTH = STRIP_OUTSET + 7;
/** The clear paper that follows a sliver, and is covered with it. */
const CLEARANCE = 4;
/** Nothing is printed this close to a sheet's edge, except a fill that runs off it. */
const MARGIN_DEPTH = STRIP_OUTSET + 16;
/** The shadow and the blur of the paper's edge. */
const EDGE_DEPTH = 6;
/** Specks in the table's texture. */
const MAX_SPECK_SHARE = 0.06;
/** A sheet's outline changes by this much from row to row; a picture at its edge by more. */
const MAX_DEPTH_STEP = 2;
const MAX_STEP_PER_DEPTH = 0.3;
/** Text near the edge has no smooth outline for this many rows. */
const MIN_SLIVER_ROW_COUNT = 12;
/** The rows at a corner can lie in the adjacent edge's sliver, so they repeat their neighbor. */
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

function getRowColor(strip: RgbaPixels, row: number, depthShare: number): Color {
  return getPixelColor(strip, Math.floor((row + depthShare) * strip.width));
}

/** The brightest of a few colors in the inner half of `row`. */
function findInnerColor(strip: RgbaPixels, row: number): Color {
  return [0.5, 0.65, 0.8, 0.9, 0.99]
    .map((share) => getRowColor(strip, row, share))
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

/** Whether `row` has the table's color up to `depth`, unlike print and shadowed text. */
function showsOnlyTable(strip: RgbaPixels, row: number, depth: number, paperColor: Color): boolean {
  // Beyond the photo's border, the strip is transparent.
  const colors = Array.from(
    { length: depth - EDGE_DEPTH },
    (_, column) => row * strip.width + column,
  )
    .filter((index) => strip.rgba[4 * index + 3] === 255)
    .map((index) => getPixelColor(strip, index));
  if (colors.length === 0) return true;
  const tolerance = computeColorDistance(colors[0], paperColor) / 2;
  const specks = colors.filter((color) => computeColorDistance(color, colors[0]) > tolerance);
  return specks.length <= MAX_SPECK_SHARE * colors.length;
}

/** Curled paper darkens toward its edge, so colors nearer to it are tried after `innerColor`. */
function measureSliverDepth(
  strip: RgbaPixels,
  row: number,
  innerColor: Color,
  paperColor: Color,
): number {
  const nearerColors = [0.4, 0.2].map((share) => getRowColor(strip, row, share));
  for (const color of [innerColor, ...nearerColors]) {
    if (!isPaperColor(color, paperColor)) continue;
    const depth = measureDepth(strip, row, color);
    if (depth <= MARGIN_DEPTH || showsOnlyTable(strip, row, depth, color)) return depth;
  }
  return 0;
}

function measureSliverDepths(strip: RgbaPixels): number[] {
  const innerColors = Array.from({ length: strip.height }, (_, row) => findInnerColor(strip, row));
  const paperColor = computeMedianColor(innerColors);
  const depths = innerColors.map((color, row) => measureSliverDepth(strip, row, color, paperColor));
  // The median bridges the rows in which a speck or a joint interrupts the table.
  const bridgedDepths = depths.map((depth, row) =>
    Math.max(depth, computeQuantile(depths.slice(Math.max(0, row - 3), row + 4), 0.5)),
  );
  return bridgedDepths.fill(0, 0, CORNER_ROW_COUNT).fill(0, -CORNER_ROW_COUNT);
}

/** Splits the rows into runs of positive depth, which changes smoothly. */
function listSmoothRuns(depths: number[]): RowRange[] {
  const runs: RowRange[] = [];
  depths.forEach((depth, row) => {
    if (depth === 0) return;
    const lastRun = runs[runs.length - 1];
    const maxStep = MAX_DEPTH_STEP + MAX_STEP_PER_DEPTH * Math.min(depth, depths[row - 1]);
    const isSmooth = Math.abs(depth - depths[row - 1]) <= maxStep;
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
