import type { SkImage } from '@shopify/react-native-skia';
import type { Quad } from '../../model/geometry';
import type { YieldIfDue } from '../../model/timeSlice';
import { LUMA_SKSL } from '../color';
import { createScaling, invertHomography, mapQuad } from '../geometry/homography';
import { intersectLines, type Line } from '../geometry/line';
import { computeDistance } from '../geometry/polygon';
import { isConvexQuad } from '../pageTransform';
import { fitPixelCount, getImageSize } from '../skia/imageSize';
import { dilateImage, erodeImage } from '../skia/morphology';
import { readPixels, type RgbaPixels } from '../skia/pixels';
import { applyShader } from '../skia/renderImage';
import { halveImage, resizeImage } from '../skia/resizeImage';
import type { SkiaScope } from '../skia/SkiaScope';
import { hasTextOutside, measurePaperMargin, type PhotoLayers } from './assessOutline';
import { detectEdges } from './detectEdges';
import { findLines } from './findLines';
import { listQuadCandidates, type QuadCandidate } from './listQuadCandidates';
import { refineSide } from './refineSide';
import { traceLine, type TracedLine } from './traceLine';

/** The outline is searched at half this resolution, and refined at it. */
const REFINEMENT_PIXEL_COUNT = 280_000;
const ASSESSED_CANDIDATE_COUNT = 40;
const MIN_PAPER_MARGIN = 0.3;
/** An outline's score over its perimeter. */
const MIN_CONFIDENCE = 0.25;

const STROKE_CONTRAST_SKSL = `
  uniform shader photo;
  uniform shader surfaces;
  ${LUMA_SKSL}

  half4 main(float2 position) {
    float surfaceLuma = dot(surfaces.eval(position).rgb, LUMA);
    float depth = surfaceLuma - dot(photo.eval(position).rgb, LUMA);
    return half4(saturate(depth / (surfaceLuma + 0.1)), 0, 0, 1);
  }`;

async function selectOutline(
  candidates: QuadCandidate[],
  layers: PhotoLayers,
  yieldIfDue: YieldIfDue,
): Promise<Quad | null> {
  let best: (QuadCandidate & { rank: number; paperMargin: number }) | null = null;
  for (const candidate of candidates.slice(0, ASSESSED_CANDIDATE_COUNT)) {
    const paperMargin = measurePaperMargin(layers, candidate.corners);
    const rank = candidate.score * (0.2 + paperMargin);
    if (!best || rank > best.rank) best = { ...candidate, rank, paperMargin };
    await yieldIfDue();
  }
  if (!best) return null;
  const { corners, score, paperMargin } = best;
  const perimeter = corners.reduce(
    (sum, corner, index) => sum + computeDistance(corner, corners[(index + 1) % 4]),
    0,
  );
  const isConvincing =
    !hasTextOutside(layers, corners) &&
    score >= MIN_CONFIDENCE * perimeter &&
    paperMargin >= MIN_PAPER_MARGIN;
  return isConvincing ? corners : null;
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
  const surfaces = erodeImage(scope, dilateImage(scope, reducedPhoto, 1), 1);
  const coarseSurfaces = halveImage(scope, surfaces);
  const strokeInputs = [halveImage(scope, reducedPhoto), coarseSurfaces];
  const strokes = applyShader(
    scope,
    getImageSize(coarseSurfaces),
    STROKE_CONTRAST_SKSL,
    strokeInputs,
  );

  const edges = detectEdges(scope, coarseSurfaces);
  const lines: TracedLine[] = [];
  for (const line of await findLines(edges, yieldIfDue)) {
    lines.push(traceLine(edges, line));
    await yieldIfDue();
  }
  const candidates = await listQuadCandidates(lines, edges, yieldIfDue);
  const layers = { surfaces: readPixels(coarseSurfaces), strokes: readPixels(strokes) };
  const outline = await selectOutline(candidates, layers, yieldIfDue);
  if (!outline) return null;

  const coarseCorners = mapQuad(createScaling({ width: 2, height: 2 }), outline);
  const corners = await refineOutline(readPixels(surfaces), coarseCorners, yieldIfDue);
  return isConvexQuad(corners) ? mapQuad(invertHomography(createScaling(size)), corners) : null;
}
