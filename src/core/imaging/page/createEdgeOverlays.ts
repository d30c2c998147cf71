import type { SkImage } from '@shopify/react-native-skia';
import type { Quad } from '../../model/geometry';
import type { YieldIfDue } from '../../model/timeSlice';
import { computeCropSize } from '../geometry/computeCropSize';
import {
  chainHomographies,
  createScaling,
  createSquareToQuad,
  invertHomography,
  type Homography,
} from '../geometry/homography';
import { getImageSize } from '../skia/imageSize';
import { createRgbaImage, readPixels } from '../skia/pixels';
import { renderImage } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';
import { coverSlivers, STRIP_OUTSET, STRIP_PIXEL_DEPTH, STRIP_SIZE } from './coverSlivers';
import { drawWarpedImage, type Overlay } from './renderPageImage';

/** Maps the normalized coordinates of the left, right, top and bottom strip to the source's. */
function listStripTransforms(source: SkImage, corners: Quad): Homography[] {
  const { width, height } = computeCropSize(getImageSize(source), corners);
  const pixelDepth = STRIP_PIXEL_DEPTH * Math.min(width, height);
  const [depth, outset] = [STRIP_SIZE.width * pixelDepth, STRIP_OUTSET * pixelDepth];
  return [
    [depth / width, 0, -outset / width, 0, 1, 0, 0, 0, 1],
    [-depth / width, 0, 1 + outset / width, 0, 1, 0, 0, 0, 1],
    [0, 1, 0, depth / height, 0, -outset / height, 0, 0, 1],
    [0, 1, 0, -depth / height, 0, 1 + outset / height, 0, 0, 1],
  ].map((stripToCrop) => chainHomographies(stripToCrop, createSquareToQuad(corners)));
}

/**
 * Paper is never quite flat, so a crop with straight sides includes slivers of the table. Returns
 * overlays that cover them with the color of the adjacent paper.
 */
export async function createEdgeOverlays(
  scope: SkiaScope,
  source: SkImage,
  corners: Quad | null,
  yieldIfDue: YieldIfDue,
): Promise<Overlay[]> {
  if (!corners) return [];
  const overlays: Overlay[] = [];
  for (const toSource of listStripTransforms(source, corners)) {
    const toStrip = chainHomographies(invertHomography(toSource), createScaling(STRIP_SIZE));
    const strip = renderImage(scope, STRIP_SIZE, (canvas) =>
      drawWarpedImage(canvas, source, toStrip),
    );
    overlays.push({ image: createRgbaImage(scope, coverSlivers(readPixels(strip))), toSource });
    await yieldIfDue();
  }
  return overlays;
}
