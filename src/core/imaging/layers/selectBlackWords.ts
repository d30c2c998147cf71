import type { Rect } from '../../model/geometry';
import type { YieldIfDue } from '../../model/timeSlice';
import { computeQuantile } from '../computeQuantile';
import type { Run } from '../regions';
import type { RgbaPixels } from '../skia/pixels';
import { LEVEL_CHANNELS, type PageAnalysis } from './analyzePage';
import { listCellRuns } from './cells';

// Levels are 0..255.
/** Gray text on a clean page is meant to be gray. */
const MAX_CLEAN_STROKE_LEVEL = 105;
/** A photo whose median word is lighter is too blurred for a mask. */
const MAX_PHOTO_STROKE_LEVEL = 140;
/** Blur and glare make some of a photo's black words this much lighter than the median one. */
const PHOTO_STROKE_LEVEL_SPREAD = 60;
const STROKE_LEVEL_QUANTILE = 0.2;
const MIN_BACKGROUND_LEVEL = 150;
/** A word with a less even background is badly blurred, very bold or on the edge of a fill. */
const MAX_BACKGROUND_RANGE = 36;
/** A cell holds a stroke when its darkest channel is below this. */
const MAX_STROKE_CELL_LEVEL = 200;

// A saturation is the spread of a stroke's channels over its contrast.
const MAX_NEUTRAL_SATURATION = 0.16;
/** Colored light gives a photo's black words a median saturation of up to this, and this spread. */
const MAX_CAST_SATURATION = 0.27;
const CAST_SATURATION_SPREAD = 0.08;
/** A word with more cells above this saturation is partly colored, or crossed by a pen. */
const MIN_COLORED_CELL_SATURATION = 0.4;
const MAX_COLORED_CELL_SHARE = 0.12;

interface StrokeTone {
  /** The level of the darker strokes. */
  level: number;
  saturation: number;
}

/** Returns null when `runs` hold no stroke. */
function measureStrokeTone({ rgba }: RgbaPixels, runs: Run[]): StrokeTone | null {
  const levels: number[] = [];
  let [saturationSum, coloredCellCount] = [0, 0];
  for (const { start, end } of runs) {
    for (let offset = 4 * start; offset < 4 * end; offset += 4) {
      const darkest = Math.min(rgba[offset], rgba[offset + 1], rgba[offset + 2]);
      if (darkest > MAX_STROKE_CELL_LEVEL) continue;
      const lightest = Math.max(rgba[offset], rgba[offset + 1], rgba[offset + 2]);
      const saturation = (lightest - darkest) / (255 - darkest);
      levels.push(lightest);
      saturationSum += saturation;
      if (saturation > MIN_COLORED_CELL_SATURATION) coloredCellCount++;
    }
  }
  if (levels.length === 0) return null;
  const isPartlyColored = coloredCellCount > MAX_COLORED_CELL_SHARE * levels.length;
  return {
    level: computeQuantile(levels, STROKE_LEVEL_QUANTILE),
    saturation: isPartlyColored ? 1 : saturationSum / levels.length,
  };
}

/** The gaps in light text also look like dark strokes, but they cover most of the area. */
function hasLightBackground({ rgba }: RgbaPixels, runs: Run[]): boolean {
  let [cellCount, meanSum, darkestLevel, minBackground, maxBackground] = [0, 0, 255, 255, 0];
  for (const { start, end } of runs) {
    for (let offset = 4 * start; offset < 4 * end; offset += 4) {
      const background = rgba[offset + LEVEL_CHANNELS.background];
      const darkest = rgba[offset + LEVEL_CHANNELS.darkest];
      if (background < minBackground) minBackground = background;
      if (background > maxBackground) maxBackground = background;
      if (darkest < darkestLevel) darkestLevel = darkest;
      meanSum += rgba[offset + LEVEL_CHANNELS.mean];
    }
    cellCount += end - start;
  }
  return (
    minBackground >= Math.max(MIN_BACKGROUND_LEVEL, maxBackground - MAX_BACKGROUND_RANGE) &&
    meanSum / cellCount > (minBackground + darkestLevel) / 2
  );
}

/** A photo's words are judged together, so that one paragraph is not part black and part gray. */
function computeMaxPhotoTone(tones: StrokeTone[]): StrokeTone {
  const computeMedian = (key: keyof StrokeTone): number =>
    computeQuantile(
      tones.map((tone) => tone[key]),
      0.5,
    );
  const [level, saturation] = [computeMedian('level'), computeMedian('saturation')];
  const castSaturation = saturation > MAX_CAST_SATURATION ? 0 : saturation;
  const isBlurred = level > MAX_PHOTO_STROKE_LEVEL;
  return {
    level: isBlurred ? 0 : Math.max(MAX_PHOTO_STROKE_LEVEL, level + PHOTO_STROKE_LEVEL_SPREAD),
    saturation: Math.max(MAX_NEUTRAL_SATURATION, castSaturation + CAST_SATURATION_SPREAD),
  };
}

/** Those of `wordRects` whose words are black print on a light background. */
export async function selectBlackWords(
  { pyramid, illumination, strokeColors, levels }: PageAnalysis,
  wordRects: Rect[],
  yieldIfDue: YieldIfDue,
): Promise<Rect[]> {
  const words: (StrokeTone & { rect: Rect })[] = [];
  for (const rect of wordRects) {
    const runs = listCellRuns(pyramid, rect);
    const tone = measureStrokeTone(strokeColors.pixels, runs);
    if (tone && hasLightBackground(levels.pixels, runs)) words.push({ ...tone, rect });
    await yieldIfDue();
  }
  if (words.length === 0) return [];
  const maxTone = illumination.isClean
    ? { level: MAX_CLEAN_STROKE_LEVEL, saturation: MAX_NEUTRAL_SATURATION }
    : computeMaxPhotoTone(words);
  return words
    .filter(({ level, saturation }) => level <= maxTone.level && saturation <= maxTone.saturation)
    .map(({ rect }) => rect);
}
