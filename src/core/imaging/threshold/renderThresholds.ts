import type { SkImage } from '@shopify/react-native-skia';
import { LUMA_SKSL } from '../color';
import type { PageAnalysis } from '../layers/analyzePage';
import { dilateImage, erodeImage } from '../skia/morphology';
import { applyShader } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';
import { SHADOW_NOISE_SKSL, type PageContrasts } from './measureContrasts';

/** Red is the luma of the stroke's edge, and green the stroke's depth, or 0 without a stroke. */
const EDGE_SKSL = `
  uniform shader background;
  uniform shader cellMinimum;
  uniform shader strokeMask;
  ${LUMA_SKSL}

  // A stroke's edge lies at this share of its depth.
  const float EDGE_SHARE = 0.34;

  half4 main(float2 cell) {
    float backgroundLuma = dot(background.eval(cell).rgb, LUMA);
    float strokeLuma = dot(cellMinimum.eval(cell).rgb, LUMA);
    float depth = saturate(backgroundLuma - strokeLuma);
    // A redaction is pure black, and counts even where its contrast is low.
    bool isStroke = strokeMask.eval(cell).a > 0.5 || strokeLuma == 0;
    return half4(backgroundLuma - EDGE_SHARE * depth, isStroke ? depth : 0, 0, 1);
  }`;

const THRESHOLD_SKSL = `
  uniform shader edges;
  uniform shader enclosingEdges;
  uniform shader background;
  uniform shader localMinimum;
  uniform shader localMaximum;
  uniform shader paperColors;
  uniform shader fillLevels;
  uniform float litNoise;
  ${SHADOW_NOISE_SKSL}
  ${LUMA_SKSL}

  const float NEIGHBOR_WEIGHT = 0.3;
  // A camera's sharpening leaves ripples between lines of text, with up to this share of its depth.
  const float RINGING_SHARE = 0.27;
  const float MIN_EDGE_CONTRAST = 0.014;

  // A clear stroke is sharpened, and one whose edge is not far above the noise is smoothed.
  const float MAX_DETAIL_GAIN = 2;
  const float MIN_DETAIL_GAIN = 0.5;
  const float MAX_NOISE_RATIO = 0.3;

  // Levels are shares of the paper's luma. A background below the first is always solid.
  const float BLACK_LEVEL = 0.3;
  const float MAX_FILL_LEVEL = 0.85;
  const float FILL_UNEVENNESS = 0.1;
  const float FILL_EDGE_SHARE = 0.44;

  // The mean of the nearby edges' lumas, in which the deeper strokes count for more.
  float computeStrokeThreshold(float2 cell, float backgroundLuma) {
    float2 sum = float2(0);
    for (float y = -1; y <= 1; y++) {
      for (float x = -1; x <= 1; x++) {
        float2 edge = edges.eval(cell + float2(x, y)).rg;
        sum += pow(NEIGHBOR_WEIGHT, abs(x) + abs(y)) * edge.g * edge.g * float2(edge.r, 1);
      }
    }
    float ringingDepth = RINGING_SHARE * enclosingEdges.eval(cell).g;
    float minDepth = max(ringingDepth, MIN_EDGE_CONTRAST * backgroundLuma);
    return sum.y > 0 ? min(sum.x / sum.y, backgroundLuma - minDepth) : 0;
  }

  float computeFillThreshold(float2 cell, float paperLuma, float noise) {
    float fillLuma = dot(localMinimum.eval(cell).rgb, LUMA);
    float edgeLuma = mix(dot(localMaximum.eval(cell).rgb, LUMA), fillLuma, FILL_EDGE_SHARE);
    float maxFillLuma = fillLuma + (FILL_UNEVENNESS + noise) * paperLuma;
    return max(edgeLuma, min(maxFillLuma, MAX_FILL_LEVEL * paperLuma));
  }

  half4 main(float2 cell) {
    float backgroundLuma = dot(background.eval(cell).rgb, LUMA);
    float paperLuma = max(0.1, dot(paperColors.eval(cell).rgb, LUMA));
    float noise = litNoise + computeShadowNoise(paperLuma);
    bool isSolid = fillLevels.eval(cell).a > 0 || backgroundLuma < BLACK_LEVEL * paperLuma;
    float threshold = isSolid
      ? computeFillThreshold(cell, paperLuma, noise)
      : computeStrokeThreshold(cell, backgroundLuma);
    float edgeContrast = 1 - threshold / (dot(localMaximum.eval(cell).rgb, LUMA) + 0.001);
    float noiseRatio = noise / max(MIN_EDGE_CONTRAST, abs(edgeContrast));
    float detailGain = mix(MAX_DETAIL_GAIN, MIN_DETAIL_GAIN, saturate(noiseRatio / MAX_NOISE_RATIO));
    return half4(threshold, detailGain / 2, 0, 1);
  }`;

interface ThresholdInputs {
  contrasts: PageContrasts;
  strokeMask: SkImage;
  fillLevels: SkImage;
}

/**
 * A map of the cells, to be interpolated. A pixel is black when its luma is below red, which is 0
 * in a blank cell. Green is half the factor by which fine detail is multiplied first.
 */
export function renderThresholds(
  scope: SkiaScope,
  { pyramid, illumination, background, cellMinimum, cellMean }: PageAnalysis,
  { contrasts, strokeMask, fillLevels }: ThresholdInputs,
): SkImage {
  const { gridSize, localMaximum } = pyramid;
  const edges = applyShader(scope, gridSize, EDGE_SKSL, [background, cellMinimum, strokeMask]);
  const inputs = [
    edges,
    erodeImage(scope, dilateImage(scope, edges, 2), 2),
    background,
    erodeImage(scope, cellMean, 1),
    localMaximum,
    illumination.paperColors,
    fillLevels,
  ];
  const uniforms = [contrasts.noise, ...contrasts.shadowNoise];
  return applyShader(scope, gridSize, THRESHOLD_SKSL, inputs, uniforms);
}
