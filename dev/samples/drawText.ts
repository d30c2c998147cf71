import { readFileSync } from 'node:fs';
import type { SkCanvas, SkPaint, SkTypeface } from '@shopify/react-native-skia';
import { FontHinting } from '@shopify/react-native-skia/lib/commonjs/skia/types';
import type { Size } from '../../src/core/model/geometry';
import type { TextLine } from '../../src/core/model/recognition';
import type { SkiaApi } from '../../src/core/model/skiaApi';

const REGULAR_FONT = '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
const BOLD_FONT = '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
/** The share of a word's box that lies above the baseline. */
const ASCENT_RATIO = 0.8;
const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };

export interface TextElement {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  fontSize: number;
  color?: string;
  isBold?: boolean;
  alignment?: keyof typeof ALIGNMENT_OFFSETS;
}

const typefaces = new Map<string, SkTypeface>();

function loadTypeface(skia: SkiaApi, fontModule: string): SkTypeface {
  const typeface =
    typefaces.get(fontModule) ??
    skia.Typeface.MakeFreeTypeFaceFromData(
      skia.Data.fromBytes(readFileSync(require.resolve(fontModule))),
    );
  if (!typeface) throw new Error(`cannot load fontModule "${fontModule}"`);
  typefaces.set(fontModule, typeface);
  return typeface;
}

export function createPaint(skia: SkiaApi, color: string): SkPaint {
  const paint = skia.Paint();
  paint.setColor(skia.Color(color));
  return paint;
}

/** Draws one line in Inter, and returns its word boxes, normalized to `pageSize`. */
export function drawText(
  skia: SkiaApi,
  canvas: SkCanvas,
  { text, x, y, fontSize, color = '#16181D', isBold, alignment = 'left' }: TextElement,
  pageSize: Size,
): TextLine {
  const font = skia.Font(loadTypeface(skia, isBold ? BOLD_FONT : REGULAR_FONT), fontSize);
  font.setHinting(FontHinting.None);
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  const measureWidth = (part: string): number => (part ? font.getTextWidth(part) : 0);
  const left = x - measureWidth(text) * ALIGNMENT_OFFSETS[alignment];
  canvas.drawText(text, left, y, createPaint(skia, color), font);
  const words = Array.from(text.matchAll(/\S+/g), ({ 0: word, index }) => ({
    text: word,
    x: (left + measureWidth(text.slice(0, index))) / pageSize.width,
    y: (y - fontSize * ASCENT_RATIO) / pageSize.height,
    width: measureWidth(word) / pageSize.width,
    height: fontSize / pageSize.height,
  }));
  return { words };
}
