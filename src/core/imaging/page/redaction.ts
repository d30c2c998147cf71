import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Rect, Size } from '../../model/geometry';
import type { PageGeometry } from '../../model/page';
import { chainHomographies, createScaling, invertHomography } from '../geometry/homography';
import { computePageSize, createSourceToPage } from '../pageTransform';
import { getImageSize, roundRectOutward } from '../skia/imageSize';
import { createPaint, renderImage } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';

/** In pixels. It covers the source pixels that a slanted rectangle only grazes. */
const REDACTION_MARGIN = 1;

/** Paints `redactionRects` black on a page of `pageSize`, rounded outward. */
export function paintRedactions(
  scope: SkiaScope,
  canvas: SkCanvas,
  pageSize: Size,
  redactionRects: Rect[],
): void {
  const paint = createPaint(scope);
  for (const rect of redactionRects) {
    canvas.drawRect(roundRectOutward(rect, pageSize, REDACTION_MARGIN), paint);
  }
}

/**
 * A copy of `source` that is black under `redactionRects`, which are in page coordinates. Painting
 * the page instead would be too late: resampling mixes hidden pixels into their neighbors.
 */
export function redactSource(
  scope: SkiaScope,
  source: SkImage,
  geometry: PageGeometry,
  redactionRects: Rect[],
): SkImage {
  if (redactionRects.length === 0) return source;
  const sourceSize = getImageSize(source);
  const pageSize = computePageSize(sourceSize, geometry);
  const pagePixelsToSourcePixels = chainHomographies(
    invertHomography(createScaling(pageSize)),
    invertHomography(createSourceToPage(sourceSize, geometry)),
    createScaling(sourceSize),
  );
  return renderImage(scope, sourceSize, (canvas) => {
    canvas.drawImage(source, 0, 0);
    canvas.concat(pagePixelsToSourcePixels);
    paintRedactions(scope, canvas, pageSize, redactionRects);
  });
}
