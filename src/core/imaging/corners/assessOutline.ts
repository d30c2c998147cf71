import type { Point, Quad } from '../../model/geometry';
import { computeLuma, getPixelColor, type Color } from '../color';
import { createLineThrough, interpolatePoints, movePoint } from '../geometry/line';
import { getPixelIndex, type RgbaPixels } from '../skia/pixels';

const SAMPLES_PER_SIDE = 16;
/** In pixels outward from the outline: beyond the blur, the bend and the shadow of the edge. */
const NEAR_DISTANCES = { inside: [-4], outside: [4, 8] };
/** The same, but far enough to pass a line of text or a printed bar. */
const FAR_DISTANCES = { inside: [-4, -12], outside: [4, 8, 16, 24, 36] };
const MIN_LIGHTER_RATIO = 1.03;
/** The relative difference in each channel up to which two samples show the same paper. */
const SAME_COLOR_TOLERANCE = 0.04;

function findBrightestColor(
  surfaces: RgbaPixels,
  point: Point,
  direction: Point,
  distances: number[],
): Color | null {
  let brightest: Color | null = null;
  for (const distance of distances) {
    const { x, y } = movePoint(point, direction, distance);
    const index = getPixelIndex(surfaces, x, y);
    if (index < 0) continue;
    const color = getPixelColor(surfaces, index);
    if (!brightest || computeLuma(color) > computeLuma(brightest)) brightest = color;
  }
  return brightest;
}

/** For each side, the share of it where the brightest colors at `distances` satisfy `predicate`. */
function compareAcrossSides(
  surfaces: RgbaPixels,
  corners: Quad,
  distances: typeof NEAR_DISTANCES,
  predicate: (inside: Color, outside: Color) => boolean,
): number[] {
  return corners.map((start, sideIndex) => {
    const end = corners[(sideIndex + 1) % 4];
    const { normal } = createLineThrough(start, end);
    let matchCount = 0;
    for (let index = 0; index < SAMPLES_PER_SIDE; index++) {
      const point = interpolatePoints(start, end, (index + 0.5) / SAMPLES_PER_SIDE);
      const inside = findBrightestColor(surfaces, point, normal, distances.inside);
      const outside = findBrightestColor(surfaces, point, normal, distances.outside);
      if (inside && outside && predicate(inside, outside)) matchCount++;
    }
    return matchCount / SAMPLES_PER_SIDE;
  });
}

function isLighter(color: Color, reference: Color): boolean {
  return computeLuma(color) > MIN_LIGHTER_RATIO * computeLuma(reference);
}

function isSameColor(first: Color, second: Color): boolean {
  return first.every(
    (value, channel) => Math.abs(second[channel] - value) <= SAME_COLOR_TOLERANCE * value,
  );
}

/** The share of the outline that is lighter inside than outside, unlike a picture's. */
export function measureLighterShare(surfaces: RgbaPixels, corners: Quad): number {
  const shares = compareAcrossSides(surfaces, corners, NEAR_DISTANCES, isLighter);
  return shares.reduce((sum, share) => sum + share) / shares.length;
}

/** The largest share of one side beyond which the paper continues, as beyond a printed bar. */
export function measureContinuedShare(surfaces: RgbaPixels, corners: Quad): number {
  return Math.max(...compareAcrossSides(surfaces, corners, FAR_DISTANCES, isSameColor));
}
