import type { SkImage, SkShader } from '@shopify/react-native-skia';
import {
  FilterMode,
  MipmapMode,
  TileMode,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';
import type { Size } from '../../model/geometry';
import { getImageSize } from './imageSize';
import type { SkiaScope } from './SkiaScope';

/**
 * `children` and `uniforms` are each in the order of their declarations in `sksl`. To skip costly
 * work, write `condition ? call() : value`: Skia's CPU backend executes both sides of an `if`.
 */
export function createRuntimeShader(
  scope: SkiaScope,
  sksl: string,
  children: SkShader[],
  uniforms: number[] = [],
): SkShader {
  const effect = scope.skia.RuntimeEffect.Make(sksl);
  if (!effect) throw new Error(`sksl does not compile: ${sksl}`);
  return scope.own(scope.own(effect).makeShaderWithChildren(uniforms, children));
}

function createImageShader(
  scope: SkiaScope,
  image: SkImage,
  extent: Size,
  filterMode: FilterMode,
): SkShader {
  const [scaleX, scaleY] = [extent.width / image.width(), extent.height / image.height()];
  const matrix = scope.own(scope.skia.Matrix([scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1]));
  return scope.own(
    image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filterMode, MipmapMode.None, matrix),
  );
}

/** Samples `image`, stretched to `extent`, without interpolation. Its edge pixels repeat. */
export function sampleNearest(
  scope: SkiaScope,
  image: SkImage,
  extent: Size = getImageSize(image),
): SkShader {
  return createImageShader(scope, image, extent, FilterMode.Nearest);
}

/** Samples `image`, stretched to `extent`, with bilinear interpolation. Its edge pixels repeat. */
export function sampleLinear(scope: SkiaScope, image: SkImage, extent: Size): SkShader {
  return createImageShader(scope, image, extent, FilterMode.Linear);
}
