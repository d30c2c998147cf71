import type { RgbaPixels } from '../skia/pixels';

const SAMPLE_STRIDE = 7;

/** The contrast of a cell's darkest stroke in its darkest channel, 0..1. */
export function getStrokeContrast({ rgba }: RgbaPixels, cellIndex: number): number {
  const offset = 4 * cellIndex;
  return 1 - Math.min(rgba[offset], rgba[offset + 1], rgba[offset + 2]) / 255;
}

export function estimateNoiseContrast(strokePixels: RgbaPixels): number {
  const sampleCount = Math.ceil((strokePixels.width * strokePixels.height) / SAMPLE_STRIDE);
  const contrasts = new Float32Array(sampleCount)
    .map((_, index) => getStrokeContrast(strokePixels, index * SAMPLE_STRIDE))
    .sort();
  const getQuantile = (share: number): number => contrasts[Math.floor(share * sampleCount)];
  return Math.min(0.08 + 4 * getQuantile(0.25), Math.max(0.15, 0.5 * getQuantile(0.99)));
}
