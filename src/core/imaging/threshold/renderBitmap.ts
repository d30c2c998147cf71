import type { SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../../model/geometry';
import type { Bitmap } from '../../model/pageLayers';
import type { YieldIfDue } from '../../model/timeSlice';
import { LUMA_SKSL } from '../color';
import { alignToMaskBytes } from '../layers/cells';
import { CELL_SIDE, type PagePyramid } from '../page/pagePyramid';
import { readPixels } from '../skia/pixels';
import { createPaint, renderImage } from '../skia/renderImage';
import { createRuntimeShader, sampleLinear, sampleNearest } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';

const BYTES_PER_YIELD = 65_536;

/** Each output pixel holds 8 mask pixels in its red channel. Children take mask coordinates. */
const PACKING_SKSL = `
  uniform shader page;
  uniform shader blurredPage;
  uniform shader thresholds;
  uniform shader cellThresholds;
  uniform float maskWidth;
  ${LUMA_SKSL}

  const float4 PIXEL_OFFSETS = float4(0.5, 1.5, 2.5, 3.5);

  float readLuma(float x, float y) {
    return dot(page.eval(float2(x, y)).rgb, LUMA);
  }

  // The blurred page and the thresholds are smooth enough to be sampled only every 4 pixels.
  float3 readMaps(float2 position) {
    return float3(thresholds.eval(position).rg, dot(blurredPage.eval(position).rgb, LUMA));
  }

  float packNibble(float2 start, float3 startMaps, float3 endMaps) {
    float4 thresholdLumas = mix(startMaps.xxxx, endMaps.xxxx, PIXEL_OFFSETS / 4);
    float detailGain = startMaps.y + endMaps.y;
    float4 blurredLumas = mix(startMaps.zzzz, endMaps.zzzz, PIXEL_OFFSETS / 4);
    float4 xs = start.x + PIXEL_OFFSETS;
    float y = start.y;
    float4 lumas =
      float4(readLuma(xs[0], y), readLuma(xs[1], y), readLuma(xs[2], y), readLuma(xs[3], y));
    // A gain above 1 restores the thin strokes and small counters that the lens blurred.
    lumas = saturate(blurredLumas + detailGain * (lumas - blurredLumas));
    float4 bits = (1 - step(thresholdLumas, lumas)) * (1 - step(maskWidth, xs));
    return dot(bits, float4(8, 4, 2, 1));
  }

  float packByte(float2 center) {
    float2 start = center - float2(4, 0);
    float3 centerMaps = readMaps(center);
    float highNibble = packNibble(start, readMaps(start), centerMaps);
    return 16 * highNibble + packNibble(center, centerMaps, readMaps(center + float2(4, 0)));
  }

  half4 main(float2 position) {
    float2 center = float2(8 * position.x, position.y);
    return half4(cellThresholds.eval(center).r > 0 ? packByte(center) / 255 : 0, 0, 0, 1);
  }`;

/** Thresholds `page` inside the normalized `rects`, at the mask's resolution. */
export async function renderBitmap(
  scope: SkiaScope,
  pyramid: PagePyramid,
  { page, thresholds, rects }: { page: SkImage; thresholds: SkImage; rects: Rect[] },
  yieldIfDue: YieldIfDue,
): Promise<Bitmap> {
  const { quarterImage, maskSize, gridSize, gridExtent } = pyramid;
  const children = [
    sampleLinear(scope, page, maskSize),
    sampleLinear(scope, quarterImage, gridExtent),
    sampleLinear(scope, thresholds, gridExtent),
    sampleNearest(scope, thresholds, gridExtent),
  ];
  const shader = createRuntimeShader(scope, PACKING_SKSL, children, [maskSize.width]);
  const packedSize = { width: gridSize.width, height: maskSize.height };
  const packedImage = renderImage(scope, packedSize, (canvas) => {
    const paint = createPaint(scope, shader);
    for (const rect of rects) {
      const { x, y, width, height } = alignToMaskBytes(pyramid, rect);
      canvas.drawRect({ x: x / CELL_SIDE, y, width: width / CELL_SIDE, height }, paint);
    }
  });
  // CanvasKit reads pixels only as RGBA, so the red channel is copied out.
  const { rgba } = readPixels(packedImage);
  const bits = new Uint8Array(packedSize.width * packedSize.height);
  for (let start = 0; start < bits.length; start += BYTES_PER_YIELD) {
    await yieldIfDue();
    const end = Math.min(bits.length, start + BYTES_PER_YIELD);
    for (let index = start; index < end; index++) bits[index] = rgba[4 * index];
  }
  return { ...maskSize, bits };
}
