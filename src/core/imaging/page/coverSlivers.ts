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
export const STRIP_SIZE = { width: 186, height: 192 };
/** In strip pixels: how far outside the crop a row starts, where it shows the table. */
export const STRIP_OUTSET = 6;
/** As a share of the page's shorter side. A strip pixel is about 0.2 mm deep and 1.5 mm long. */
export const STRIP_PIXEL_DEPTH = 0.001;

/** As shares of the paper's luma: the least contrast of a sliver, and the slope of its blur. */
const MIN_CONTRAST = 0.12;
const MIN_BLUR_SLOPE = 0.03;
/** The paper starts where less than this share of the table's contrast remains. */
const MAX_REMAINING_CONTRAST_SHARE = 0.33;
/** The table varies by this much, 0..255, plus a multiple of its texture. */
const TABLE_TOLERANCE = { base: 12, textureFactor: 5 };
const PAPER_HUE_TOLERANCE = 0.2;
const MAX_SPECK_SHARE = 0.06;

// Depths are in strip pixels.
/** A table of the paper's color can precede the dark line of the paper's edge. */
const MAX_LEADING_DEPTH = STRIP_OUTSET + 7;
/** A sliver up to this deep can show anything, such as a finger or a patterned cloth. */
const MARGIN_DEPTH = STRIP_OUTSET + 16;
const PAPER_SAMPLE_DEPTHS = Array.from({ length: 24 }, (_, index) => MARGIN_DEPTH + 7 * index);
/** The shadow and the blur of the paper's edge. */
const EDGE_DEPTH = 6;
/** A sheet's outline changes by this much from row to row; a picture at its edge by more. */
const MAX_DEPTH_STEP = 2;
const MAX_STEP_PER_DEPTH = 0.3;
/** A stroke that touches the edge, or a joint in the table, spans at most this many rows. */
const MEDIAN_RADIUS = 3;
/** Text near the edge has no smooth outline for this many rows. */
const MIN_SLIVER_ROW_COUNT = 12;
/** The rows at a corner can lie in the adjacent edge's sliver, so they repeat their neighbor. */
const CORNER_ROW_COUNT = 4;

/** `end` is exclusive. */
interface RowRange {
  start: number;
  end: number;
}

function getStripColor(strip: RgbaPixels, row: number, depth: number): Color {
  return getPixelColor(strip, row * strip.width + Math.min(depth, strip.width - 1));
}

function listNeighbors<Value>(values: Value[], row: number, radius: number): Value[] {
  return values.slice(Math.max(0, row - radius), row + radius + 1);
}

/** The brightest of a few colors beyond the margin of `row`. */
function findPaperColor(strip: RgbaPixels, row: number): Color {
  return PAPER_SAMPLE_DEPTHS.map((depth) => getStripColor(strip, row, depth)).reduce(
    (brightest, color) => (computeLuma(color) > computeLuma(brightest) ? color : brightest),
  );
}

/**
 * The depth at which the first step from the table toward `paperColor` ends, or 0 without one.
 * Whatever follows that step is on the paper, however close to its edge.
 */
function findPaperEdge({ width, rgba }: RgbaPixels, row: number, paperColor: Color): number {
  const [red, green, blue] = paperColor;
  const luma = computeLuma(paperColor) + 1;
  const measureContrast = (depth: number): number => {
    const offset = 4 * (row * width + depth);
    // Beyond the photo's border, the strip is transparent.
    if (rgba[offset + 3] < 255) return 2 * MIN_CONTRAST;
    return Math.max(red - rgba[offset], green - rgba[offset + 1], blue - rgba[offset + 2]) / luma;
  };

  let peakContrast = 0;
  for (let depth = 0; depth < width - 1; depth++) {
    const contrast = measureContrast(depth);
    peakContrast = Math.max(peakContrast, contrast);
    if (peakContrast < MIN_CONTRAST) {
      if (depth >= MAX_LEADING_DEPTH) return 0;
    } else if (contrast < MAX_REMAINING_CONTRAST_SHARE * peakContrast) {
      const isInBlur = contrast - measureContrast(depth + 1) >= MIN_BLUR_SLOPE;
      if (!isInBlur) return depth;
    }
  }
  return 0;
}

