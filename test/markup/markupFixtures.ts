import { ImageFormat } from '@shopify/react-native-skia/lib/commonjs/skia/types';
import type { Size } from '../../src/core/model/geometry';
import type { Stroke } from '../../src/core/model/markup';
import type { SkiaApi } from '../../src/core/model/skiaApi';

/** A red pen stroke, 10 pixels wide, through `[x, y]` pairs. */
export function createStrokeFixture(coordinates: number[][], fields: Partial<Stroke> = {}): Stroke {
  const points = coordinates.map(([x, y]) => ({ x, y }));
  return { tool: 'pen', color: '#FF0000', width: 10, points, ...fields };
}

export function encodeWhitePhoto(skia: SkiaApi, { width, height }: Size): Uint8Array {
  const surface = skia.Surface.Make(width, height)!;
  surface.getCanvas().clear(skia.Color('white'));
  return surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 90);
}
