import type { SkImage } from '@shopify/react-native-skia';
import type { PageGeometry } from '../model/page';
import type { JpegImage } from '../model/pageLayers';
import type { SkiaApi } from '../model/skiaApi';
import type { YieldIfDue } from '../model/timeSlice';
import { createFlatteningShader } from './illumination/createFlatteningShader';
import { estimateIllumination } from './illumination/estimateIllumination';
import { createEdgeOverlays } from './page/createEdgeOverlays';
import { buildPagePyramid, computeGridExtent } from './page/pagePyramid';
import { renderPageImage } from './page/renderPageImage';
import { computePageSize } from './pageTransform';
import { computePagePixelCount, fitPixelCount, getImageSize } from './skia/imageSize';
import { encodeJpeg } from './skia/pixels';
import { renderShader } from './skia/renderImage';
import { sampleNearest } from './skia/shaders';
import { SkiaScope } from './skia/SkiaScope';

/** Just above 300 dpi, so that a scan or a PDF page is not resampled. */
const MAX_PIXEL_COUNT = computePagePixelCount(305);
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
    const size = fitPixelCount(computePageSize(getImageSize(source), geometry), MAX_PIXEL_COUNT);
    const overlays = await createEdgeOverlays(scope, source, geometry.corners, yieldIfDue);
    const page = renderPageImage(scope, source, geometry, size, overlays);
    const pyramid = buildPagePyramid(scope, page);
    const illumination = await estimateIllumination(scope, pyramid, yieldIfDue);
    if (illumination.isClean) return encodeJpeg(page, JPEG_QUALITY);

    const gridExtent = computeGridExtent(pyramid, size);
    const shader = createFlatteningShader(
      scope,
      sampleNearest(scope, page),
      illumination,
      gridExtent,
    );
    return encodeJpeg(renderShader(scope, size, shader), JPEG_QUALITY);
  } finally {
    scope.dispose();
  }
}
