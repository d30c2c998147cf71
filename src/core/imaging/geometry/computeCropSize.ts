import type { Quad, Size } from '../../model/geometry';
import {
  chainHomographies,
  createScaling,
  createSquareToQuad,
  createTranslation,
  mapQuad,
} from './homography';
import { computeSideLengths } from './polygon';

/** In image diagonals. A phone's main camera has the equivalent of about 28 mm. */
const TYPICAL_FOCAL_LENGTH = 0.65;
/** The standard deviation of the natural logarithm of the focal length. */
const FOCAL_LENGTH_DEVIATION = 0.3;
/** The standard deviation of a corner's cosine that inexact corners and bent paper cause. */
const COSINE_DEVIATION = 0.01;
const LOG_FOCAL_RATIOS = Array.from({ length: 101 }, (_, index) => (index - 35) / 50);

/**
 * The width over the height of the rectangle that a pinhole camera projects to `corners`, which are
 * in pixels from the image center. The true focal length makes the rectangle's axes perpendicular.
 * A tilt about one axis leaves it undetermined, so the typical focal length acts as a prior.
 */
function estimateAspectRatio(corners: Quad, diagonal: number): number {
  const [widthX, heightX, , widthY, heightY, , widthDepth, heightDepth] =
    createSquareToQuad(corners);
  let best = { cost: Infinity, aspectRatio: 1 };
  for (const logFocalRatio of LOG_FOCAL_RATIOS) {
    const focalLength = TYPICAL_FOCAL_LENGTH * diagonal * Math.exp(logFocalRatio);
    const [widthZ, heightZ] = [widthDepth * focalLength, heightDepth * focalLength];
    const width = Math.hypot(widthX, widthY, widthZ);
    const height = Math.hypot(heightX, heightY, heightZ);
    const cosine = (widthX * heightX + widthY * heightY + widthZ * heightZ) / (width * height);
    // The logarithm lets the prior win when no plausible focal length explains the corners.
    const cost =
      Math.log1p((cosine / COSINE_DEVIATION) ** 2) + (logFocalRatio / FOCAL_LENGTH_DEVIATION) ** 2;
    if (cost < best.cost) best = { cost, aspectRatio: width / height };
  }
  return best.aspectRatio;
}

/** The unrounded size of the rectified `corners`, in true proportions, with no side reduced. */
export function computeCropSize(sourceSize: Size, corners: Quad): Size {
  const centering = chainHomographies(createTranslation(-0.5, -0.5), createScaling(sourceSize));
  const pixelCorners = mapQuad(centering, corners);
  const [top, right, bottom, left] = computeSideLengths(pixelCorners);
  const diagonal = Math.hypot(sourceSize.width, sourceSize.height);
  const aspectRatio = estimateAspectRatio(pixelCorners, diagonal);
  const width = Math.max(top, bottom, left * aspectRatio, right * aspectRatio);
  return { width, height: width / aspectRatio };
}
