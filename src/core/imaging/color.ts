import { computeQuantile } from './computeQuantile';
import type { RgbaPixels } from './skia/pixels';

/** Red, green and blue, each 0..255. */
export type Color = [number, number, number];

/** Blue weighs more than in BT.601 luma, so that yellow and orange strokes keep some contrast. */
const LUMA_WEIGHTS = [0.3, 0.5, 0.2];

/** Declares `LUMA` in a shader: `dot(color, LUMA)` equals `computeLuma`. */
export const LUMA_SKSL = `const float3 LUMA = float3(${LUMA_WEIGHTS.join(', ')});`;

/** The hue shift that ambient light can cause in a shadow, for each unit of log darkening. */
const SHADOW_HUE_SHIFT = 0.5;

export function computeLuma(color: Color): number {
  return color[0] * LUMA_WEIGHTS[0] + color[1] * LUMA_WEIGHTS[1] + color[2] * LUMA_WEIGHTS[2];
}

export function getPixelColor({ rgba }: RgbaPixels, pixelIndex: number): Color {
  return [rgba[4 * pixelIndex], rgba[4 * pixelIndex + 1], rgba[4 * pixelIndex + 2]];
}

/** The largest difference in one channel. */
export function computeColorDistance(first: Color, second: Color): number {
  return Math.max(
    Math.abs(first[0] - second[0]),
    Math.abs(first[1] - second[1]),
    Math.abs(first[2] - second[2]),
  );
}

/** The median of each channel. `colors` must not be empty. */
export function computeMedianColor(colors: Color[]): Color {
  const computeChannelMedian = (channel: number): number =>
    computeQuantile(
      colors.map((color) => color[channel]),
      0.5,
    );
  return [computeChannelMedian(0), computeChannelMedian(1), computeChannelMedian(2)];
}

/**
 * Whether `color` can be the surface `reference` under other light. `hueTolerance` is the allowed
 * spread of the channels' log ratios at equal brightness.
 */
export function isSameSurface(color: Color, reference: Color, hueTolerance: number): boolean {
  const red = Math.log((reference[0] + 1) / (color[0] + 1));
  const green = Math.log((reference[1] + 1) / (color[1] + 1));
  const blue = Math.log((reference[2] + 1) / (color[2] + 1));
  const darkening = Math.min(red, green, blue);
  const hueShift = Math.max(red, green, blue) - darkening;
  return hueShift <= hueTolerance + SHADOW_HUE_SHIFT * Math.max(0, darkening);
}
