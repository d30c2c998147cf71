import { computeBoundingRect, getRectCorners } from '../../model/geometry';
import type { YieldIfDue } from '../../model/timeSlice';
import {
  computeLuma,
  computeMedianColor,
  getPixelColor,
  isSameSurface,
  type Color,
} from '../color';
import { computeQuantile } from '../computeQuantile';
import { computeDistance } from '../geometry/polygon';
import {
  countPixels,
  createMask,
  findRegions,
  listRuns,
  openRuns,
  sampleImageIndices,
  samplePixelIndices,
  type Run,
} from '../regions';
import type { GrayPixels, RgbaPixels } from '../skia/pixels';

const MIN_REGION_CELL_COUNT = 12;
const REGION_SAMPLE_COUNT = 200;
const PAGE_SAMPLE_COUNT = 2000;
const PEAK_LUMA_QUANTILE = 0.95;

/** The darkest channel over the brightest one. Paper under a warm lamp has about 0.6. */
const MIN_PAPER_NEUTRALITY = 0.42;
/** The paper's luma over that of the page's brightest cells. A darker ground carries light text. */
const MIN_PAPER_BRIGHTNESS = 0.45;
/** The share of the page that one corner added by deskewing can have. */
const MAX_PADDING_SHARE = 0.15;

const SHADOW_HUE_TOLERANCE = 0.08;
/** The luma of a hard shadow over the paper's. */
const MIN_SHADOW_RATIO = 0.3;
/** The same for a band across the page, which is a printed header unless it is a fold's panel. */
const MIN_BAND_RATIO = 0.65;
/** As a share of the page's longer side. Deskewing moves the border inward. */
const MAX_BORDER_DISTANCE = 0.03;
const MAX_BAND_THICKNESS = 0.35;
const MIN_BAND_LENGTH = 0.9;

const PURE_WHITE_LEVEL = 253;
const MIN_PURE_WHITE_SHARE = 0.4;
/** Light fills of a digital page are above this level, and shadows below it. */
const LIGHT_FILL_LEVEL = 205;
const MIN_UNSHADED_SHARE = 0.95;

interface Region {
  runs: Run[];
  cellCount: number;
  color: Color;
  /** The luma of its best lit part. */
  peakLuma: number;
}

interface PaperSegmentation {
  /** Set on pictures and fills, whose color says nothing about the light. */
  figureMask: GrayPixels;
  /** True for a digital or already cleaned page, and for one without visible paper. */
  isClean: boolean;
}

function sampleColors(background: RgbaPixels, runs: Run[], maxCount: number): Color[] {
  return samplePixelIndices(runs, maxCount).map((index) => getPixelColor(background, index));
}

/** Whether a cell can be part of the white corners that deskewing adds, which are not lit paper. */
function canBePadding(background: RgbaPixels, cellIndex: number): boolean {
  const isWhite = (index: number): boolean =>
    computeLuma(getPixelColor(background, index)) >= PURE_WHITE_LEVEL;
  const rowStart = cellIndex - (cellIndex % background.width);
  return isWhite(cellIndex) && (isWhite(rowStart) || isWhite(rowStart + background.width - 1));
}

function findMainRegion(regions: Region[], background: RgbaPixels): Region | undefined {
  const lumas = sampleImageIndices(background, PAGE_SAMPLE_COUNT).map((index) =>
    canBePadding(background, index) ? 0 : computeLuma(getPixelColor(background, index)),
  );
  const maxPaddingCount = MAX_PADDING_SHARE * background.width * background.height;
  const brightestLuma = computeQuantile(lumas, 0.99);
  const computeScore = ({ cellCount, color }: Region): number =>
    cellCount * computeLuma(color) ** 3;
  return regions
    .filter(
      ({ runs, cellCount }) =>
        cellCount > maxPaddingCount || !canBePadding(background, runs[0].start),
    )
    .filter(({ color }) => Math.min(...color) > MIN_PAPER_NEUTRALITY * Math.max(...color))
    .filter(({ peakLuma }) => peakLuma >= MIN_PAPER_BRIGHTNESS * brightestLuma)
    .sort((first, second) => computeScore(second) - computeScore(first))[0];
}

/** Whatever casts a shadow reaches in from outside, so a shadow touches the page's border. */
function isShadedPaper(region: Region, paperColor: Color, { width, height }: RgbaPixels): boolean {
  const runEnds = region.runs.flatMap(({ start, end }) => {
    const y = Math.floor(start / width);
    return [
      { x: start - y * width, y },
      { x: end - y * width, y: y + 1 },
    ];
  });
  const bounds = computeBoundingRect(runEnds);
  const corners = getRectCorners(bounds);
  const tolerance = MAX_BORDER_DISTANCE * Math.max(width, height);
  if (corners.every(({ x, y }) => Math.min(x, y, width - x, height - y) > tolerance)) return false;

  const extents = [bounds.width / width, bounds.height / height];
  const isBand =
    Math.min(...extents) < MAX_BAND_THICKNESS &&
    Math.max(...extents) > MIN_BAND_LENGTH &&
    corners.every((corner) => runEnds.some((point) => computeDistance(point, corner) <= tolerance));
  const lumaRatio = computeLuma(region.color) / computeLuma(paperColor);
  return (
    lumaRatio >= (isBand ? MIN_BAND_RATIO : MIN_SHADOW_RATIO) &&
    isSameSurface(region.color, paperColor, SHADOW_HUE_TOLERANCE)
  );
}

function isPaperClean(background: RgbaPixels, paperRuns: Run[]): boolean {
  const lumas = sampleColors(background, paperRuns, PAGE_SAMPLE_COUNT).map(computeLuma);
  const countAtLeast = (level: number): number => lumas.filter((luma) => luma >= level).length;
  return (
    countAtLeast(PURE_WHITE_LEVEL) >= MIN_PURE_WHITE_SHARE * lumas.length &&
    countAtLeast(LIGHT_FILL_LEVEL) >= MIN_UNSHADED_SHARE * lumas.length
  );
}

/**
 * Separates paper from figures in `background`, the page's cells without text. Print has sharp
 * edges all around, so it forms regions of its own in `smoothMask`, while a soft shadow is part of
 * the paper's region. A figure holds a square of `figureRadius`; the edge of a shadow does not.
 */
export async function segmentPaper(
  background: RgbaPixels,
  smoothMask: GrayPixels,
  figureRadius: number,
  yieldIfDue: YieldIfDue,
): Promise<PaperSegmentation> {
  const regions: Region[] = [];
  for (const runs of await findRegions(smoothMask, yieldIfDue)) {
    const cellCount = countPixels(runs);
    if (cellCount < MIN_REGION_CELL_COUNT) continue;
    const colors = sampleColors(background, runs, REGION_SAMPLE_COUNT);
    const peakLuma = computeQuantile(colors.map(computeLuma), PEAK_LUMA_QUANTILE);
    regions.push({ runs, cellCount, color: computeMedianColor(colors), peakLuma });
    await yieldIfDue();
  }

  const mainRegion = findMainRegion(regions, background);
  const paperRegions = mainRegion
    ? regions.filter(
        (region) => region === mainRegion || isShadedPaper(region, mainRegion.color, background),
      )
    : [];
  const paperRuns = paperRegions.flatMap(({ runs }) => runs);
  await yieldIfDue();

  const otherRuns = listRuns(createMask(background, paperRuns), 0);
  return {
    figureMask: createMask(background, openRuns(background, otherRuns, figureRadius)),
    isClean: isPaperClean(background, paperRuns),
  };
}
