import type { SkImage } from '@shopify/react-native-skia';
import type { YieldIfDue } from '../../model/timeSlice';
import { LUMA_SKSL } from '../color';
import { computeQuantile } from '../computeQuantile';
import {
  createMask,
  findRegions,
  samplePixelIndices,
  thresholdRedChannel,
  type Run,
} from '../regions';
import { erodeImage } from '../skia/morphology';
import { createAlphaImage, type RgbaPixels } from '../skia/pixels';
import { applyShader } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';
import { LEVEL_CHANNELS, type PageAnalysis } from './analyzePage';
import { detectStrokes } from './detectStrokes';

/** Levels are 0..255. A lighter fill always becomes white. */
const MAX_SOLID_LEVEL = 175;
/** Text on a fill is below this share of the fill's level, and by at least this many levels. */
const MAX_TEXT_LEVEL_RATIO = 0.6;
const MIN_TEXT_DEPTH = 45;
const MAX_SOLID_TEXT_SHARE = 0.03;
const FILL_SAMPLE_COUNT = 500;

const STROKE_MINIMUM_SKSL = `
  uniform shader cellMinimum;
  uniform shader strokeMask;

  half4 main(float2 cell) {
    return max(cellMinimum.eval(cell), 1 - strokeMask.eval(cell).a);
  }`;

const THRESHOLD_SKSL = `
  uniform shader background;
  uniform shader nearbyStrokeMinimum;
  uniform shader localMaximum;
  uniform shader paperColors;
  uniform shader solidMask;
  uniform float noise;
  ${LUMA_SKSL}

  // Shares of the paper's luma: what is always solid, and how uneven a solid area can be.
  const float BLACK_LEVEL = 0.3;
  const float SOLID_MARGIN = 0.12;

  // Light text on the area stays white.
  float computeSolidThreshold(float darkLuma, float lightLuma, float paperLuma) {
    return max(mix(darkLuma, lightLuma, 0.6), darkLuma + SOLID_MARGIN * paperLuma);
  }

  // Noise exaggerates a stroke's contrast, so its edge lies at a smaller share of that contrast.
  float computeStrokeThreshold(float strokeLuma, float backgroundLuma) {
    float edgeShare = max(0.31, 0.47 - 4 * noise);
    return min(mix(backgroundLuma, strokeLuma, edgeShare), (1 - 2 * noise) * backgroundLuma);
  }

  half4 main(float2 cell) {
    float backgroundLuma = dot(background.eval(cell).rgb, LUMA);
    float strokeLuma = dot(nearbyStrokeMinimum.eval(cell).rgb, LUMA);
    float paperLuma = max(0.1, dot(paperColors.eval(cell).rgb, LUMA));
    float threshold = 0;
    bool isSolid = solidMask.eval(cell).a > 0.5 || backgroundLuma < BLACK_LEVEL * paperLuma;
    if (isSolid) {
      float lightLuma = dot(localMaximum.eval(cell).rgb, LUMA);
      float darkLuma = 0.5 * backgroundLuma + (1 - 0.5) * min(strokeLuma, backgroundLuma);
      threshold = computeSolidThreshold(darkLuma, lightLuma, paperLuma);
    } else if (strokeLuma < 0.95 * backgroundLuma) {
      threshold = computeStrokeThreshold(strokeLuma, backgroundLuma);
    }
    // Sharpening would amplify the noise of degraded paper, and the grain of a solid area.
    return half4(threshold, isSolid ? 0 : saturate(1 - 30 * noise), 0, 1);
  }`;

/** A mid-tone fill becomes black, which keeps light text on it, unless it carries darker text. */
function isSolidFill(runs: Run[], { rgba }: RgbaPixels): boolean {
  const cellIndices = samplePixelIndices(runs, FILL_SAMPLE_COUNT);
  const listLevels = (channel: number): number[] =>
    cellIndices.map((index) => rgba[4 * index + channel]);
  const fillLevel = computeQuantile(listLevels(LEVEL_CHANNELS.background), 0.25);
  const textLevel = computeQuantile(listLevels(LEVEL_CHANNELS.darkest), MAX_SOLID_TEXT_SHARE);
  return textLevel >= Math.min(MAX_TEXT_LEVEL_RATIO * fillLevel, fillLevel - MIN_TEXT_DEPTH);
}

/**
 * For each cell, red is the luma below which a pixel is black, or 0 in a blank cell. Green is the
 * amount of sharpening to apply first.
 */
export async function renderThresholds(
  scope: SkiaScope,
  analysis: PageAnalysis,
  yieldIfDue: YieldIfDue,
): Promise<SkImage> {
  const { gridSize } = analysis.pyramid;
  const levels = analysis.levels.pixels;
  const solidRegions: Run[][] = [];
  for (const runs of await findRegions(thresholdRedChannel(levels, MAX_SOLID_LEVEL), yieldIfDue)) {
    if (isSolidFill(runs, levels)) solidRegions.push(runs);
    await yieldIfDue();
  }

  const strokes = await detectStrokes(scope, analysis, yieldIfDue);
  const strokeInputs = [analysis.cellMinimum, createAlphaImage(scope, strokes.mask)];
  const strokeMinimum = applyShader(scope, gridSize, STROKE_MINIMUM_SKSL, strokeInputs);
  const inputs = [
    analysis.background,
    erodeImage(scope, strokeMinimum, 1),
    analysis.localMaximum,
    analysis.illumination.paperColors,
    createAlphaImage(scope, createMask(gridSize, solidRegions.flat())),
  ];
  return applyShader(scope, gridSize, THRESHOLD_SKSL, inputs, [strokes.noise]);
}
