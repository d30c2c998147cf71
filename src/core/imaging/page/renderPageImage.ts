import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { ClipOp, FilterMode, MipmapMode } from '@shopify/react-native-skia/lib/commonjs/skia/types';
import type { Rect, Size } from '../../model/geometry';
import type { PageGeometry } from '../../model/page';
import {
  chainHomographies,
  createScaling,
  invertHomography,
  mapQuad,
  type Homography,
} from '../geometry/homography';
import { computePageSize, createSourceToPage } from '../pageTransform';
import { getImageSize } from '../skia/imageSize';
import { renderImage } from '../skia/renderImage';
import { halveImage } from '../skia/resizeImage';
import type { SkiaScope } from '../skia/SkiaScope';
import { paintRedactions } from './redaction';

/** An image that is drawn over the source. `toSource` maps between normalized coordinates. */
export interface Overlay {
  image: SkImage;
  toSource: Homography;
}

/** `toCanvas` maps the normalized coordinates of `image` to the pixels of `canvas`. */
export function drawWarpedImage(
  canvas: SkCanvas,
  image: SkImage,
  toCanvas: Homography,
  filterMode = FilterMode.Linear,
): void {
  canvas.save();
  canvas.concat(chainHomographies(invertHomography(createScaling(getImageSize(image))), toCanvas));
  canvas.drawImageOptions(image, 0, 0, filterMode, MipmapMode.None);
  canvas.restore();
}

/**
 * Applies `geometry` in one resampling step. The area that deskewing adds is white.
 * `redactionRects` are painted last, so that they have sharp edges and no overlay covers them.
 */
export function renderPageImage(
  scope: SkiaScope,
  source: SkImage,
  geometry: PageGeometry,
  size: Size,
  { overlays = [], redactionRects = [] }: { overlays?: Overlay[]; redactionRects?: Rect[] } = {},
): SkImage {
  const sourceSize = getImageSize(source);
  const sourceToCanvas = chainHomographies(
    createSourceToPage(sourceSize, geometry),
    createScaling(size),
  );
  let reducedSource = source;
  const reduction = computePageSize(sourceSize, geometry).width / size.width;
  for (let remaining = reduction; remaining > 2; remaining /= 2) {
    reducedSource = halveImage(scope, reducedSource);
  }

  return renderImage(scope, size, (canvas) => {
    canvas.clear(scope.skia.Color('white'));
    canvas.save();
    if (geometry.corners && geometry.skewDegrees !== 0) {
      const outline = scope.skia.Path.Polygon(mapQuad(sourceToCanvas, geometry.corners), true);
      canvas.clipPath(scope.own(outline), ClipOp.Intersect, false);
    }
    drawWarpedImage(canvas, reducedSource, sourceToCanvas);
    for (const { image, toSource } of overlays) {
      drawWarpedImage(
        canvas,
        image,
        chainHomographies(toSource, sourceToCanvas),
        FilterMode.Nearest,
      );
    }
    canvas.restore();
    paintRedactions(scope, canvas, size, redactionRects);
  });
}
