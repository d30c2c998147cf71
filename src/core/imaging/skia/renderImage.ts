import type { SkCanvas, SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';
import { BlendMode } from '@shopify/react-native-skia/lib/commonjs/skia/types';
import type { Size } from '../../model/geometry';
import { createRuntimeShader, sampleNearest } from './shaders';
import type { SkiaScope } from './SkiaScope';

/** Draws on a new offscreen surface, which is on the GPU on a device, and returns its pixels. */
export function renderImage(
  scope: SkiaScope,
  { width, height }: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = scope.skia.Surface.MakeOffscreen(width, height);
  if (!surface) throw new Error(`MakeOffscreen failed for width ${width}, height ${height}`);
  try {
    const canvas = surface.getCanvas();
    // On a device, the surface is reused and still holds an earlier drawing.
    canvas.clear(scope.skia.Color('transparent'));
    draw(canvas);
    const image = scope.own(surface.makeImageSnapshot());
    surface.flush();
    return image;
  } finally {
    surface.dispose();
  }
}

/** A paint that replaces whole pixels with `shader`, or with black without one. */
export function createPaint(scope: SkiaScope, shader?: SkShader): SkPaint {
  const paint = scope.own(scope.skia.Paint());
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);
  if (shader) paint.setShader(shader);
  return paint;
}

export function renderShader(scope: SkiaScope, size: Size, shader: SkShader): SkImage {
  return renderImage(scope, size, (canvas) => canvas.drawPaint(createPaint(scope, shader)));
}

/** Renders `sksl` with `images` as its children, each sampled in its own pixel coordinates. */
export function applyShader(
  scope: SkiaScope,
  size: Size,
  sksl: string,
  images: SkImage[],
  uniforms: number[] = [],
): SkImage {
  const children = images.map((image) => sampleNearest(scope, image));
  return renderShader(scope, size, createRuntimeShader(scope, sksl, children, uniforms));
}
