import type { Point, Quad } from '../../model/geometry';
import {
  computeColorDistance,
  computeLuma,
  computeMedianColor,
  getPixelColor,
  isSameSurface,
  type Color,
} from '../color';
import { createSquareToQuad, mapPoint } from '../geometry/homography';
import { createLineThrough, interpolatePoints, movePoint } from '../geometry/line';
import { computeDistance } from '../geometry/polygon';
import { getPixelIndex, type GrayPixels, type RgbaPixels } from '../skia/pixels';

const INTERIOR_GRID_SIDE = 6;
const SAMPLES_PER_SIDE = 16;
/** In pixels from the outline: beyond the blur and the bend of the edge. */
const SAMPLE_DISTANCE = 4;
const PAPER_HUE_TOLERANCE = 0.15;
/** The luma of paper in a shadow over that of lit paper. */
const MIN_SHADOW_RATIO = 0.45;
/** The luma ratio across a side below which the inside is distinctly darker. */
const MAX_DARKER_RATIO = 0.95;

const MIN_TEXT_PIXELS_PER_RAY = 3;
/** The relative difference in each channel up to which two samples show the same paper. */
const SAME_COLOR_TOLERANCE = 0.06;
const MIN_CROSSING_SHARE = 0.65;
/** The difference in some channel, 0..255, between a printed band and the table. */
const MIN_BAND_STEP = 20;

/** A reduced photo, split into its strokes and the surfaces behind them. */
export interface PhotoLayers {
  surfaces: RgbaPixels;
  strokeMask: GrayPixels;
}

interface OutlineSample {
  point: Point;
  outward: Point;
}

function getColorAt(surfaces: RgbaPixels, { x, y }: Point): Color | null {
  const index = getPixelIndex(surfaces, x, y);
  return index < 0 ? null : getPixelColor(surfaces, index);
}

function sampleSides(corners: Quad): OutlineSample[][] {
  return corners.map((start, sideIndex) => {
    const end = corners[(sideIndex + 1) % 4];
    const outward = createLineThrough(start, end).normal;
    return Array.from({ length: SAMPLES_PER_SIDE }, (_, index) => ({
      point: interpolatePoints(start, end, (index + 0.5) / SAMPLES_PER_SIDE),
      outward,
    }));
  });
}

/** The median of the brighter half of the interior. */
function estimatePaperColor(surfaces: RgbaPixels, corners: Quad): Color {
  const squareToQuad = createSquareToQuad(corners);
  const colors = Array.from({ length: INTERIOR_GRID_SIDE ** 2 }, (_, index) => {
    const x = ((index % INTERIOR_GRID_SIDE) + 0.5) / INTERIOR_GRID_SIDE;
    const y = (Math.floor(index / INTERIOR_GRID_SIDE) + 0.5) / INTERIOR_GRID_SIDE;
    return getColorAt(surfaces, mapPoint(squareToQuad, { x, y })) ?? ([0, 0, 0] as Color);
  }).sort((first, second) => computeLuma(first) - computeLuma(second));
  return computeMedianColor(colors.slice(colors.length / 2));
}

/** 0..1: how much of the outline has paper inside that is no darker than what lies outside. */
export function measurePaperMargin({ surfaces }: PhotoLayers, corners: Quad): number {
  const paperColor = estimatePaperColor(surfaces, corners);
  let [sum, count] = [0, 0];
  for (const { point, outward } of sampleSides(corners).flat()) {
    const inside = getColorAt(surfaces, movePoint(point, outward, -SAMPLE_DISTANCE));
    if (!inside) continue;
    count++;
    const outside = getColorAt(surfaces, movePoint(point, outward, SAMPLE_DISTANCE));
    const isDarker = outside && computeLuma(inside) < MAX_DARKER_RATIO * computeLuma(outside);
    if (!isDarker && isSameSurface(inside, paperColor, PAPER_HUE_TOLERANCE)) {
      sum += Math.min(1, computeLuma(inside) / (computeLuma(paperColor) + 1));
    }
  }
  return sum / Math.max(1, count);
}

