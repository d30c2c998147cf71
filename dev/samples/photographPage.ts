import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import {
  BlendMode,
  BlurStyle,
  FilterMode,
  MipmapMode,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';
import type { Point, Size } from '../../src/core/model/geometry';
import type { SkiaApi } from '../../src/core/model/skiaApi';
import { mapPageContent } from '../node/mapBounds';
import { drawImage } from '../node/rasterImage';
import { createPaint } from './drawText';
import { drawShape, type RenderedPage } from './renderSamplePage';

const PHOTO_SIZE: Size = { width: 1200, height: 1600 };
/** A row-major homography from normalized page coordinates to the photo's pixels. */
const PAGE_TO_PHOTO = [747.6, -237.6, 318.5, 53, 856.3, 200.7, -0.0137, -0.2215, 1];
const LAMP_COLOR = '#F3EADA';

function mapPageToPhoto({ x, y }: Point): Point {
  const [photoX, photoY, divisor] = [0, 3, 6].map(
    (offset) =>
      PAGE_TO_PHOTO[offset] * x + PAGE_TO_PHOTO[offset + 1] * y + PAGE_TO_PHOTO[offset + 2],
  );
  return { x: photoX / divisor / PHOTO_SIZE.width, y: photoY / divisor / PHOTO_SIZE.height };
}

function createShadowPaint(skia: SkiaApi, opacity: number, blurSigma: number): SkPaint {
  const paint = createPaint(skia, `rgba(20, 16, 28, ${opacity})`);
  paint.setMaskFilter(skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, false));
  return paint;
}

function drawTable(skia: SkiaApi, canvas: SkCanvas): void {
  canvas.clear(skia.Color('#7A5638'));
  for (let y = -100; y < PHOTO_SIZE.height; y += 13) {
    drawShape(skia, canvas, {
      svgPath: `M0 ${y}q300 ${30 + 14 * Math.sin(y / 90)} 600 40t600 50`,
      color: `rgba(52, 30, 14, ${(0.14 + 0.1 * Math.sin(y * y)).toFixed(2)})`,
      strokeWidth: 4 + 3 * Math.sin(y * 7),
    });
  }
}

/** Renders `page` as a tilted photo on a wooden table, in warm light and partly in shadow. */
export function photographPage(skia: SkiaApi, page: RenderedPage): RenderedPage {
  const { width, height } = page.image.getImageInfo();
  const image = drawImage(skia, PHOTO_SIZE, (canvas) => {
    drawTable(skia, canvas);
    canvas.save();
    canvas.concat(skia.Matrix(PAGE_TO_PHOTO));
    canvas.scale(1 / width, 1 / height);
    canvas.drawRect(skia.XYWHRect(4, 10, width, height), createShadowPaint(skia, 0.5, 8));
    canvas.drawImageOptions(page.image, 0, 0, FilterMode.Linear, MipmapMode.None, skia.Paint());
    canvas.restore();
    canvas.drawColor(skia.Color(LAMP_COLOR), BlendMode.Multiply);
    canvas.drawOval(skia.XYWHRect(620, 860, 900, 1100), createShadowPaint(skia, 0.34, 50));
  });
  return { image, ...mapPageContent(page, mapPageToPhoto) };
}
