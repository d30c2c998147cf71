import type { Point, Size } from '../model/geometry';

/** Converts a normalized point to photo pixels. Two decimals keep the stroke file small. */
export function mapToPhotoPixels({ x, y }: Point, { width, height }: Size): Point {
  'worklet';
  return { x: Math.round(x * width * 100) / 100, y: Math.round(y * height * 100) / 100 };
}

/** The gesture clamps a touch outside the photo to its edge. */
export function isInsidePhoto({ x, y }: Point): boolean {
  'worklet';
  return x > 0 && x < 1 && y > 0 && y < 1;
}
