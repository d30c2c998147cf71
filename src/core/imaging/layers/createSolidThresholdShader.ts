import type { SkImage, SkShader } from '@shopify/react-native-skia';
import { LUMA_SKSL } from '../color';
import { createRuntimeShader, sampleNearest } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';
import type { PageAnalysis } from './analyzePage';

const SOLID_THRESHOLD_SKSL = `
  uniform shader background;
  uniform shader cellMinimum;
  uniform shader localMaximum;
  uniform shader paperColors;
  uniform shader solidMask;
  uniform float noise;
  ${LUMA_SKSL}

  // The edge of text lies at these shares of its contrast.
  const float LIGHT_EDGE_SHARE = 0.5;
  const float DARK_EDGE_SHARE = 0.44;
  // A narrower solid is a bold letter, whose darker core is no text.
  const float MIN_BAR_COVERAGE = 0.75;

  // Levels are shares of the paper's luma.
  const float MAX_FILL_LEVEL = 0.78;
  const float MIN_TOLERANCE = 0.01;
  // A lighter fill is more uneven.
  const float TOLERANCE_PER_LEVEL = 0.06;

  // In a picture or a bold letter, no cell is flatter than this.
  const float MAX_FLAT_DIFFERENCE = 0.05;

  float computeWeight(float difference) {
    return pow(0.012 / (0.012 + difference), 4);
  }

  struct Fill {
    float level;
    // How far the fill's pixels deviate from its level.
    float grain;
    // The share of the nearby cells that are solid.
    float coverage;
  };

  // Nearby cells count the more, the flatter they are and the closer to this cell's background.
  Fill measureFill(float2 cell, float3 toLevel, float backgroundLevel, float fallbackLevel) {
    float3 sum = computeWeight(MAX_FLAT_DIFFERENCE) * float3(fallbackLevel, 0, 1);
    float solidCount = 0;
    for (float y = -4; y <= 4; y += 2) {
      for (float x = -4; x <= 4; x += 2) {
        float2 other = cell + float2(x, y);
        float isSolid = solidMask.eval(other).a;
        float light = dot(localMaximum.eval(other).rgb, toLevel);
        float dark = dot(cellMinimum.eval(other).rgb, toLevel);
        float weight = computeWeight(abs(light - dark) + 0.2 * abs(light - backgroundLevel));
        weight *= isSolid * step(dark, MAX_FILL_LEVEL);
        sum += weight * float3((light + dark) / 2, (light - dark) / 2, 1);
        solidCount += isSolid;
      }
    }
    return Fill(sum.x / sum.z, sum.y / sum.z, solidCount / 25);
  }

  half3 findDarkestColor(float2 cell) {
    half4 darkest = half4(1);
    for (float y = -1; y <= 1; y++) {
      for (float x = -1; x <= 1; x++) darkest = min(darkest, cellMinimum.eval(cell + float2(x, y)));
    }
    return darkest.rgb;
  }

  half4 main(float2 cell) {
    float paperLuma = max(0.1, dot(paperColors.eval(cell).rgb, LUMA));
    float3 toLevel = LUMA / paperLuma;
    float backgroundLevel = dot(background.eval(cell).rgb, toLevel);
    float darkestLevel = dot(findDarkestColor(cell), toLevel);
    Fill fill = measureFill(cell, toLevel, backgroundLevel, (backgroundLevel + darkestLevel) / 2);
    float level = fill.level;
    float tolerance = MIN_TOLERANCE + TOLERANCE_PER_LEVEL * level + fill.grain + 1.5 * noise;
    float lightContrast = dot(localMaximum.eval(cell).rgb, toLevel) - level;
    float darkContrast = level - darkestLevel;

    float maxFillLevel = min(level + tolerance, MAX_FILL_LEVEL);
    float upper = max(level + LIGHT_EDGE_SHARE * lightContrast, maxFillLevel);
    float lower = 0;
    // A darker patch, such as a redaction, is its own background.
    bool hasDarkStroke = min(level, backgroundLevel) - darkestLevel > tolerance;
    // Light text and the fill's edge have a dark rim, with less contrast than their own.
    if (hasDarkStroke && darkContrast > 2 * lightContrast && fill.coverage > MIN_BAR_COVERAGE) {
      upper = level + darkContrast;
      lower = level - DARK_EDGE_SHARE * darkContrast;
    }
    return half4(upper * paperLuma, 0, lower * paperLuma, 1);
  }`;

/**
 * The thresholds of a cell on a solid fill, in the channels of `renderThresholds`. Only the fill's
 * own range of lumas is black, so that both lighter and darker text on it become white.
 */
export function createSolidThresholdShader(
  scope: SkiaScope,
  { pyramid, illumination, background, cellMinimum }: PageAnalysis,
  solidMask: SkImage,
  noise: number,
): SkShader {
  const images = [
    background,
    cellMinimum,
    pyramid.localMaximum,
    illumination.paperColors,
    solidMask,
  ];
  const children = images.map((image) => sampleNearest(scope, image));
  return createRuntimeShader(scope, SOLID_THRESHOLD_SKSL, children, [noise]);
}
