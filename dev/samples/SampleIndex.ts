import type { SkImage } from '@shopify/react-native-skia';
import { invertRotation, type Rotation, type Size } from '../../src/core/model/geometry';
import type { SkiaApi } from '../../src/core/model/skiaApi';
import { mapPageContent, type PageContent, ROTATION_MAPPINGS } from '../node/mapBounds';
import { consumeImage, openImage, readRgbaPixels, transformImage } from '../node/rasterImage';
import type { RenderedPage } from './renderSamplePage';

const SIGNATURE_SIZE: Size = { width: 64, height: 64 };
/** A cleaned page stays above this. A crop that moves the words off their boxes falls below. */
const MIN_CORRELATION = 0.65;

export interface SampleMatch extends PageContent {
  uprightRotation: Rotation;
}

/** The vertical gradient of a thumbnail, which lighting barely affects, as a vector of length 1. */
function computeSignature(skia: SkiaApi, image: SkImage, rotation: Rotation): number[] {
  const thumbnail = transformImage(skia, image, { size: SIGNATURE_SIZE, rotation });
  const { data } = consumeImage(thumbnail, readRgbaPixels);
  const values = [...data.filter((_, index) => index % 4 === 1)];
  const gradients = values.slice(SIGNATURE_SIZE.width).map((value, index) => value - values[index]);
  const length = Math.hypot(...gradients);
  return gradients.map((gradient) => gradient / length);
}

function computeCorrelation(first: number[], second: number[]): number {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

/** Recognizes the sample pages in images that the app has cleaned, scaled or rotated. */
export class SampleIndex {
  private readonly entries: { signature: number[]; match: SampleMatch }[] = [];

  constructor(private readonly skia: SkiaApi) {}

  addPage(page: RenderedPage): void {
    for (const rotation of [0, 90, 180, 270] as const) {
      const content = mapPageContent(page, ROTATION_MAPPINGS[rotation]);
      this.entries.push({
        signature: computeSignature(this.skia, page.image, rotation),
        match: { ...content, uprightRotation: invertRotation(rotation) },
      });
    }
  }

  findMatch(imageBytes: Uint8Array): SampleMatch | undefined {
    const signature = consumeImage(openImage(this.skia, imageBytes), (image) =>
      computeSignature(this.skia, image, 0),
    );
    return this.entries.find(
      (entry) => computeCorrelation(entry.signature, signature) >= MIN_CORRELATION,
    )?.match;
  }
}
