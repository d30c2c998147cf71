import type { SkImage } from '@shopify/react-native-skia';
import type { YieldIfDue } from '../../model/timeSlice';
import { computeQuantile } from '../computeQuantile';
import { readLevel } from '../layers/analyzePage';
import {
  countPixels,
  findRegions,
  samplePixelIndices,
  thresholdRedChannel,
  widenRuns,
  type Run,
} from '../regions';
import {
  createAlphaImage,
  getPixelIndex,
  getPixelPosition,
  type GrayPixels,
  type RgbaPixels,
} from '../skia/pixels';
import type { SkiaScope } from '../skia/SkiaScope';

/** A smaller fill is a large letter, a symbol or a blurred word, and carries no text. */
export const MIN_BAR_CELL_COUNT = 200;

/** Levels are 0..255. Fills lie below these; the second finds a large letter on a lighter fill. */
const FILL_LEVEL_LIMITS = [205, 132];
/** A lighter fill becomes white, unless it carries light text. */
const MAX_SOLID_LEVEL = 178;
/** A darker fill is solid even with dark text on it, unless it is a large, uneven stain. */
const MIN_TEXT_FILL_LEVEL = 115;
const MIN_STAIN_CELL_COUNT = 300;
const MIN_STAIN_LEVEL_SPREAD = 30;
/**
 * Dark text is this many levels below the fill's own grain. In the interior, this share of the
 * grain's level is enough; near the edge, ink and camera sharpening leave a rim as dark as that.
 */
const MIN_TEXT_DEPTH = 75;
const MAX_INTERIOR_TEXT_RATIO = 0.7;
/** In cells. */
const RIM_WIDTH = 3;
const MAX_TEXT_MEAN_RATIO = 0.85;
const MIN_DARK_TEXT_SHARE = 0.02;
/** Between light letters, the fill's level is in this range around its level elsewhere. */
const GAP_LEVEL_RANGE = { min: -35, max: 12 };
const MIN_LIGHT_TEXT_DIFFERENCE = 22;
/** The cells at one end of a word. */
const MIN_LIGHT_TEXT_CELL_COUNT = 6;
const SAMPLE_COUNT = 400;

interface Fill {
  runs: Run[];
  sampleIndices: number[];
  level: number;
}

export interface SolidFills {
  runs: Run[];
  /** A map of the cells whose alpha is the level of the cell's fill, or 0 outside the fills. */
  levels: SkImage;
}

function measureBackground(levels: RgbaPixels, indices: number[], quantile: number): number {
  return computeQuantile(
    indices.map((index) => readLevel(levels, index, 'background')),
    quantile,
  );
}

/** Light text interrupts the fill's runs, although the fill goes on between its letters. */
function hasLightText(levels: RgbaPixels, { runs, level }: Fill): boolean {
  if (countPixels(runs) < MIN_BAR_CELL_COUNT) return false;
  const textIndices = widenRuns(levels, runs, 2)
    .flatMap(({ start, end }) => [start, start + 1, end - 2, end - 1])
    .filter((index) => {
      const gapLevel = readLevel(levels, index, 'darkest');
      const textLevel = readLevel(levels, index, 'background');
      return (
        gapLevel > level + GAP_LEVEL_RANGE.min &&
        gapLevel < level + GAP_LEVEL_RANGE.max &&
        textLevel > Math.max(level, gapLevel) + MIN_LIGHT_TEXT_DIFFERENCE
      );
    });
  return textIndices.length >= MIN_LIGHT_TEXT_CELL_COUNT;
}

function isInterior(fillMask: GrayPixels, index: number): boolean {
  const { x, y } = getPixelPosition(fillMask, index);
  return [-RIM_WIDTH, RIM_WIDTH]
    .flatMap((offset) => [
      getPixelIndex(fillMask, x + offset, y),
      getPixelIndex(fillMask, x, y + offset),
    ])
    .every((otherIndex) => otherIndex >= 0 && fillMask.values[otherIndex] > 0);
}

function hasDarkText(levels: RgbaPixels, fillMask: GrayPixels, fill: Fill): boolean {
  const darkestLevels = fill.sampleIndices
    .map((index) => readLevel(levels, index, 'darkest'))
    .filter((level) => level <= fill.level);
  if (darkestLevels.length === 0) return false;

  const grainLevel = computeQuantile(darkestLevels, 0.75);
  const textIndices = fill.sampleIndices.filter((index) => {
    // Light text has a dark halo too, but leaves its cell lighter than the fill.
    if (readLevel(levels, index, 'mean') > MAX_TEXT_MEAN_RATIO * grainLevel) return false;
    const level = readLevel(levels, index, 'darkest');
    return (
      level < grainLevel - MIN_TEXT_DEPTH ||
      (level < MAX_INTERIOR_TEXT_RATIO * grainLevel && isInterior(fillMask, index))
    );
  });
  return textIndices.length > MIN_DARK_TEXT_SHARE * fill.sampleIndices.length;
}

function isSolid(levels: RgbaPixels, fillMask: GrayPixels, fill: Fill): boolean {
  if (fill.level > MAX_SOLID_LEVEL && !hasLightText(levels, fill)) return false;
  const isStain =
    countPixels(fill.runs) >= MIN_STAIN_CELL_COUNT &&
    measureBackground(levels, fill.sampleIndices, 0.7) - fill.level >= MIN_STAIN_LEVEL_SPREAD;
  return (fill.level < MIN_TEXT_FILL_LEVEL && !isStain) || !hasDarkText(levels, fillMask, fill);
}

/**
 * The fills that become black: bars, large letters and the ground of light text. A fill that
 * carries dark text becomes white instead.
 */
export async function findSolidFills(
  scope: SkiaScope,
  levels: RgbaPixels,
  yieldIfDue: YieldIfDue,
): Promise<SolidFills> {
  const { width, height } = levels;
  const values = new Uint8Array(width * height);
  const solidRegions: Run[][] = [];
  for (const limit of FILL_LEVEL_LIMITS) {
    const fillMask = thresholdRedChannel(levels, limit);
    for (const runs of await findRegions(fillMask, yieldIfDue)) {
      await yieldIfDue();
      const sampleIndices = samplePixelIndices(runs, SAMPLE_COUNT);
      // A low quantile leaves out the cells on the fill's edge and those with light text.
      const level = measureBackground(levels, sampleIndices, 0.3);
      if (!isSolid(levels, fillMask, { runs, sampleIndices, level })) continue;
      solidRegions.push(runs);
      for (const { start, end } of runs) values.fill(Math.max(1, level), start, end);
    }
  }
  return { runs: solidRegions.flat(), levels: createAlphaImage(scope, { width, height, values }) };
}
