import { decodeImage } from '../imaging/decodeImage';
import { getImageSize } from '../imaging/skia/imageSize';
import { encodeJpeg } from '../imaging/skia/pixels';
import { renderImage } from '../imaging/skia/renderImage';
import { SkiaScope } from '../imaging/skia/SkiaScope';
import type { Stroke } from '../model/markup';
import type { JpegImage } from '../model/pageLayers';
import type { SkiaApi } from '../model/skiaApi';
import { drawStroke } from './drawStroke';

const JPEG_QUALITY = 90;

/** The encoded photo with `strokes` over it, at its own resolution and without its metadata. */
export function renderMarkup(skia: SkiaApi, photoBytes: Uint8Array, strokes: Stroke[]): JpegImage {
  const scope = new SkiaScope(skia);
  try {
    const photo = scope.own(decodeImage(skia, photoBytes));
    const image = renderImage(scope, getImageSize(photo), (canvas) => {
      canvas.drawImage(photo, 0, 0);
      for (const stroke of strokes) drawStroke(skia, canvas, stroke);
    });
    return encodeJpeg(image, JPEG_QUALITY);
  } finally {
    scope.dispose();
  }
}
