import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import {
  PaintStyle,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';
import type { Size } from '../../src/core/model/geometry';
import type { QrCode } from '../../src/core/model/recognition';
import type { SkiaApi } from '../../src/core/model/skiaApi';
import type { PageContent } from '../node/mapBounds';
import { drawImage } from '../node/rasterImage';
import { encodeQrModules } from '../node/zxing';
import { createPaint, drawText } from './drawText';
import type { QrCodeElement, SamplePage, ShapeElement } from './samplePage';

/** An A4 page is about 1000 pixels wide, which is legible and quick to process. */
const PIXELS_PER_POINT = 1.7;

export interface RenderedPage extends PageContent {
  image: SkImage;
}

export function drawShape(skia: SkiaApi, canvas: SkCanvas, shape: ShapeElement): void {
  const path = skia.Path.MakeFromSVGString(shape.svgPath);
  if (!path) throw new Error(`svgPath "${shape.svgPath}" is invalid`);
  const paint = createPaint(skia, shape.color);
  if (shape.strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(shape.strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  canvas.drawPath(path, paint);
}

async function convertQrCodeToShape({ payload, x, y, side }: QrCodeElement): Promise<ShapeElement> {
  const rows = await encodeQrModules(payload);
  const step = side / rows.length;
  const squares = rows.flatMap((row, rowIndex) =>
    row.map((isDark, columnIndex) =>
      isDark ? `M${x + columnIndex * step} ${y + rowIndex * step}h${step}v${step}h${-step}z` : '',
    ),
  );
  return { svgPath: squares.join(''), color: 'black' };
}

function describeQrCode({ payload, x, y, side }: QrCodeElement, { width, height }: Size): QrCode {
  return {
    bytes: [...Buffer.from(payload)],
    bounds: { x: x / width, y: y / height, width: side / width, height: side / height },
  };
}

export async function renderSamplePage(
  skia: SkiaApi,
  { size, backgroundColor, elements }: SamplePage,
): Promise<RenderedPage> {
  const texts = elements.filter((element) => 'text' in element);
  const qrCodes = elements.filter((element) => 'payload' in element);
  const shapes = elements.filter((element) => 'svgPath' in element);
  shapes.push(...(await Promise.all(qrCodes.map(convertQrCodeToShape))));

  const width = Math.round(size.width * PIXELS_PER_POINT);
  const height = Math.round(size.height * PIXELS_PER_POINT);
  const lines: RenderedPage['lines'] = [];
  const image = drawImage(skia, { width, height }, (canvas) => {
    canvas.clear(skia.Color(backgroundColor));
    canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
    for (const shape of shapes) drawShape(skia, canvas, shape);
    for (const text of texts) lines.push(drawText(skia, canvas, text, size));
  });
  return { image, lines, qrCodes: qrCodes.map((qrCode) => describeQrCode(qrCode, size)) };
}
