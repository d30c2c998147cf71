import { decode } from 'jpeg-js';
import { getPixelColor, type Color } from '../../src/core/imaging/color';
import type { RgbaPixels } from '../../src/core/imaging/skia/pixels';
import type { Point, Rect, Size } from '../../src/core/model/geometry';
import type { Bitmap, JpegImage } from '../../src/core/model/pageLayers';

export const WHOLE_PAGE: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** Decodes with jpeg-js, which shares no code with Skia. */
export function decodeJpeg({ bytes }: JpegImage): RgbaPixels {
  const { width, height, data } = decode(bytes, { useTArray: true });
  return { width, height, rgba: data };
}

/** `rect` without a quarter of its width and height on each side. */
export function getRectCenter({ x, y, width, height }: Rect): Rect {
  return { x: x + width / 4, y: y + height / 4, width: width / 2, height: height / 2 };
}

/** The pixels that a normalized `rect` touches. */
function listPixels({ width, height }: Size, rect: Rect): Point[] {
  const points: Point[] = [];
  for (let y = Math.floor(rect.y * height); y < Math.min(1, rect.y + rect.height) * height; y++) {
    for (let x = Math.floor(rect.x * width); x < Math.min(1, rect.x + rect.width) * width; x++)
      points.push({ x, y });
  }
  return points;
}

export function listColors(pixels: RgbaPixels, rect: Rect): Color[] {
  return listPixels(pixels, rect).map(({ x, y }) => getPixelColor(pixels, y * pixels.width + x));
}

export function measureMeanColor(pixels: RgbaPixels, rect: Rect): Color {
  const colors = listColors(pixels, rect);
  return [0, 1, 2].map(
    (channel) => colors.reduce((sum, color) => sum + color[channel], 0) / colors.length,
  ) as Color;
}

/** The largest difference in any channel between the mean color of `rect` and `expected`. */
export function measureColorError(pixels: RgbaPixels, rect: Rect, expected: number[]): number {
  return Math.max(
    ...measureMeanColor(pixels, rect).map((value, channel) => Math.abs(value - expected[channel])),
  );
}

/** The lowest and the highest value of any channel in `rect`. */
export function measureRange(pixels: RgbaPixels, rect: Rect): { min: number; max: number } {
  const values = Uint8Array.from(listColors(pixels, rect).flat()).sort();
  return { min: values[0], max: values[values.length - 1] };
}

export function isBitSet({ width, bits }: Bitmap, x: number, y: number): boolean {
  return (bits[y * Math.ceil(width / 8) + (x >> 3)] & (0x80 >> (x & 7))) !== 0;
}

export function measureBlackShare(bitmap: Bitmap, rect: Rect): number {
  const points = listPixels(bitmap, rect);
  return points.filter(({ x, y }) => isBitSet(bitmap, x, y)).length / points.length;
}
