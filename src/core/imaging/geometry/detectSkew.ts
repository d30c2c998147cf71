import type { YieldIfDue } from '../../model/timeSlice';
import { computeQuantile } from '../computeQuantile';
import { listRuns, samplePixelIndices } from '../regions';
import type { GrayPixels } from '../skia/pixels';
import { createDirection } from './line';

const MAX_SKEW_DEGREES = 20;
/** A smaller skew is invisible, and not worth the blur of resampling. */
const MIN_SKEW_DEGREES = 0.3;
/** A signature or an arrow has fewer points than a few lines of text. */
const POINT_COUNT_RANGE = { min: 600, max: 6000 };
/** The border is left out, since it can show the straight edges of the table or the scanner. */
const BORDER_SHARE = 0.04;
/** `rowHeight` is the profile's resolution in pixels. */
const COARSE_SEARCH = { rangeDegrees: MAX_SKEW_DEGREES, stepDegrees: 1, rowHeight: 2 };
const FINE_SEARCH = { rangeDegrees: 0.8, stepDegrees: 0.1, rowHeight: 1 };
/** In pixels: a profile is compared with its moving average over about one text line. */
const AVERAGING_LENGTH = 10;
/** How many times sharper than at the median angle the profile of real text lines is. */
const MIN_PEAK_RATIO = 2.5;
/** How many times sharper than before deskewing must make the profile. */
const MIN_GAIN = 1.1;

/** Points relative to the page's center, which all lie within `radius`. */
interface PointCloud {
  xs: number[];
  ys: number[];
  radius: number;
}

interface Candidate {
  degrees: number;
  sharpness: number;
}

function sampleStrokePoints(strokeMask: GrayPixels): PointCloud {
  const { width, height } = strokeMask;
  const [maxX, maxY] = [(0.5 - BORDER_SHARE) * width, (0.5 - BORDER_SHARE) * height];
  const cloud: PointCloud = { xs: [], ys: [], radius: Math.ceil(Math.hypot(maxX, maxY)) };
  for (const index of samplePixelIndices(listRuns(strokeMask), POINT_COUNT_RANGE.max)) {
    const x = (index % width) - (width >> 1) + 0.5;
    const y = Math.floor(index / width) - (height >> 1) + 0.5;
    if (Math.abs(x) >= maxX || Math.abs(y) >= maxY) continue;
    cloud.xs.push(x);
    cloud.ys.push(y);
  }
  return cloud;
}

/** How much the count of points varies from row to row after a clockwise turn by `degrees`. */
function measureProfileSharpness(
  { xs, ys, radius }: PointCloud,
  degrees: number,
  rowHeight: number,
): number {
  const { x: cosine, y: sine } = createDirection(degrees);
  const rowCounts = new Int32Array(Math.ceil((2 * radius) / rowHeight));
  const [xFactor, yFactor, centerRow] = [sine / rowHeight, cosine / rowHeight, radius / rowHeight];
  for (let index = xs.length - 1; index >= 0; index--) {
    rowCounts[(xs[index] * xFactor + ys[index] * yFactor + centerRow) | 0]++;
  }
  let [sharpness, average] = [0, 0];
  for (let row = rowCounts.length - 1; row >= 0; row--) {
    const deviation = rowCounts[row] - average;
    sharpness += deviation * deviation;
    average += (deviation * rowHeight) / AVERAGING_LENGTH;
  }
  return sharpness;
}

async function searchAngles(
  cloud: PointCloud,
  centerDegrees: number,
  { rangeDegrees, stepDegrees, rowHeight }: typeof COARSE_SEARCH,
  yieldIfDue: YieldIfDue,
): Promise<Candidate & { peakRatio: number }> {
  const candidates: Candidate[] = [];
  const stepCount = Math.round(rangeDegrees / stepDegrees);
  for (let step = -stepCount; step <= stepCount; step++) {
    await yieldIfDue();
    const degrees = centerDegrees + step * stepDegrees;
    candidates.push({ degrees, sharpness: measureProfileSharpness(cloud, degrees, rowHeight) });
  }
  const [best] = candidates.sort((first, second) => second.sharpness - first.sharpness);
  return { ...best, peakRatio: best.sharpness / candidates[stepCount].sharpness };
}

/** Splits lines that a turn by `degrees` makes horizontal into the upper, middle and lower third. */
function splitIntoThirds({ xs, ys, radius }: PointCloud, degrees: number): PointCloud[] {
  const { x: cosine, y: sine } = createDirection(degrees);
  const rows = xs.map((x, index) => x * sine + ys[index] * cosine);
  const [upperEnd, middleEnd] = [1 / 3, 2 / 3].map((share) => computeQuantile(rows, share));
  const thirds = Array.from({ length: 3 }, (): PointCloud => ({ xs: [], ys: [], radius }));
  rows.forEach((row, index) => {
    const third = thirds[Number(row >= upperEnd) + Number(row >= middleEnd)];
    third.xs.push(xs[index]);
    third.ys.push(ys[index]);
  });
  return thirds;
}

/** The lines of a curved page fan out, and `sharpestDegrees` can be that of the outermost one. */
async function findMedianAngle(
  cloud: PointCloud,
  axisDegrees: number,
  sharpestDegrees: number,
  yieldIfDue: YieldIfDue,
): Promise<number> {
  const angles: number[] = [];
  for (const third of splitIntoThirds(cloud, sharpestDegrees)) {
    const { degrees, peakRatio } = await searchAngles(
      third,
      axisDegrees,
      COARSE_SEARCH,
      yieldIfDue,
    );
    angles.push(peakRatio >= MIN_PEAK_RATIO ? degrees : sharpestDegrees);
  }
  return computeQuantile(angles, 0.5);
}

/**
 * The clockwise turn in degrees that aligns the text lines of `strokeMask` with the nearer axis,
 * found by projection profiles. It is 0 for a straight page and for one without distinct lines.
 */
export async function detectSkew(strokeMask: GrayPixels, yieldIfDue: YieldIfDue): Promise<number> {
  await yieldIfDue();
  const cloud = sampleStrokePoints(strokeMask);
  if (cloud.xs.length < POINT_COUNT_RANGE.min) return 0;

  const horizontal = await searchAngles(cloud, 0, COARSE_SEARCH, yieldIfDue);
  const vertical = await searchAngles(cloud, 90, COARSE_SEARCH, yieldIfDue);
  const [axisDegrees, coarse] =
    vertical.sharpness > horizontal.sharpness ? [90, vertical] : [0, horizontal];
  if (coarse.peakRatio < MIN_PEAK_RATIO) return 0;

  const medianDegrees = await findMedianAngle(cloud, axisDegrees, coarse.degrees, yieldIfDue);
  const fine = await searchAngles(cloud, medianDegrees, FINE_SEARCH, yieldIfDue);
  const skewDegrees = Math.round(10 * (fine.degrees - axisDegrees)) / 10;
  const gain = fine.sharpness / measureProfileSharpness(cloud, axisDegrees, FINE_SEARCH.rowHeight);
  return Math.abs(skewDegrees) >= MIN_SKEW_DEGREES && gain >= MIN_GAIN ? skewDegrees : 0;
}
