import type { SkImage } from '@shopify/react-native-skia';
import type { YieldIfDue } from '../../model/timeSlice';
import { LUMA_SKSL } from '../color';
import { erodeImage } from '../skia/morphology';
import { createAlphaImage } from '../skia/pixels';
import { applyShader } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';
import type { PageAnalysis } from './analyzePage';
import { detectStrokes } from './detectStrokes';
import { findSolidFills } from './findSolidFills';

const STROKE_MINIMUM_SKSL = `
  uniform shader cellMinimum;
  uniform shader strokeMask;

  half4 main(float2 cell) {
    half4 color = cellMinimum.eval(cell);
    // A redaction is pure black, and counts even where its contrast is low.
    return strokeMask.eval(cell).a > 0.5 || color.rgb == half3(0) ? color : half4(1);
  }`;

const THRESHOLD_SKSL = `
  uniform shader background;
  uniform shader nearbyStrokeMinimum;
  uniform shader fartherStrokeMinimum;
  uniform shader localMaximum;
  uniform shader paperColors;
  uniform shader solidMask;
  uniform float noise;
  ${LUMA_SKSL}

  // Shares of the paper's luma: what is always solid, and how uneven and light a solid can be.
  const float BLACK_LEVEL = 0.3;
  const float SOLID_MARGIN = 0.03;
  const float MAX_FILL_LEVEL = 0.78;
  // A lighter solid has more grain.
  const float GRAIN_FACTOR = 1.16;
  // A camera's sharpening leaves ripples around text, with up to this share of its contrast.
  const float RINGING_SHARE = 0.25;

  // Light text on the area stays white.
  float computeSolidThreshold(float darkLuma, float lightLuma, float paperLuma) {
    float fillLuma = GRAIN_FACTOR * darkLuma + (SOLID_MARGIN + 3 * noise) * paperLuma;
    return max(mix(darkLuma, lightLuma, 0.55), min(fillLuma, MAX_FILL_LEVEL * paperLuma));
  }

  // Noise exaggerates a stroke's contrast, so its edge lies at a smaller share of that contrast.
  float computeStrokeThreshold(float strokeLuma, float backgroundLuma) {
    float edgeShare = max(0.31, 0.38 - 2 * noise);
    float noiseLuma = (1 - max(0.05, 2 * noise)) * backgroundLuma;
    return min(mix(backgroundLuma, strokeLuma, edgeShare), noiseLuma);
  }

  half4 main(float2 cell) {
    float backgroundLuma = dot(background.eval(cell).rgb, LUMA);
    float strokeLuma = dot(nearbyStrokeMinimum.eval(cell).rgb, LUMA);
    float paperLuma = max(0.1, dot(paperColors.eval(cell).rgb, LUMA));
    float threshold = 0;
    bool isSolid = solidMask.eval(cell).a > 0.5 || backgroundLuma < BLACK_LEVEL * paperLuma;
    if (isSolid) {
      float lightLuma = dot(localMaximum.eval(cell).rgb, LUMA);
      float darkLuma = (backgroundLuma + min(strokeLuma, backgroundLuma)) / 2;
      threshold = computeSolidThreshold(darkLuma, lightLuma, paperLuma);
    } else if (strokeLuma < 0.95 * backgroundLuma) {
      float fartherLuma = dot(fartherStrokeMinimum.eval(cell).rgb, LUMA);
      float ringingLuma = mix(backgroundLuma, fartherLuma, RINGING_SHARE);
      threshold = min(computeStrokeThreshold(strokeLuma, backgroundLuma), ringingLuma);
    }
    // Sharpening would amplify the noise of degraded paper, and the grain of a solid area.
    return half4(threshold, isSolid ? 0 : saturate(1 - 30 * noise), 0, 1);
  }`;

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
  const solidMask = await findSolidFills(analysis.levels.pixels, yieldIfDue);
  const strokes = await detectStrokes(scope, analysis, yieldIfDue);
  const strokeInputs = [analysis.cellMinimum, createAlphaImage(scope, strokes.mask)];
  const strokeMinimum = applyShader(scope, gridSize, STROKE_MINIMUM_SKSL, strokeInputs);
  const nearbyStrokeMinimum = erodeImage(scope, strokeMinimum, 1);
  const inputs = [
    analysis.background,
    nearbyStrokeMinimum,
    erodeImage(scope, nearbyStrokeMinimum, 1),
    analysis.localMaximum,
    analysis.illumination.paperColors,
    createAlphaImage(scope, solidMask),
  ];
  return applyShader(scope, gridSize, THRESHOLD_SKSL, inputs, [strokes.noise]);
}
