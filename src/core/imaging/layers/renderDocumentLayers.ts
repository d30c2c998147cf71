import type { SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../../model/geometry';
import type { PageLayers } from '../../model/pageLayers';
import type { YieldIfDue } from '../../model/timeSlice';
import { CELL_SIDE, type PagePyramid } from '../page/pagePyramid';
import { createPaint, renderImage } from '../skia/renderImage';
import { sampleNearest } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';
import type { PageAnalysis } from './analyzePage';
import { alignToMaskBytes } from './cells';
import { renderBitmap } from './renderBitmap';
import { renderColorLayer } from './renderColorLayer';
import { renderThresholds } from './renderThresholds';
import { selectBlackWords } from './selectBlackWords';

/** `thresholds` inside `rects` and 0 elsewhere, with one pixel for each mask byte. */
function clipThresholds(
  scope: SkiaScope,
  pyramid: PagePyramid,
  thresholds: SkImage,
  rects: Rect[],
): SkImage {
  const { gridSize, gridExtent } = pyramid;
  const paint = createPaint(scope, sampleNearest(scope, thresholds, gridExtent));
  return renderImage(scope, { width: gridSize.width, height: gridExtent.height }, (canvas) => {
    canvas.scale(1 / CELL_SIDE, 1);
    for (const rect of rects) canvas.drawRect(alignToMaskBytes(pyramid, rect), paint);
  });
}

/** Splits the page into a sharp mask of its black words and a JPEG of everything else. */
export async function renderDocumentLayers(
  scope: SkiaScope,
  analysis: PageAnalysis,
  { wordRects, redactionRects }: { wordRects: Rect[]; redactionRects: Rect[] },
  yieldIfDue: YieldIfDue,
): Promise<PageLayers> {
  const rects = await selectBlackWords(analysis, wordRects, yieldIfDue);
  if (rects.length === 0) {
    const colorImage = renderColorLayer(scope, analysis, null, redactionRects);
    return { colorImage, foregroundMask: null };
  }

  const thresholds = await renderThresholds(scope, analysis, yieldIfDue);
  await yieldIfDue();
  const colorImage = renderColorLayer(scope, analysis, { rects, thresholds }, redactionRects);
  await yieldIfDue();
  const { pyramid } = analysis;
  const maskThresholds = clipThresholds(scope, pyramid, thresholds, [...rects, ...redactionRects]);
  const foregroundMask = await renderBitmap(scope, pyramid, maskThresholds, yieldIfDue);
  return { colorImage, foregroundMask };
}
