import type { SkImage } from '@shopify/react-native-skia';
import { IDENTITY_GEOMETRY, type PageGeometry } from '../model/page';
import type { SkiaApi } from '../model/skiaApi';
import type { YieldIfDue } from '../model/timeSlice';
import { detectCorners } from './corners/detectCorners';
import { detectSkew } from './geometry/detectSkew';
import { findDarkerPixels } from './geometry/findDarkerPixels';
import { renderPageImage } from './page/renderPageImage';
import { computePageSize } from './pageTransform';
import { fitPixelCount } from '../model/importLimits';
import { getImageSize } from './skia/imageSize';
import { halveImage } from './skia/resizeImage';
import { SkiaScope } from './skia/SkiaScope';

const MAX_PHOTO_PIXEL_COUNT = 2_400_000;
const SKEW_PIXEL_COUNT = 300_000;

/** Finds the page's corners and skew. `rotation` is 0: only recognized text can tell it. */
export async function detectGeometry(
  skia: SkiaApi,
  source: SkImage,
  { isSourceCropped }: { isSourceCropped: boolean },
  yieldIfDue: YieldIfDue,
): Promise<PageGeometry> {
  const scope = new SkiaScope(skia);
  try {
    let photo = source;
    while (photo.width() * photo.height() > MAX_PHOTO_PIXEL_COUNT) photo = halveImage(scope, photo);
    const corners = isSourceCropped ? null : await detectCorners(scope, photo, yieldIfDue);

    const geometry = { ...IDENTITY_GEOMETRY, corners };
    const size = fitPixelCount(computePageSize(getImageSize(photo), geometry), SKEW_PIXEL_COUNT);
    const page = renderPageImage(scope, photo, geometry, size);
    const strokeMask = findDarkerPixels(scope, page, halveImage(scope, halveImage(scope, page)));
    return { ...geometry, skewDegrees: await detectSkew(strokeMask, yieldIfDue) };
  } finally {
    scope.dispose();
  }
}