function findBrightestColor(
  surfaces: RgbaPixels,
  { point, outward }: OutlineSample,
  distances: number[],
): Color | undefined {
  return distances
    .map((distance) => getColorAt(surfaces, movePoint(point, outward, distance)))
    .filter((color) => color !== null)
    .sort((first, second) => computeLuma(second) - computeLuma(first))[0];
}

/** Whether some side has the same paper inside and outside, as a printed rule or bar has. */
export function crossesPaper({ surfaces }: PhotoLayers, corners: Quad): boolean {
  const isCrossing = (sample: OutlineSample): boolean => {
    const inside = findBrightestColor(surfaces, sample, [-SAMPLE_DISTANCE, -3 * SAMPLE_DISTANCE]);
    const outside = findBrightestColor(surfaces, sample, [SAMPLE_DISTANCE, 2 * SAMPLE_DISTANCE]);
    if (!inside || !outside) return false;
    return inside.every(
      (value, channel) => Math.abs(outside[channel] - value) <= SAME_COLOR_TOLERANCE * value,
    );
  };
  return sampleSides(corners).some(
    (samples) => samples.filter(isCrossing).length >= MIN_CROSSING_SHARE * samples.length,
  );
}

/**
 * Whether `larger` is `corners` with one side moved outward over a printed band, such as a
 * letterhead that runs off the sheet. Such a band differs from the table at each end that the photo
 * shows.
 */
export function addsPrintedBand({ surfaces }: PhotoLayers, corners: Quad, larger: Quad): boolean {
  const findNearest = (point: Point): Point =>
    corners.reduce((nearest, corner) =>
      computeDistance(corner, point) < computeDistance(nearest, point) ? corner : nearest,
    );
  const movedCorners = larger.filter(
    (corner) => computeDistance(corner, findNearest(corner)) > SAMPLE_DISTANCE,
  );
  if (movedCorners.length !== 2) return false;

  const bandEnds = movedCorners.map((corner) =>
    interpolatePoints(corner, findNearest(corner), 0.5),
  );
  const sampleShare = SAMPLE_DISTANCE / computeDistance(bandEnds[0], bandEnds[1]);
  const endSteps = bandEnds.flatMap((end, index) => {
    const inside = getColorAt(surfaces, interpolatePoints(end, bandEnds[1 - index], 0.2));
    const outside = getColorAt(surfaces, interpolatePoints(end, bandEnds[1 - index], -sampleShare));
    return inside && outside ? computeColorDistance(inside, outside) : [];
  });
  return endSteps.length > 0 && Math.min(...endSteps) >= MIN_BAND_STEP;
}

/** How many rays from the outline outward reach text without leaving paper. */
export function countTextRays({ surfaces, strokeMask }: PhotoLayers, corners: Quad): number {
  const paperColor = estimatePaperColor(surfaces, corners);
  const paperLuma = computeLuma(paperColor);
  // Around a picture, the real paper is brighter than the outline's interior.
  const isPaper = (color: Color): boolean =>
    computeLuma(color) > paperLuma ||
    (computeLuma(color) > MIN_SHADOW_RATIO * paperLuma &&
      isSameSurface(color, paperColor, PAPER_HUE_TOLERANCE));

  const reachesText = ({ point, outward }: OutlineSample): boolean => {
    let textPixelCount = 0;
    for (let distance = SAMPLE_DISTANCE; textPixelCount < MIN_TEXT_PIXELS_PER_RAY; distance++) {
      const { x, y } = movePoint(point, outward, distance);
      const index = getPixelIndex(surfaces, x, y);
      if (index < 0 || !isPaper(getPixelColor(surfaces, index))) return false;
      if (strokeMask.values[index] > 0) textPixelCount++;
    }
    return true;
  };
  return sampleSides(corners).flat().filter(reachesText).length;
}
