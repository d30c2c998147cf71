import type { Rect } from '../../model/geometry';
import type { Run } from '../regions';
import type { RgbaPixels } from '../skia/pixels';
import { LEVEL_CHANNELS, type PageAnalysis } from './analyzePage';
import { listCellRuns } from './cells';

// Levels are 0..255.
/** Gray text on a clean page is meant to be gray. In a photo, blur makes black text this light. */
const MAX_CLEAN_STROKE_LEVEL = 105;
const MAX_PHOTO_STROKE_LEVEL = 140;
const MIN_DARK_CELL_SHARE = 0.2;
const MIN_BACKGROUND_LEVEL = 150;
/** A word with a less even background is badly blurred, very bold or on the edge of a fill. */
const MAX_BACKGROUND_RANGE = 36;
/** A cell holds a stroke when its darkest channel is below this. */
const MAX_STROKE_CELL_LEVEL = 200;
/** The spread of a stroke's channels over its contrast, from which it is colored. */
const MIN_COLOR_SATURATION = 0.3;
const MAX_COLORED_CELL_SHARE = 0.12;

function hasBlackStrokes({ rgba }: RgbaPixels, runs: Run[], maxStrokeLevel: number): boolean {
  let [strokeCellCount, coloredCellCount, darkCellCount] = [0, 0, 0];
  for (const { start, end } of runs) {
    for (let offset = 4 * start; offset < 4 * end; offset += 4) {
      const darkest = Math.min(rgba[offset], rgba[offset + 1], rgba[offset + 2]);
      if (darkest > MAX_STROKE_CELL_LEVEL) continue;
      const lightest = Math.max(rgba[offset], rgba[offset + 1], rgba[offset + 2]);
      strokeCellCount++;
      if (lightest - darkest > MIN_COLOR_SATURATION * (255 - darkest)) coloredCellCount++;
      if (lightest <= maxStrokeLevel) darkCellCount++;
    }
  }
  return (
    darkCellCount > MIN_DARK_CELL_SHARE * strokeCellCount &&
    coloredCellCount <= MAX_COLORED_CELL_SHARE * strokeCellCount
  );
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

/** Whether the word in `wordRect` looks the same when it is drawn in pure black. */
export function isBlackText(analysis: PageAnalysis, wordRect: Rect): boolean {
  const { pyramid, illumination, strokeColors, levels } = analysis;
  const runs = listCellRuns(pyramid, wordRect);
  const maxStrokeLevel = illumination.isClean ? MAX_CLEAN_STROKE_LEVEL : MAX_PHOTO_STROKE_LEVEL;
  return (
    hasBlackStrokes(strokeColors.pixels, runs, maxStrokeLevel) &&
    hasLightBackground(levels.pixels, runs)
  );
}
