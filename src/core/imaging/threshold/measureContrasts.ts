import { computeLuma, getPixelColor } from '../color';
import { computeQuantile } from '../computeQuantile';
import { sampleImageIndices } from '../regions';
import { readPixels } from '../skia/pixels';
import type { PageAnalysis } from '../layers/analyzePage';

const SAMPLE_COUNT = 6000;
/** Even on a dense page, this share of the cells is blank. */
const BLANK_SHARE = 0.4;
const TEXT_QUANTILE = 0.99;
/** Paper with this share of the luma of the page's bright paper is fully lit. */
const MIN_LIT_RATIO = 0.8;
/** The share of the page, from its darkest paper, on which a shadow's noise is measured. */
const SHADOW_SHARE = 0.1;
/** On a more evenly lit page, a difference in noise is not caused by the light. */
const MIN_SHADOW_GAIN = 0.5;

/** Declares `computeShadowNoise` and its uniform, which takes `PageContrasts.shadowNoise`. */
export const SHADOW_NOISE_SKSL = `
  uniform float2 shadowNoise;

  float computeShadowNoise(float paperLuma) {
    return shadowNoise.y * max(0, shadowNoise.x / max(0.15, paperLuma) - 1);
  }`;

/** Contrasts and lumas are 0..1. */
export interface PageContrasts {
  /** The contrast of the page's darkest strokes. */
  text: number;
  /** The contrast of a blank, fully lit cell, from sensor noise and the paper's texture. */
  noise: number;
  /** Brightening a shadow to `litLuma` adds `noisePerGain` for each 100% of gain. */
  shadowNoise: [litLuma: number, noisePerGain: number];
}

export function measureContrasts({ illumination, strokeColors }: PageAnalysis): PageContrasts {
  const paperColors = readPixels(illumination.paperColors);
  const indices = sampleImageIndices(paperColors, SAMPLE_COUNT);
  const lumas = indices.map((index) => computeLuma(getPixelColor(paperColors, index)) / 255);
  const contrasts = indices.map(
    (index) => 1 - computeLuma(getPixelColor(strokeColors.pixels, index)) / 255,
  );
  const measureNoise = (minLuma: number, maxLuma: number): number =>
    computeQuantile(
      contrasts.filter((_, index) => lumas[index] >= minLuma && lumas[index] <= maxLuma),
      BLANK_SHARE,
    );

  const litLuma = MIN_LIT_RATIO * computeQuantile(lumas, 0.75);
  const noise = measureNoise(litLuma, Infinity);
  const shadowLuma = computeQuantile(lumas, SHADOW_SHARE);
  const addedNoise = Math.max(0, measureNoise(0, shadowLuma) - noise);
  const shadowGain = Math.max(MIN_SHADOW_GAIN, litLuma / (shadowLuma + 0.001) - 1);
  return {
    text: computeQuantile(contrasts, TEXT_QUANTILE),
    noise,
    shadowNoise: [litLuma, addedNoise / shadowGain],
  };
}
