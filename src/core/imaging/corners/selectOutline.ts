import type { Point, Quad } from '../../model/geometry';
import type { YieldIfDue } from '../../model/timeSlice';
import { computeLuma, getPixelColor } from '../color';
import { computeQuantile } from '../computeQuantile';
import { interpolatePoints } from '../geometry/line';
import { computePolygonArea, computeSideLengths, containsPoint } from '../geometry/polygon';
import { listRuns, sampleImageIndices, samplePixelIndices } from '../regions';
import { getPixelPosition, type GrayPixels, type RgbaPixels } from '../skia/pixels';
import { measureContinuedShare, measureLighterShare } from './assessOutline';
import type { QuadCandidate } from './listQuadCandidates';

const TEXT_SAMPLE_COUNT = 150;
/** As a share of the lightest surfaces' luma. Strokes on a darker one are a table's texture. */
const MIN_TEXT_SURFACE_RATIO = 0.3;
/** Added to the count of text points, so that a few stray points cannot decide. */
const TEXT_COUNT_PRIOR = 15;

/** The weights of the shares, each 0..1, that are added to an outline's score per pixel. */
const WEIGHTS = { continued: -0.4, lighter: 0.7, excludedText: -0.6 };
const MIN_PAGE_EVIDENCE = 0.68;
/** An outline that is darker than all its surroundings can be a picture on a larger page. */
const MIN_LIGHTER_SHARE = 0.1;

/** A printed band has fainter edges on the table than the paper has. */
const MIN_ENCLOSING_EVIDENCE_RATIO = 0.89;
const MIN_ENCLOSING_AREA_RATIO = 1.04;
/** As a share of the diagonal: how far a corner can protrude from an enclosing outline. */
const CORNER_TOLERANCE = 0.015;

/** A reduced photo, split into its strokes and the surfaces behind them. */
interface PhotoLayers {
  surfaces: RgbaPixels;
  strokeMask: GrayPixels;
}

interface Outline extends QuadCandidate {
  lighterShare: number;
  /** Up to 1: how distinctly the outline is an object's border. */
  borderEvidence: number;
  /** `borderEvidence`, plus the evidence that this object is a whole page. */
  pageEvidence: number;
}

function sampleTextPoints({ surfaces, strokeMask }: PhotoLayers): Point[] {
  const getLuma = (index: number): number => computeLuma(getPixelColor(surfaces, index));
  const lightLuma = computeQuantile(
    sampleImageIndices(surfaces, TEXT_SAMPLE_COUNT).map(getLuma),
    0.9,
  );
  return samplePixelIndices(listRuns(strokeMask), TEXT_SAMPLE_COUNT)
    .filter((index) => getLuma(index) >= MIN_TEXT_SURFACE_RATIO * lightLuma)
    .map((index) => getPixelPosition(surfaces, index));
}

function assessCandidate(
  { corners, score }: QuadCandidate,
  surfaces: RgbaPixels,
  textPoints: Point[],
): Outline {
  const perimeter = computeSideLengths(corners).reduce((sum, length) => sum + length);
  const excludedCount = textPoints.filter((point) => !containsPoint(corners, point)).length;
  const lighterShare = measureLighterShare(surfaces, corners);
  const borderEvidence =
    score / perimeter + WEIGHTS.continued * measureContinuedShare(surfaces, corners);
  const pageEvidence =
    borderEvidence +
    WEIGHTS.lighter * lighterShare +
    WEIGHTS.excludedText * (excludedCount / (textPoints.length + TEXT_COUNT_PRIOR));
  return { corners, score, lighterShare, borderEvidence, pageEvidence };
}

function enclosesQuad(outer: Quad, inner: Quad): boolean {
  return (
    computePolygonArea(outer) > MIN_ENCLOSING_AREA_RATIO * computePolygonArea(inner) &&
    inner.every((corner, index) =>
      containsPoint(outer, interpolatePoints(corner, inner[(index + 2) % 4], CORNER_TOLERANCE)),
    )
  );
}

/**
 * A letterhead that runs off the sheet, a fold or a shadow can look like the page's edge. So an
 * outline gives way to one that encloses it and has at least `minEvidence` as its `borderEvidence`.
 */
function findOutermost(outline: Outline, outlines: Outline[], minEvidence: number): Outline {
  const outer = outlines.find(
    ({ corners, borderEvidence }) =>
      borderEvidence >= minEvidence && enclosesQuad(corners, outline.corners),
  );
  return outer ? findOutermost(outer, outlines, minEvidence) : outline;
}

/**
 * The candidate that looks most like a whole page: it runs along edges, is lighter than its
 * surroundings and holds the photo's text. Returns null when cropping to it could cut off content.
 */
export async function selectOutline(
  candidates: QuadCandidate[],
  layers: PhotoLayers,
  yieldIfDue: YieldIfDue,
): Promise<Quad | null> {
  if (candidates.length === 0) return null;
  await yieldIfDue();
  const textPoints = sampleTextPoints(layers);
  const outlines: Outline[] = [];
  for (const candidate of candidates) {
    outlines.push(assessCandidate(candidate, layers.surfaces, textPoints));
    await yieldIfDue();
  }
  const best = outlines.reduce((first, second) =>
    second.score * second.pageEvidence > first.score * first.pageEvidence ? second : first,
  );
  const outline = findOutermost(best, outlines, MIN_ENCLOSING_EVIDENCE_RATIO * best.borderEvidence);
  const isPage =
    outline.pageEvidence >= MIN_PAGE_EVIDENCE && outline.lighterShare >= MIN_LIGHTER_SHARE;
  return isPage ? outline.corners : null;
}
