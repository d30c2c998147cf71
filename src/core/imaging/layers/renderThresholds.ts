import type { SkImage } from '@shopify/react-native-skia';
import type { YieldIfDue } from '../../model/timeSlice';
import { LUMA_SKSL } from '../color';
import { erodeImage } from '../skia/morphology';
import { createAlphaImage } from '../skia/pixels';
import { applyShader, renderShader } from '../skia/renderImage';
import { createRuntimeShader, sampleNearest } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';
import type { PageAnalysis } from './analyzePage';
import { createSolidThresholdShader } from './createSolidThresholdShader';
import { detectStrokes } from './detectStrokes';
import { findSolidFills } from './findSolidFills';
import { measureContrasts, SHADOW_NOISE_SKSL } from './measureContrasts';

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
  uniform shader paperColors;
  uniform shader solidMask;
  uniform shader solidThresholds;
  uniform float litNoise;
  ${SHADOW_NOISE_SKSL}
  ${LUMA_SKSL}

  // A background below this share of the paper's luma is always solid.
  const float BLACK_LEVEL = 0.3;
  // A stroke's edge lies at this share of its contrast.
  const float EDGE_SHARE = 0.31;
  // A camera's sharpening leaves ripples around text, with up to this share of its contrast.
  const float RINGING_SHARE = 0.25;

  // The darkest stroke within two cells' distance.
  float findFartherLuma(float2 cell) {
    half4 falling = min(nearbyStrokeMinimum.eval(cell - 1), nearbyStrokeMinimum.eval(cell + 1));
    half4 rising = min(
      nearbyStrokeMinimum.eval(cell + float2(-1, 1)),
      nearbyStrokeMinimum.eval(cell + float2(1, -1)));
    return dot(min(falling, rising).rgb, LUMA);
  }

  half4 computeStrokeThresholds(float2 cell, float strokeLuma, float backgroundLuma, float noise) {
    float edgeLuma = mix(backgroundLuma, strokeLuma, EDGE_SHARE);
    float ringingLuma = mix(backgroundLuma, findFartherLuma(cell), RINGING_SHARE);
    float noiseLuma = (1 - max(0.05, 1.5 * noise)) * backgroundLuma;
    // Sharpening would amplify the noise of degraded paper and of a deep shadow.
    float sharpening = saturate(1 - 30 * noise);
    return half4(min(edgeLuma, min(ringingLuma, noiseLuma)), sharpening, 0, 1);
  }

  half4 main(float2 cell) {
    float backgroundLuma = dot(background.eval(cell).rgb, LUMA);
    float strokeLuma = dot(nearbyStrokeMinimum.eval(cell).rgb, LUMA);
    float paperLuma = max(0.1, dot(paperColors.eval(cell).rgb, LUMA));
    float noise = litNoise + computeShadowNoise(paperLuma);
    bool isSolid = solidMask.eval(cell).a > 0.5 || backgroundLuma < BLACK_LEVEL * paperLuma;
    half4 strokeThresholds = strokeLuma < 0.95 * backgroundLuma
      ? computeStrokeThresholds(cell, strokeLuma, backgroundLuma, noise)
      : half4(0, 0, 0, 1);
    return isSolid ? solidThresholds.eval(cell) : strokeThresholds;
  }`;

/**
 * For each cell, a pixel is black when its luma is at least blue and below red, which is 0 in a
 * blank cell. Green is the amount of sharpening to apply first.
 */
export async function renderThresholds(
  scope: SkiaScope,
  analysis: PageAnalysis,
  yieldIfDue: YieldIfDue,
): Promise<SkImage> {
  const { gridSize } = analysis.pyramid;
  const solidMask = createAlphaImage(
    scope,
    await findSolidFills(analysis.levels.pixels, yieldIfDue),
  );
  const contrasts = measureContrasts(analysis);
  await yieldIfDue();
  const strokeMask = await detectStrokes(scope, analysis, contrasts, yieldIfDue);
  const strokeInputs = [analysis.cellMinimum, createAlphaImage(scope, strokeMask)];
  const strokeMinimum = applyShader(scope, gridSize, STROKE_MINIMUM_SKSL, strokeInputs);
  const nearbyStrokeMinimum = erodeImage(scope, strokeMinimum, 1);
  const inputs = [
    analysis.background,
    nearbyStrokeMinimum,
    analysis.illumination.paperColors,
    solidMask,
  ];
  const children = [
    ...inputs.map((image) => sampleNearest(scope, image)),
    createSolidThresholdShader(scope, analysis, solidMask, contrasts.noise),
  ];
  const uniforms = [contrasts.noise, ...contrasts.shadowNoise];
  return renderShader(
    scope,
    gridSize,
    createRuntimeShader(scope, THRESHOLD_SKSL, children, uniforms),
  );
}
