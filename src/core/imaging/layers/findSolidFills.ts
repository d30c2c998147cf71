import type { YieldIfDue } from '../../model/timeSlice';
import { computeQuantile } from '../computeQuantile';
import {
  countPixels,
  createMask,
  findRegions,
  samplePixelIndices,
  thresholdRedChannel,
  type Run,
} from '../regions';
import type { GrayPixels, RgbaPixels } from '../skia/pixels';
import { LEVEL_CHANNELS } from './analyzePage';

/** Levels are 0..255. Fills lie below these; the second finds a large letter on a lighter fill. */
const FILL_LEVEL_LIMITS = [205, 132];
/** A lighter fill always becomes white. */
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
const MAX_INTERIOR_TEXT_RATIO = 0.5;
/** In cells. */
const RIM_WIDTH = 3;
const MAX_TEXT_MEAN_RATIO = 0.85;
const MAX_SOLID_TEXT_SHARE = 0.02;
const SAMPLE_COUNT = 400;

function isSolidFill({ width, rgba }: RgbaPixels, fillMask: GrayPixels, runs: Run[]): boolean {
  const cellIndices = samplePixelIndices(runs, SAMPLE_COUNT);
  const listLevels = (channel: number): number[] =>
    cellIndices.map((index) => rgba[4 * index + channel]);
  const backgroundLevels = listLevels(LEVEL_CHANNELS.background);
  // A low quantile leaves out the cells on the fill's edge and those with light text.
  const fillLevel = computeQuantile(backgroundLevels, 0.3);
  if (fillLevel > MAX_SOLID_LEVEL) return false;
  const darkestLevels = listLevels(LEVEL_CHANNELS.darkest).filter((level) => level <= fillLevel);
  const isStain =
    countPixels(runs) >= MIN_STAIN_CELL_COUNT &&
    computeQuantile(backgroundLevels, 0.7) - fillLevel >= MIN_STAIN_LEVEL_SPREAD;
  if ((!isStain && fillLevel < MIN_TEXT_FILL_LEVEL) || darkestLevels.length === 0) return true;

  const grainLevel = computeQuantile(darkestLevels, 0.75);
  const isInterior = (index: number): boolean =>
    [-1, 1, -width, width].every((step) => fillMask.values[index + RIM_WIDTH * step] > 0);
  const textCellCount = cellIndices.filter((index) => {
    // Light text has a dark halo too, but leaves its cell lighter than the fill.
    if (rgba[4 * index + LEVEL_CHANNELS.mean] > MAX_TEXT_MEAN_RATIO * grainLevel) return false;
    const level = rgba[4 * index + LEVEL_CHANNELS.darkest];
    return (
      level < grainLevel - MIN_TEXT_DEPTH ||
      (level < MAX_INTERIOR_TEXT_RATIO * grainLevel && isInterior(index))
    );
  }).length;
  return textCellCount <= MAX_SOLID_TEXT_SHARE * cellIndices.length;
}

/**
 * A mask of the fills that become black: bars, large letters and the ground of light text. A fill
 * that carries dark text becomes white instead.
 */
export async function findSolidFills(
  levels: RgbaPixels,
  yieldIfDue: YieldIfDue,
): Promise<GrayPixels> {
  const solidRegions: Run[][] = [];
  for (const limit of FILL_LEVEL_LIMITS) {
    const fillMask = thresholdRedChannel(levels, limit);
    for (const runs of await findRegions(fillMask, yieldIfDue)) {
      if (isSolidFill(levels, fillMask, runs)) solidRegions.push(runs);
      await yieldIfDue();
    }
  }
  return createMask(levels, solidRegions.flat());
}
