import type { SkImage } from '@shopify/react-native-skia';
import type { PageGeometry } from '../model/page';
import type { JpegImage } from '../model/pageLayers';
import type { SkiaApi } from '../model/skiaApi';
import type { YieldIfDue } from '../model/timeSlice';
import { createFlatteningShader } from './illumination/createFlatteningShader';
import { estimateIllumination } from './illumination/estimateIllumination';
import { createEdgeOverlays } from './page/createEdgeOverlays';
import { buildPagePyramid } from './page/pagePyramid';
import { renderPageImage } from './page/renderPageImage';
import { computePageSize } from './pageTransform';
import { fitPixelCount } from '../model/importLimits';
import { computePagePixelCount, getImageSize } from './skia/imageSize';
import { encodeJpeg } from './skia/pixels';
import { createPaint, renderImage } from './skia/renderImage';
import { sampleNearest } from './skia/shaders';
import { SkiaScope } from './skia/SkiaScope';

/** A 300 dpi scan or PDF page is not resampled. A photo of a whole page resolves less than that. */
const MAX_DOTS_PER_INCH = { uncropped: 305, cropped: 245 };
const JPEG_QUALITY = 90;

/** The straightened, evenly lit and unredacted page from which text and QR codes are read. */
export async function renderRecognitionImage(
  skia: SkiaApi,
  source: SkImage,
  geometry: PageGeometry,
  yieldIfDue: YieldIfDue,
): Promise<JpegImage> {
  const scope = new SkiaScope(skia);
  try {
    const pixelCount = computePagePixelCount(
      MAX_DOTS_PER_INCH[geometry.corners ? 'cropped' : 'uncropped'],
    );
    const size = fitPixelCount(computePageSize(getImageSize(source), geometry), pixelCount);
    const overlays = await createEdgeOverlays(scope, source, geometry.corners, yieldIfDue);
    const page = renderPageImage(scope, source, geometry, size, { overlays });
    const pyramid = buildPagePyramid(scope, page);
    const illumination = await estimateIllumination(scope, pyramid, yieldIfDue);
    if (illumination.isClean) return encodeJpeg(page, JPEG_QUALITY);

    const { maskSize } = pyramid;
    const shader = createFlatteningShader(
      scope,
      { pyramid, illumination },
      sampleNearest(scope, page, maskSize),
    );
    const flattenedPage = renderImage(scope, size, (canvas) => {
      canvas.scale(size.width / maskSize.width, size.height / maskSize.height);
      canvas.drawPaint(createPaint(scope, shader));
    });
    return encodeJpeg(flattenedPage, JPEG_QUALITY);
  } finally {
    scope.dispose();
  }
}
