import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { BlendMode } from '@shopify/react-native-skia/lib/commonjs/skia/types';
import type { Bitmap, PageLayers } from '../model/pageLayers';
import type { SkiaApi } from '../model/skiaApi';
import { decodeImage } from './decodeImage';
import { createAlphaImage } from './skia/pixels';
import { createPaint, renderImage } from './skia/renderImage';
import { createRuntimeShader, sampleLinear, sampleNearest } from './skia/shaders';
import { SkiaScope } from './skia/SkiaScope';

/** SkSL has no bitwise operators, so the pixel's bit is shifted to the first binary place. */
const UNPACKING_SKSL = `
  uniform shader bytes;

  float extractBit(float value, float x) {
    float shift = exp2(mod(floor(x), 8) - 8);
    return step(0.5, fract((value * 255 + 0.5) * shift));
  }

  half4 main(float2 position) {
    float value = bytes.eval(position).a;
    return half4(0, 0, 0, value > 0 ? extractBit(value, position.x) : 0);
  }`;

function drawBitmap(scope: SkiaScope, canvas: SkCanvas, { width, height, bits }: Bitmap): void {
  const bytesPerRow = Math.ceil(width / 8);
  const bytes = createAlphaImage(scope, { width: bytesPerRow, height, values: bits });
  const bytesShader = sampleNearest(scope, bytes, { width: 8 * bytesPerRow, height });
  const paint = createPaint(scope, createRuntimeShader(scope, UNPACKING_SKSL, [bytesShader]));
  paint.setBlendMode(BlendMode.SrcOver);
  canvas.drawPaint(paint);
}

/** The page as a PDF viewer shows it, at full size. The caller disposes of it. */
export function composePageImage(
  skia: SkiaApi,
  { colorImage, foregroundMask }: PageLayers,
): SkImage {
  if (!foregroundMask) {
    if (!colorImage) throw new Error('layers has neither colorImage nor foregroundMask');
    return decodeImage(skia, colorImage.bytes);
  }
  const scope = new SkiaScope(skia);
  try {
    const page = renderImage(scope, foregroundMask, (canvas) => {
      canvas.clear(skia.Color('white'));
      if (colorImage) {
        const background = scope.own(decodeImage(skia, colorImage.bytes));
        canvas.drawPaint(createPaint(scope, sampleLinear(scope, background, foregroundMask)));
      }
      drawBitmap(scope, canvas, foregroundMask);
    });
    return scope.release(page);
  } finally {
    scope.dispose();
  }
}
