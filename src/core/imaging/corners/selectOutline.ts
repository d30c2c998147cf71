import type { Point, Quad } from '../../model/geometry';
import type { YieldIfDue } from '../../model/timeSlice';
import { computeLuma, getPixelColor } from '../color';
import { computeQuantile } from '../computeQuantile';
import { computePolygonArea, computeSideLengths, containsPoint } from '../geometry/polygon';
import { listRuns, sampleImageIndices, samplePixelIndices } from '../regions';
import {
  addsPrintedBand,
  countTextRays,
  crossesPaper,
  measurePaperMargin,
  type PhotoLayers,
} from './assessOutline';
import type { QuadCandidate } from './listQuadCandidates';

const ASSESSED_CANDIDATE_COUNT = 40;
const TEXT_SAMPLE_COUNT = 150;
/** As a share of the lightest surfaces' luma. Strokes on a darker one are a table's texture. */
const MIN_TEXT_SURFACE_RATIO = 0.6;
/** Added to both counts of a text share, so that a few stray points cannot decide. */
const TEXT_COUNT_PRIOR = 15;
/** The rank of an outline without any paper margin, as a share of its score. */
const BASE_RANK = 0.4;

const MIN_PAPER_MARGIN = 0.35;
/** The confidence, an outline's score over its perimeter, plus its paper margin. Each is 0..1. */
const MIN_EVIDENCE = 1.15;
const HIGH_CONFIDENCE = 0.7;
/** Next to a distinct outline, a little text belongs to another sheet. */
const MAX_TEXT_RAY_COUNTS = { lowConfidence: 2, highConfidence: 7 };

/** A dark band has fainter edges on a dark table than the paper has. */
const MIN_BAND_SCORE_RATIO = 0.83;
const MIN_BAND_AREA_RATIO = 1.04;

interface Outline extends QuadCandidate {
  paperMargin: number;
  rank: number;
}

function sampleTextPoints({ surfaces, strokeMask }: PhotoLayers): Point[] {
  const getLuma = (index: number): number => computeLuma(getPixelColor(surfaces, index));
  const lightLuma = computeQuantile(
    sampleImageIndices(surfaces, TEXT_SAMPLE_COUNT).map(getLuma),
    0.9,
  );
  return samplePixelIndices(listRuns(strokeMask), TEXT_SAMPLE_COUNT)
    .filter((index) => getLuma(index) >= MIN_TEXT_SURFACE_RATIO * lightLuma)
    .map((index) => ({ x: index % surfaces.width, y: Math.floor(index / surfaces.width) }));
}

function isSafeCrop({ corners, score, paperMargin }: Outline, layers: PhotoLayers): boolean {
  const confidence = score / computeSideLengths(corners).reduce((sum, length) => sum + length);
  const maxTextRayCount =
    confidence >= HIGH_CONFIDENCE
      ? MAX_TEXT_RAY_COUNTS.highConfidence
      : MAX_TEXT_RAY_COUNTS.lowConfidence;
  return (
    confidence + paperMargin >= MIN_EVIDENCE &&
    paperMargin >= MIN_PAPER_MARGIN &&
    !crossesPaper(layers, corners) &&
    countTextRays(layers, corners) <= maxTextRayCount
  );
}

function includePrintedBands(
  outline: Quad,
  candidates: QuadCandidate[],
  layers: PhotoLayers,
): Quad {
  const minArea = MIN_BAND_AREA_RATIO * computePolygonArea(outline);
  const larger = candidates.find(
    ({ corners }) =>
      computePolygonArea(corners) > minArea && addsPrintedBand(layers, outline, corners),
  );
  return larger ? includePrintedBands(larger.corners, candidates, layers) : outline;
}

/**
 * The candidate that looks most like a whole page: it runs along edges, has paper along its inside
 * and holds the photo's text. Returns null when cropping to it could cut off content.
 */
export async function selectOutline(
  candidates: QuadCandidate[],
  layers: PhotoLayers,
  yieldIfDue: YieldIfDue,
): Promise<Quad | null> {
  const textPoints = sampleTextPoints(layers);
  let best: Outline | undefined;
  for (const { corners, score } of candidates.slice(0, ASSESSED_CANDIDATE_COUNT)) {
    const paperMargin = measurePaperMargin(layers, corners);
    const textCount = textPoints.filter((point) => containsPoint(corners, point)).length;
    const textShare = (textCount + TEXT_COUNT_PRIOR) / (textPoints.length + TEXT_COUNT_PRIOR);
    const rank = score * (BASE_RANK + paperMargin) * textShare ** 2;
    if (!best || rank > best.rank) best = { corners, score, paperMargin, rank };
    await yieldIfDue();
  }
  if (!best || !isSafeCrop(best, layers)) return null;
  const minScore = MIN_BAND_SCORE_RATIO * best.score;
  const strongCandidates = candidates.filter(({ score }) => score >= minScore);
  return includePrintedBands(best.corners, strongCandidates, layers);
}
