import type { SkImage } from '@shopify/react-native-skia';
import type { Quad } from '../../model/geometry';
import type { YieldIfDue } from '../../model/timeSlice';
import { findDarkerPixels } from '../geometry/findDarkerPixels';
import { createScaling, invertHomography, mapQuad } from '../geometry/homography';
import { intersectLines, type Line } from '../geometry/line';
import { isConvexQuad } from '../pageTransform';
import { fitPixelCount } from '../../model/importLimits';
import { getImageSize } from '../skia/imageSize';
import { dilateImage, erodeImage } from '../skia/morphology';
import { readPixels, type RgbaPixels } from '../skia/pixels';
import { halveImage, resizeImage } from '../skia/resizeImage';
import type { SkiaScope } from '../skia/SkiaScope';
import { detectEdges } from './detectEdges';
import { findLines } from './findLines';
import { listQuadCandidates } from './listQuadCandidates';
import { refineSide } from './refineSide';
import { selectOutline } from './selectOutline';
import { traceLine, type TracedLine } from './traceLine';

/** The outline is searched at half this resolution, and refined at it. */
const REFINEMENT_PIXEL_COUNT = 280_000;

function removeStrokes(scope: SkiaScope, image: SkImage): SkImage {
  return erodeImage(scope, dilateImage(scope, image, 1), 1);
}

/** The result starts at the left end of the side that faces up the most. */
async function refineOutline(
  photo: RgbaPixels,
  outline: Quad,
  yieldIfDue: YieldIfDue,
): Promise<Quad> {
  const sides: Line[] = [];
  for (const [index, corner] of outline.entries()) {
    sides.push(refineSide(photo, corner, outline[(index + 1) % 4]));
    await yieldIfDue();
  }
  const normalYs = sides.map(({ normal }) => normal.y);
  const topIndex = normalYs.indexOf(Math.min(...normalYs));
  return outline.map((_, index) =>
    intersectLines(sides[(topIndex + index + 3) % 4], sides[(topIndex + index) % 4]),
  ) as Quad;
}

/**
 * The corners of the page in `photo`, or null when there is no convincing outline. A corner that
 * the photo cuts off lies slightly outside 0..1.
 */
export async function detectCorners(
  scope: SkiaScope,
  photo: SkImage,
  yieldIfDue: YieldIfDue,
): Promise<Quad | null> {
  const size = fitPixelCount(getImageSize(photo), REFINEMENT_PIXEL_COUNT);
  const reducedPhoto = resizeImage(scope, photo, size);
  const surfaces = removeStrokes(scope, reducedPhoto);
  const coarseSurfaces = halveImage(scope, surfaces);
  const strokeMask = findDarkerPixels(scope, halveImage(scope, reducedPhoto), coarseSurfaces);

  const edges = detectEdges(scope, coarseSurfaces);
  const lines: TracedLine[] = [];
  for (const line of await findLines(edges, yieldIfDue)) {
    lines.push(traceLine(edges, line));
    await yieldIfDue();
  }
  const candidates = await listQuadCandidates(lines, edges, yieldIfDue);
  const layers = { surfaces: readPixels(coarseSurfaces), strokeMask };
  const outline = await selectOutline(candidates, layers, yieldIfDue);
  if (!outline) return null;

  const coarseCorners = mapQuad(createScaling({ width: 2, height: 2 }), outline);
  const corners = await refineOutline(readPixels(surfaces), coarseCorners, yieldIfDue);
  return isConvexQuad(corners) ? mapQuad(invertHomography(createScaling(size)), corners) : null;
}
