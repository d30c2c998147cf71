import type { SkImage } from '@shopify/react-native-skia';
import type { Bitmap } from '../../model/pageLayers';
import type { YieldIfDue } from '../../model/timeSlice';
import { LUMA_SKSL } from '../color';
import type { PagePyramid } from '../page/pagePyramid';
import { readPixels } from '../skia/pixels';
import { renderShader } from '../skia/renderImage';
import { createRuntimeShader, sampleLinear, sampleNearest } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';

const BYTES_PER_YIELD = 65_536;

/** Each output pixel holds 8 mask pixels in its red channel. Children take mask coordinates. */
const PACKING_SKSL = `
  uniform shader page;
  uniform shader blurredPage;
  uniform shader thresholds;
  uniform float maskWidth;
  ${LUMA_SKSL}

  half4 main(float2 position) {
    float2 center = float2(8 * position.x, position.y);
    float2 cell = thresholds.eval(center).rg;
    float threshold = cell.r;
    float bits = 0;
    if (threshold > 0) {
      for (float offset = -3.5; offset < 4; offset++) {
        float2 pixel = center + float2(offset, 0);
        float3 color = page.eval(pixel).rgb;
        // An unsharp mask restores the thin strokes and small counters that the lens blurred.
        color += cell.g * (color - blurredPage.eval(pixel).rgb);
        bits = 2 * bits + float(dot(color, LUMA) < threshold && pixel.x < maskWidth);
      }
    }
    return half4(bits / 255, 0, 0, 1);
  }`;

/** Thresholds the page at the mask's resolution. `thresholds` covers the cell grid. */
export async function renderBitmap(
  scope: SkiaScope,
  pyramid: PagePyramid,
  thresholds: SkImage,
  yieldIfDue: YieldIfDue,
): Promise<Bitmap> {
  const { page, quarterImage, maskSize, gridSize, gridExtent } = pyramid;
  const children = [
    sampleLinear(scope, page, maskSize),
    sampleLinear(scope, quarterImage, gridExtent),
    sampleNearest(scope, thresholds, gridExtent),
  ];
  const shader = createRuntimeShader(scope, PACKING_SKSL, children, [maskSize.width]);
  const packedSize = { width: gridSize.width, height: maskSize.height };
  // CanvasKit reads pixels only as RGBA, so the red channel is copied out.
  const { rgba } = readPixels(renderShader(scope, packedSize, shader));
  const bits = new Uint8Array(packedSize.width * packedSize.height);
  for (let start = 0; start < bits.length; start += BYTES_PER_YIELD) {
    await yieldIfDue();
    const end = Math.min(bits.length, start + BYTES_PER_YIELD);
    for (let index = start; index < end; index++) bits[index] = rgba[4 * index];
  }
  return { ...maskSize, bits };
}
