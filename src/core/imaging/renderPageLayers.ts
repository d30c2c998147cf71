import type { SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../model/geometry';
import type { PageGeometry, PageMode } from '../model/page';
import type { PageLayers } from '../model/pageLayers';
import type { SkiaApi } from '../model/skiaApi';
import type { YieldIfDue } from '../model/timeSlice';
import { analyzePage } from './layers/analyzePage';
import { isBlankPage } from './layers/isBlankPage';
import { renderBlackAndWhiteLayers } from './layers/renderBlackAndWhiteLayers';
import { renderDocumentLayers } from './layers/renderDocumentLayers';
import { createEdgeOverlays } from './page/createEdgeOverlays';
import { computeMaskSize } from './page/pagePyramid';
import { redactSource } from './page/redaction';
import { renderPageImage } from './page/renderPageImage';
import { computePageSize } from './pageTransform';
import { fitPixelCount } from '../model/importLimits';
import { computePagePixelCount, getImageSize } from './skia/imageSize';
import { encodeJpeg } from './skia/pixels';
import { resizeImage } from './skia/resizeImage';
import { SkiaScope } from './skia/SkiaScope';

const PHOTO_JPEG_QUALITY = 85;
/** Photo mode analyzes the page only to tell whether it is blank. */
const PHOTO_ANALYSIS_PIXEL_COUNT = computePagePixelCount(50);

export interface PageRenderInput {
  source: SkImage;
  geometry: PageGeometry;
  mode: PageMode;
  /** In page coordinates, as are `wordRects`. */
  redactionRects: Rect[];
  /** The recognized words, from which Document mode takes its mask. */
  wordRects: Rect[];
}

export interface RenderedPage {
  layers: PageLayers;
  isBlank: boolean;
}

async function renderPhoto(
  scope: SkiaScope,
  { source, geometry, redactionRects }: PageRenderInput,
  yieldIfDue: YieldIfDue,
): Promise<RenderedPage> {
  const size = computePageSize(getImageSize(source), geometry);
  const page = renderPageImage(scope, source, geometry, size, { redactionRects });
  const reducedPage = resizeImage(scope, page, fitPixelCount(size, PHOTO_ANALYSIS_PIXEL_COUNT));
  const isBlank = isBlankPage(await analyzePage(scope, reducedPage, yieldIfDue));
  return {
    layers: { colorImage: encodeJpeg(page, PHOTO_JPEG_QUALITY), foregroundMask: null },
    isBlank,
  };
}

async function renderScan(
  scope: SkiaScope,
  input: PageRenderInput,
  yieldIfDue: YieldIfDue,
): Promise<RenderedPage> {
  const { source, geometry, mode, redactionRects } = input;
  const pageSize = computePageSize(getImageSize(source), geometry);
  const maskSize = computeMaskSize(pageSize);
  const size = maskSize.width < pageSize.width ? maskSize : pageSize;
  const overlays = await createEdgeOverlays(scope, source, geometry.corners, yieldIfDue);
  const page = renderPageImage(scope, source, geometry, size, { overlays, redactionRects });
  const analysis = await analyzePage(scope, page, yieldIfDue);
  const isBlank = isBlankPage(analysis);
  await yieldIfDue();
  const layers =
    mode === 'document'
      ? await renderDocumentLayers(scope, analysis, input, yieldIfDue)
      : await renderBlackAndWhiteLayers(scope, analysis, redactionRects, yieldIfDue);
  return { layers, isBlank };
}

/** Renders a page in its mode. No pixel of the result depends on a pixel under a redaction. */
export async function renderPageLayers(
  skia: SkiaApi,
  input: PageRenderInput,
  yieldIfDue: YieldIfDue,
): Promise<RenderedPage> {
  const scope = new SkiaScope(skia);
  try {
    const source = redactSource(scope, input.source, input.geometry, input.redactionRects);
    const render = input.mode === 'photo' ? renderPhoto : renderScan;
    return await render(scope, { ...input, source }, yieldIfDue);
  } finally {
    scope.dispose();
  }
}
