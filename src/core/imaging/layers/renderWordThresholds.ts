import type { SkImage } from '@shopify/react-native-skia';
import { LUMA_SKSL } from '../color';
import { erodeImage } from '../skia/morphology';
import { applyShader } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';
import type { PageAnalysis } from './analyzePage';

/** In cells. No part of a word's box is farther from its letters. */
const LETTER_DISTANCE = 3;

const WORD_THRESHOLD_SKSL = `
  uniform shader thresholds;
  uniform shader localMaximum;
  uniform shader letterColors;
  ${LUMA_SKSL}

  const float MIN_DEPTH_SHARE = 0.24;
  // A redaction has a luma of 0, and stays in the mask.
  const float MIN_THRESHOLD = 0.02;

  half4 main(float2 cell) {
    float3 limit = mix(localMaximum.eval(cell).rgb, letterColors.eval(cell).rgb, MIN_DEPTH_SHARE);
    half4 threshold = thresholds.eval(cell);
    return half4(min(threshold.r, max(MIN_THRESHOLD, dot(limit, LUMA))), threshold.gba);
  }`;

/** `thresholds` without the pale strokes beside dark ones, such as a rule that crosses a word. */
export function renderWordThresholds(
  scope: SkiaScope,
  { pyramid, cellMinimum }: PageAnalysis,
  thresholds: SkImage,
): SkImage {
  const inputs = [
    thresholds,
    pyramid.localMaximum,
    erodeImage(scope, cellMinimum, LETTER_DISTANCE),
  ];
  return applyShader(scope, pyramid.gridSize, WORD_THRESHOLD_SKSL, inputs);
}
