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

  const float4 PIXEL_OFFSETS = float4(0.5, 1.5, 2.5, 3.5);

  float readLuma(float x, float y) {
    return dot(page.eval(float2(x, y)).rgb, LUMA);
  }

  // The blurred page is smooth enough to be sampled only at both ends of the 4 pixels.
  float packNibble(float2 start, float2 blurredEnds, float3 cell) {
    float4 xs = start.x + PIXEL_OFFSETS;
    float y = start.y;
    float4 lumas =
      float4(readLuma(xs[0], y), readLuma(xs[1], y), readLuma(xs[2], y), readLuma(xs[3], y));
    float4 blurredLumas = mix(blurredEnds.xxxx, blurredEnds.yyyy, PIXEL_OFFSETS / 4);
    // An unsharp mask restores the thin strokes and small counters that the lens blurred.
    lumas = saturate(lumas + cell.g * (lumas - blurredLumas));
    float4 bits = step(cell.b, lumas) * (1 - step(cell.r, lumas)) * (1 - step(maskWidth, xs));
    return dot(bits, float4(8, 4, 2, 1));
  }

  float packByte(float2 center, float3 cell) {
    float2 start = center - float2(4, 0);
    float3 blurredLumas = float3(
      dot(blurredPage.eval(start).rgb, LUMA),
      dot(blurredPage.eval(center).rgb, LUMA),
      dot(blurredPage.eval(center + float2(4, 0)).rgb, LUMA));
    float highNibble = packNibble(start, blurredLumas.xy, cell);
    return 16 * highNibble + packNibble(center, blurredLumas.yz, cell);
  }

  half4 main(float2 position) {
    float2 center = float2(8 * position.x, position.y);
    float3 cell = thresholds.eval(center).rgb;
    return half4(cell.r > 0 ? packByte(center, cell) / 255 : 0, 0, 0, 1);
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
