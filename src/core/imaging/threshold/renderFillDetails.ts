import type { SkImage } from '@shopify/react-native-skia';
import { LUMA_SKSL } from '../color';
import type { PageAnalysis } from '../layers/analyzePage';
import { applyShader, renderShader } from '../skia/renderImage';
import { createRuntimeShader, sampleLinear, sampleNearest } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';

/**
 * The channels of `FillDetails.amplitudes`. An amplitude is a difference in luma from the local
 * mean. It is stored as its square root, which resolves a fraction of one level. `brightness` is
 * the fill's brightest channel over the paper's luma, and 0 outside the interior of the fills.
 */
export const AMPLITUDE_CHANNELS = { light: 0, dark: 1, brightness: 2 };

/** Red is 1 in a fill's interior: off its edge and off clear light text. Green is `brightness`. */
const INTERIOR_SKSL = `
  uniform shader fillLevels;
  uniform shader localMaximum;
  uniform shader paperColors;
  ${LUMA_SKSL}

  // As a share of the paper's luma.
  const float MAX_FAINT_CONTRAST = 0.2;

  half4 main(float2 cell) {
    float fillLevel = fillLevels.eval(cell).a;
    float3 color = localMaximum.eval(cell).rgb / (dot(paperColors.eval(cell).rgb, LUMA) + 0.001);
    bool isInterior = fillLevel > 0 && dot(color, LUMA) < fillLevel + MAX_FAINT_CONTRAST;
    return half4(isInterior ? 1 : 0, saturate(max(color.r, max(color.g, color.b))), 0, 1);
  }`;

const LOCAL_MEAN_SKSL = `
  uniform shader cellMean;
  uniform shader interior;
  uniform shader fillLevels;

  // In square cells.
  const float VARIANCE = 1.25;

  half4 computeInteriorMean(float2 cell) {
    float4 sum = 0.001 * cellMean.eval(cell);
    for (float y = -2; y <= 2; y++) {
      for (float x = -2; x <= 2; x++) {
        float2 other = cell + float2(x, y);
        sum += exp(-(x * x + y * y) / (2 * VARIANCE)) * interior.eval(other).r * cellMean.eval(other);
      }
    }
    return sum / sum.a;
  }

  half4 main(float2 cell) {
    return fillLevels.eval(cell).a > 0 ? computeInteriorMean(cell) : cellMean.eval(cell);
  }`;

const AMPLITUDE_SKSL = `
  uniform shader quarterImage;
  uniform shader localMean;
  uniform shader interior;
  ${LUMA_SKSL}

  half4 measureCell(float2 cell) {
    float2 amplitudes = float2(0);
    for (float y = -0.25; y < 0.5; y += 0.5) {
      for (float x = -0.25; x < 0.5; x += 0.5) {
        float2 position = cell + float2(x, y);
        float detail = dot(quarterImage.eval(position).rgb - localMean.eval(position).rgb, LUMA);
        amplitudes = max(amplitudes, float2(detail, -detail));
      }
    }
    return half4(sqrt(amplitudes), interior.eval(cell).g, 1);
  }

  half4 main(float2 cell) {
    return interior.eval(cell).r > 0 ? measureCell(cell) : half4(0, 0, 0, 1);
  }`;

/** Maps of the cells. */
interface FillDetails {
  /** Subtracting this from a fill removes the gradient of a shadow, and leaves text and grain. */
  localMean: SkImage;
  amplitudes: SkImage;
}

export function renderFillDetails(
  scope: SkiaScope,
  { pyramid: { gridSize, quarterImage, localMaximum }, illumination, cellMean }: PageAnalysis,
  fillLevels: SkImage,
): FillDetails {
  const interiorInputs = [fillLevels, localMaximum, illumination.paperColors];
  const interior = applyShader(scope, gridSize, INTERIOR_SKSL, interiorInputs);
  const localMean = applyShader(scope, gridSize, LOCAL_MEAN_SKSL, [cellMean, interior, fillLevels]);
  const amplitudeShader = createRuntimeShader(scope, AMPLITUDE_SKSL, [
    sampleLinear(scope, quarterImage, gridSize),
    sampleLinear(scope, localMean, gridSize),
    sampleNearest(scope, interior),
  ]);
  return { localMean, amplitudes: renderShader(scope, gridSize, amplitudeShader) };
}
