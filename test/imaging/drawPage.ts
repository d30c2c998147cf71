import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { BlurStyle } from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { drawImage } from '../../dev/node/rasterImage';
import { createPaint, drawText, type TextElement } from '../../dev/samples/drawText';
import type { Rect, Size } from '../../src/core/model/geometry';
import type { SkiaApi } from '../../src/core/model/skiaApi';

export const PAGE_SIZE: Size = { width: 240, height: 340 };

/** In pixels of PAGE_SIZE. The lines fill y 0.14 to 0.48, and leave the lower half blank. */
export const BODY_TEXT: TextElement[] = [
  'Invoice 2041 for electricity used',
  'between January and March is',
  'payable within thirty days from',
  'the date of this letter. Please do',
  'quote your customer number in',
  'every payment that you make.',
].map((text, lineIndex) => ({ text, x: 22, y: 60 + 20 * lineIndex, fontSize: 13 }));

export interface PageOptions {
  size?: Size;
  paperColor?: string;
  /** Normalized, and drawn under the texts. */
  fills?: { rect: Rect; color: string }[];
  texts?: TextElement[];
  /** How far the print is turned clockwise on the paper. */
  turnDegrees?: number;
  hasShadow?: boolean;
}

/** A hard shadow that halves the light on the right part of an image of `size`. */
export function drawShadow(skia: SkiaApi, canvas: SkCanvas, { width, height }: Size): void {
  const paint = createPaint(skia, 'rgba(0, 0, 0, 0.5)');
  paint.setMaskFilter(skia.MaskFilter.MakeBlur(BlurStyle.Normal, 1.5, false));
  canvas.drawCircle(width, 0.55 * height, 0.55 * width, paint);
}

export function drawPage(
  skia: SkiaApi,
  options: PageOptions = {},
): { source: SkImage; wordRects: Rect[] } {
  const {
    size = PAGE_SIZE,
    paperColor = 'white',
    fills = [],
    texts = [],
    turnDegrees = 0,
  } = options;
  const wordRects: Rect[] = [];
  const source = drawImage(skia, size, (canvas) => {
    canvas.clear(skia.Color(paperColor));
    canvas.rotate(turnDegrees, size.width / 2, size.height / 2);
    canvas.save();
    canvas.scale(size.width, size.height);
    for (const { rect, color } of fills) canvas.drawRect(rect, createPaint(skia, color));
    canvas.restore();
    for (const text of texts) wordRects.push(...drawText(skia, canvas, text, size).words);
    if (options.hasShadow) drawShadow(skia, canvas, size);
  });
  return { source, wordRects };
}
