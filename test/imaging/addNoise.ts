import type { SkImage } from '@shopify/react-native-skia';
import { createRgbaImage, readPixels } from '../../src/core/imaging/skia/pixels';
import { SkiaScope } from '../../src/core/imaging/skia/SkiaScope';
import type { SkiaApi } from '../../src/core/model/skiaApi';

/** The parameters of the MINSTD random number generator. */
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** A copy of `image` with seeded, uniform gray noise of up to `amplitude` levels either way. */
export function addNoise(skia: SkiaApi, image: SkImage, amplitude: number): SkImage {
  const pixels = readPixels(image);
  const rgba = new Uint8ClampedArray(pixels.rgba);
  let state = 1;
  for (let offset = 0; offset < rgba.length; offset += 4) {
    state = (state * MULTIPLIER) % MODULUS;
    const noise = amplitude * ((2 * state) / MODULUS - 1);
    for (const channel of [0, 1, 2]) rgba[offset + channel] += noise;
  }
  return createRgbaImage(new SkiaScope(skia), { ...pixels, rgba: new Uint8Array(rgba) });
}
