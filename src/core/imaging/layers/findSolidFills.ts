import type { YieldIfDue } from '../../model/timeSlice';
import { computeQuantile } from '../computeQuantile';
import {
  createMask,
  findRegions,
  samplePixelIndices,
  thresholdRedChannel,
  type Run,
} from '../regions';
import type { GrayPixels, RgbaPixels } from '../skia/pixels';
import { LEVEL_CHANNELS } from './analyzePage';

/** Levels are 0..255. A fill with a lighter background or mean always becomes white. */
const MAX_SOLID_LEVELS = { background: 205, mean: 178 };
/** A darker fill carries no dark text. */
const MIN_TEXT_FILL_LEVEL = 100;
/** Dark text is below this share of the darkest level of the fill's own grain. */
const MAX_TEXT_RATIO = 0.55;
const MAX_SOLID_TEXT_SHARE = 0.02;
const SAMPLE_COUNT = 400;

function isSolidFill({ rgba }: RgbaPixels, runs: Run[]): boolean {
  const cellIndices = samplePixelIndices(runs, SAMPLE_COUNT);
  const listLevels = (channel: number): number[] =>
    cellIndices.map((index) => rgba[4 * index + channel]);
  // A low quantile leaves out the cells on the fill's edge and those with light text.
  if (computeQuantile(listLevels(LEVEL_CHANNELS.mean), 0.3) > MAX_SOLID_LEVELS.mean) return false;
  const fillLevel = computeQuantile(listLevels(LEVEL_CHANNELS.background), 0.3);
  const darkestLevels = listLevels(LEVEL_CHANNELS.darkest).filter((level) => level <= fillLevel);
  if (fillLevel < MIN_TEXT_FILL_LEVEL || darkestLevels.length === 0) return true;

  const grainLevel = computeQuantile(darkestLevels, 0.75);
  const textCellCount = darkestLevels.filter((level) => level < MAX_TEXT_RATIO * grainLevel).length;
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
  const fillMask = thresholdRedChannel(levels, MAX_SOLID_LEVELS.background);
  const solidRegions: Run[][] = [];
  for (const runs of await findRegions(fillMask, yieldIfDue)) {
    if (isSolidFill(levels, runs)) solidRegions.push(runs);
    await yieldIfDue();
  }
  return createMask(levels, solidRegions.flat());
}
