import type { Point, Quad, Rotation, Size } from '../model/geometry';
import type { PageGeometry } from '../model/page';
import { computeCropSize } from './geometry/computeCropSize';
import {
  chainHomographies,
  createRotation,
  createScaling,
  createSquareToQuad,
  createTranslation,
  invertHomography,
  mapPoint,
  type Homography,
} from './geometry/homography';
import { computeTurn } from './geometry/polygon';
import { fitPixelCount } from '../model/importLimits';

/** Just above a source image's limit, so that an uncropped page is never resampled. */
const MAX_PAGE_PIXEL_COUNT = 16_100_000;
/** The long side over the short side. US Legal has 1.65. */
const MAX_SHEET_ELONGATION = 1.7;

const UNIT_SQUARE_ROTATIONS: Record<Rotation, Homography> = {
  0: [1, 0, 0, 0, 1, 0, 0, 0, 1],
  90: [0, -1, 1, 1, 0, 0, 0, 0, 1],
  180: [-1, 0, 1, 0, -1, 1, 0, 0, 1],
  270: [0, 1, 0, -1, 0, 1, 0, 0, 1],
};

export interface PageTransform {
  mapSourceToPage(point: Point): Point;
  mapPageToSource(point: Point): Point;
}

/**
 * A size that contains `size` turned by `skewDegrees`. A sheet keeps its proportions, which select
 * its paper size. A receipt would gain wide margins that way, and gets its bounding box.
 */
function computeDeskewedSize({ width, height }: Size, skewDegrees: number): Size {
  const [cosine, sine] = createRotation(skewDegrees).map(Math.abs);
  const elongation = Math.max(width / height, height / width);
  if (elongation > MAX_SHEET_ELONGATION) {
    return { width: width * cosine + height * sine, height: height * cosine + width * sine };
  }
  const scale = cosine + sine * elongation;
  return { width: width * scale, height: height * scale };
}

function createDeskewing(cropSize: Size, skewDegrees: number): Homography {
  return chainHomographies(
    createTranslation(-0.5, -0.5),
    createScaling(cropSize),
    createRotation(skewDegrees),
    invertHomography(createScaling(computeDeskewedSize(cropSize, skewDegrees))),
    createTranslation(0.5, 0.5),
  );
}

/** The page image's size in pixels, at the resolution of the source. */
export function computePageSize(sourceSize: Size, geometry: PageGeometry): Size {
  const { corners, skewDegrees, rotation } = geometry;
  const cropSize = corners ? computeCropSize(sourceSize, corners) : sourceSize;
  const size = fitPixelCount(computeDeskewedSize(cropSize, skewDegrees), MAX_PAGE_PIXEL_COUNT);
  return rotation % 180 === 0 ? size : { width: size.height, height: size.width };
}

/** Maps normalized source coordinates to normalized page coordinates. */
export function createSourceToPage(sourceSize: Size, geometry: PageGeometry): Homography {
  const { corners, skewDegrees, rotation } = geometry;
  const steps = corners ? [invertHomography(createSquareToQuad(corners))] : [];
  if (skewDegrees !== 0) {
    const cropSize = corners ? computeCropSize(sourceSize, corners) : sourceSize;
    steps.push(createDeskewing(cropSize, skewDegrees));
  }
  return chainHomographies(...steps, UNIT_SQUARE_ROTATIONS[rotation]);
}

/** A source point that the crop removes maps to a page point outside 0..1. */
export function createPageTransform(sourceSize: Size, geometry: PageGeometry): PageTransform {
  const sourceToPage = createSourceToPage(sourceSize, geometry);
  const pageToSource = invertHomography(sourceToPage);
  return {
    mapSourceToPage: (point) => mapPoint(sourceToPage, point),
    mapPageToSource: (point) => mapPoint(pageToSource, point),
  };
}

/** Whether `quad` can be a crop. A counterclockwise one cannot: it would mirror the page. */
export function isConvexQuad(quad: Quad): boolean {
  return quad.every(
    (corner, index) => computeTurn(corner, quad[(index + 1) % 4], quad[(index + 2) % 4]) > 0,
  );
}
