import { UNIT_RECT, type Rect } from '../../model/geometry';
import type { PageLayers } from '../../model/pageLayers';
import type { YieldIfDue } from '../../model/timeSlice';
import type { SkiaScope } from '../skia/SkiaScope';
import { analyzeStrokes } from '../threshold/analyzeStrokes';
import { renderBitmap } from '../threshold/renderBitmap';
import { whitenFillText } from '../threshold/whitenFillText';
import type { PageAnalysis } from './analyzePage';

export async function renderBlackAndWhiteLayers(
  scope: SkiaScope,
  analysis: PageAnalysis,
  redactionRects: Rect[],
  yieldIfDue: YieldIfDue,
): Promise<PageLayers> {
  const { thresholds, solidFills } = await analyzeStrokes(scope, analysis, yieldIfDue);
  const page = await whitenFillText(scope, analysis, solidFills, redactionRects, yieldIfDue);
  const input = { page, thresholds, rects: [UNIT_RECT] };
  const foregroundMask = await renderBitmap(scope, analysis.pyramid, input, yieldIfDue);
  return { colorImage: null, foregroundMask };
}
