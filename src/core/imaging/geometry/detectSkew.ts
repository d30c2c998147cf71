import type { SkImage } from '@shopify/react-native-skia';
import type { Point } from '../../model/geometry';
import type { YieldIfDue } from '../../model/timeSlice';
import { LUMA_SKSL } from '../color';
import { listRuns, samplePixelIndices, thresholdRedChannel } from '../regions';
import { getImageSize } from '../skia/imageSize';
import { readPixels } from '../skia/pixels';
import { renderShader } from '../skia/renderImage';
import { halveImage } from '../skia/resizeImage';
import { createRuntimeShader, sampleLinear, sampleNearest } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';
import { createDirection } from './line';

const MAX_SKEW_DEGREES = 20;
/** A smaller skew is invisible, and not worth the blur of resampling. */
const MIN_SKEW_DEGREES = 0.3;
const COARSE_SEARCH = { stepDegrees: 0.5, pointCount: 2000 };
const FINE_SEARCH = { stepDegrees: 0.1, pointCount: 8000 };
const MIN_POINT_COUNT = 150;
/** How many times sharper than at the median angle the profile of real text lines is. */
const MIN_PEAK_RATIO = 2;
/** How many times sharper than before deskewing must make the profile. */
const MIN_GAIN = 1.1;
/** A pixel's luma over that of its surroundings, 0..255, below which it is part of a stroke. */
const MAX_STROKE_LEVEL = 232;

const LOCAL_CONTRAST_SKSL = `
  uniform shader page;
  uniform shader blurredPage;
  ${LUMA_SKSL}

  half4 main(float2 position) {
    // The offset keeps the noise of dark areas from counting as strokes.
    float luma = dot(page.eval(position).rgb, LUMA) + 0.1;
    return half4(min(1, luma / (dot(blurredPage.eval(position).rgb, LUMA) + 0.1)), 0, 0, 1);
  }`;

interface Candidate {
  degrees: number;
  sharpness: number;
}

/** How abruptly the count of `points` changes from row to row after a clockwise turn. */
function measureProfileSharpness(points: Point[], radius: number, degrees: number): number {
  const { x: cosine, y: sine } = createDirection(degrees);
  const rowCounts = new Int32Array(2 * radius + 1);
  for (const { x, y } of points) rowCounts[(x * sine + y * cosine + radius) | 0]++;
  let sharpness = 0;
  for (let row = 2; row <= 2 * radius; row++) {
    const difference = rowCounts[row] - rowCounts[row - 2];
    sharpness += difference * difference;
  }
  return sharpness;
}

function listAngles(centerDegrees: number, rangeDegrees: number, stepDegrees: number): number[] {
  const stepCount = Math.round(rangeDegrees / stepDegrees);
  return Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => centerDegrees + (index - stepCount) * stepDegrees,
  );
}

/** The sharpest angle comes first. */
async function rankAngles(
  points: Point[],
  radius: number,
  angles: number[],
  yieldIfDue: YieldIfDue,
): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const degrees of angles) {
    candidates.push({ degrees, sharpness: measureProfileSharpness(points, radius, degrees) });
    await yieldIfDue();
  }
  return candidates.sort((first, second) => second.sharpness - first.sharpness);
}

/**
 * The clockwise turn in degrees that aligns the text lines of `page` with the nearer axis, found by
 * projection profiles. It is 0 for a straight page and for one without distinct lines.
 */
export async function detectSkew(
  scope: SkiaScope,
  page: SkImage,
  yieldIfDue: YieldIfDue,
): Promise<number> {
  const size = getImageSize(page);
  const blurredPage = halveImage(scope, halveImage(scope, page));
  const children = [sampleNearest(scope, page), sampleLinear(scope, blurredPage, size)];
  const contrast = readPixels(
    renderShader(scope, size, createRuntimeShader(scope, LOCAL_CONTRAST_SKSL, children)),
  );
  await yieldIfDue();
  const strokeRuns = listRuns(thresholdRedChannel(contrast, MAX_STROKE_LEVEL));
  await yieldIfDue();
  const samplePoints = (maxCount: number): Point[] =>
    samplePixelIndices(strokeRuns, maxCount).map((index) => ({
      x: (index % size.width) - (size.width >> 1) + 0.5,
      y: Math.floor(index / size.width) - (size.height >> 1) + 0.5,
    }));
  const radius = Math.ceil(Math.hypot(size.width, size.height) / 2) + 1;

  const coarsePoints = samplePoints(COARSE_SEARCH.pointCount);
  if (coarsePoints.length < MIN_POINT_COUNT) return 0;
  const coarseAngles = [0, 90].flatMap((axis) =>
    listAngles(axis, MAX_SKEW_DEGREES, COARSE_SEARCH.stepDegrees),
  );
  const coarse = await rankAngles(coarsePoints, radius, coarseAngles, yieldIfDue);
  if (coarse[0].sharpness < MIN_PEAK_RATIO * coarse[coarse.length >> 1].sharpness) return 0;

  const finePoints = samplePoints(FINE_SEARCH.pointCount);
  const fineAngles = listAngles(
    coarse[0].degrees,
    COARSE_SEARCH.stepDegrees,
    FINE_SEARCH.stepDegrees,
  );
  const [best] = await rankAngles(finePoints, radius, fineAngles, yieldIfDue);
  const axisDegrees = best.degrees > 45 ? 90 : 0;
  const skewDegrees = Math.round(10 * (best.degrees - axisDegrees)) / 10;
  const gain = best.sharpness / measureProfileSharpness(finePoints, radius, axisDegrees);
  return Math.abs(skewDegrees) >= MIN_SKEW_DEGREES && gain >= MIN_GAIN ? skewDegrees : 0;
}
