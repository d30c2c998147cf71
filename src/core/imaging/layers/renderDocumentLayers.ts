import type { Rect } from '../../model/geometry';
import type { PageLayers } from '../../model/pageLayers';
import type { YieldIfDue } from '../../model/timeSlice';
import type { SkiaScope } from '../skia/SkiaScope';
import { analyzeStrokes } from '../threshold/analyzeStrokes';
import { renderBitmap } from '../threshold/renderBitmap';
import type { PageAnalysis } from './analyzePage';
import { renderColorLayer } from './renderColorLayer';
import { renderWordThresholds } from './renderWordThresholds';
import { selectBlackWords } from './selectBlackWords';

/** Splits the page into a sharp mask of its black words and a JPEG of everything else. */
export async function renderDocumentLayers(
  scope: SkiaScope,
  analysis: PageAnalysis,
  { wordRects, redactionRects }: { wordRects: Rect[]; redactionRects: Rect[] },
  yieldIfDue: YieldIfDue,
): Promise<PageLayers> {
  const rects = await selectBlackWords(analysis, wordRects, yieldIfDue);
  const strokes = await analyzeStrokes(scope, analysis, yieldIfDue);
  await yieldIfDue();
  if (rects.length === 0) {
    const colorImage = renderColorLayer(scope, analysis, strokes, null, redactionRects);
    return { colorImage, foregroundMask: null };
  }

  const thresholds = renderWordThresholds(scope, analysis, strokes.thresholds);
  const maskedText = { rects, thresholds };
  const colorImage = renderColorLayer(scope, analysis, strokes, maskedText, redactionRects);
  await yieldIfDue();
  const { pyramid } = analysis;
  const input = { page: pyramid.page, thresholds, rects: [...rects, ...redactionRects] };
  const foregroundMask = await renderBitmap(scope, pyramid, input, yieldIfDue);
  return { colorImage, foregroundMask };
}
