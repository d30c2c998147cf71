import type { SkImage } from '@shopify/react-native-skia';
import { getImageSize } from './imageSize';
import { applyShader } from './renderImage';
import type { SkiaScope } from './SkiaScope';

type Extremum = 'min' | 'max';

function formatExtremumSksl(extremum: Extremum): string {
  return `
    uniform shader image;
    uniform float2 offset;

    half4 main(float2 position) {
      half4 neighbors = ${extremum}(image.eval(position - offset), image.eval(position + offset));
      return ${extremum}(image.eval(position), neighbors);
    }`;
}

/** Each pair of passes triples the window. Skia's own filters take 3 times as long on the CPU. */
function filterExtremum(
  scope: SkiaScope,
  image: SkImage,
  extremum: Extremum,
  radius: number,
): SkImage {
  const sksl = formatExtremumSksl(extremum);
  const applyPass = (input: SkImage, offset: number[]): SkImage =>
    applyShader(scope, getImageSize(image), sksl, [input], offset);
  let result = image;
  for (let coveredRadius = 0; coveredRadius < radius;) {
    const step = Math.min(2 * coveredRadius + 1, radius - coveredRadius);
    result = applyPass(applyPass(result, [step, 0]), [0, step]);
    coveredRadius += step;
  }
  return result;
}

/** The maximum of each channel in a square window, which removes narrower dark features. */
export function dilateImage(scope: SkiaScope, image: SkImage, radius: number): SkImage {
  return filterExtremum(scope, image, 'max', radius);
}

/** The minimum of each channel in a square window. */
export function erodeImage(scope: SkiaScope, image: SkImage, radius: number): SkImage {
  return filterExtremum(scope, image, 'min', radius);
}
