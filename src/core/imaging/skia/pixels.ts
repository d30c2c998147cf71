import type { SkImage } from '@shopify/react-native-skia';
import {
  AlphaType,
  ColorType,
  ImageFormat,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';
import type { Point, Size } from '../../model/geometry';
import type { JpegImage } from '../../model/pageLayers';
import { getImageSize } from './imageSize';
import type { SkiaScope } from './SkiaScope';

/** Four bytes a pixel, row by row, with premultiplied alpha. */
export interface RgbaPixels extends Size {
  rgba: Uint8Array;
}

/** One byte a pixel, row by row. */
export interface GrayPixels extends Size {
  values: Uint8Array;
}

const RGBA_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
const ALPHA_FORMAT = { colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };

export function readPixels(image: SkImage): RgbaPixels {
  const { width, height } = getImageSize(image);
  const rgba = image.readPixels(0, 0, { width, height, ...RGBA_FORMAT });
  if (!rgba) throw new Error(`readPixels failed for width ${width}, height ${height}`);
  return { width, height, rgba: rgba as Uint8Array };
}

function createImage(
  scope: SkiaScope,
  { width, height }: Size,
  format: typeof RGBA_FORMAT,
  bytes: Uint8Array,
): SkImage {
  const data = scope.own(scope.skia.Data.fromBytes(bytes));
  const image = scope.skia.Image.MakeImage(
    { width, height, ...format },
    data,
    bytes.length / height,
  );
  if (!image) throw new Error(`MakeImage failed for width ${width}, height ${height}`);
  return scope.own(image);
}

export function createRgbaImage(scope: SkiaScope, pixels: RgbaPixels): SkImage {
  return createImage(scope, pixels, RGBA_FORMAT, pixels.rgba);
}

/** Shaders read the values from the alpha channel. */
export function createAlphaImage(scope: SkiaScope, pixels: GrayPixels): SkImage {
  return createImage(scope, pixels, ALPHA_FORMAT, pixels.values);
}

/** `quality` is 1..100. */
export function encodeJpeg(image: SkImage, quality: number): JpegImage {
  const { width, height } = getImageSize(image);
  // The native implementation returns null on failure, although its type does not say so.
  const bytes: Uint8Array | null = image.encodeToBytes(ImageFormat.JPEG, quality);
  if (!bytes) throw new Error(`encodeToBytes failed for width ${width}, height ${height}`);
  return { width, height, bytes };
}

/** The index of the pixel that contains `x`, `y`, or -1 outside the image. */
export function getPixelIndex({ width, height }: Size, x: number, y: number): number {
  return x >= 0 && x < width && y >= 0 && y < height ? (y | 0) * width + (x | 0) : -1;
}

export function getPixelPosition({ width }: Size, pixelIndex: number): Point {
  return { x: pixelIndex % width, y: Math.floor(pixelIndex / width) };
}