/** The median difference between adjacent pixels of the table. */
function measureTableTexture(strip: RgbaPixels): number {
  const differences = Array.from({ length: strip.height - 1 }, (_, row) =>
    computeColorDistance(getStripColor(strip, row, 0), getStripColor(strip, row + 1, 0)),
  );
  return computeQuantile(differences, 0.5);
}

/** Whether `row` shows only the table up to `depth`, and neither print nor paper in a shadow. */
function showsOnlyTable(strip: RgbaPixels, row: number, depth: number, tolerance: number): boolean {
  const colors = Array.from(
    { length: depth - EDGE_DEPTH },
    (_, column) => row * strip.width + column,
  )
    .filter((index) => strip.rgba[4 * index + 3] === 255)
    .map((index) => getPixelColor(strip, index));
  if (colors.length === 0) return true;
  const tableColor = computeMedianColor(colors.slice(0, STRIP_OUTSET));
  const paperColor = getStripColor(strip, row, depth);
  const maxDistance = Math.max(tolerance, computeColorDistance(tableColor, paperColor) / 2);
  const maxLuma = computeLuma(tableColor) + tolerance;
  const specks = colors.filter(
    (color) =>
      computeColorDistance(color, tableColor) > maxDistance ||
      (computeLuma(color) > maxLuma && isSameSurface(color, paperColor, PAPER_HUE_TOLERANCE)),
  );
  return specks.length <= MAX_SPECK_SHARE * colors.length;
}

function measureSliverDepth(strip: RgbaPixels, row: number, tolerance: number): number {
  // Paper can darken toward its edge, so each search is repeated with a color nearer to it.
  for (const color of [findPaperColor(strip, row), getStripColor(strip, row, MARGIN_DEPTH)]) {
    const roughDepth = findPaperEdge(strip, row, color);
    if (roughDepth === 0) continue;
    const depth = findPaperEdge(strip, row, getStripColor(strip, row, roughDepth));
    if (depth <= MARGIN_DEPTH || showsOnlyTable(strip, row, depth, tolerance)) return depth;
  }
  return 0;
}

function measureSliverDepths(strip: RgbaPixels): number[] {
  const tolerance =
    TABLE_TOLERANCE.base + TABLE_TOLERANCE.textureFactor * measureTableTexture(strip);
  const depths = Array.from({ length: strip.height }, (_, row) =>
    measureSliverDepth(strip, row, tolerance),
  );
  return depths
    .map((_, row) => computeQuantile(listNeighbors(depths, row, MEDIAN_RADIUS), 0.5))
    .fill(0, 0, CORNER_ROW_COUNT)
    .fill(0, -CORNER_ROW_COUNT);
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
  // A slanted edge reaches deeper between two rows than at their centers.
  const coverDepths = depths.map((depth, row) =>
    Math.min(depth + MAX_DEPTH_STEP, Math.max(...listNeighbors(depths, row, 1))),
  );
  const edgeColors = coverDepths.map((depth, row) => getStripColor(strip, row, depth + 1));
  const rgba = new Uint8Array(strip.rgba.length);
  for (const { start, end } of listSmoothRuns(depths)) {
    const firstRow = start <= CORNER_ROW_COUNT ? 0 : start;
    const endRow = height - end <= CORNER_ROW_COUNT ? height : end;
    const isLong = end - start >= MIN_SLIVER_ROW_COUNT || firstRow === 0 || endRow === height;
    // A sliver tapers off, unlike a printed bar or tab.
    if (!isLong || Math.min(...depths.slice(start, end)) > MARGIN_DEPTH) continue;
    const runColors = edgeColors.slice(start, end);
    for (let row = firstRow; row < endRow; row++) {
      const sliverRow = clampNumber(row, start, end - 1);
      const pixel = [
        ...computeMedianColor(listNeighbors(runColors, sliverRow - start, MEDIAN_RADIUS)),
        255,
      ];
      for (let depth = 0; depth < coverDepths[sliverRow]; depth++) {
        rgba.set(pixel, 4 * (row * width + depth));
      }
    }
  }
  return { width, height, rgba };
}
