import type { SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../../model/geometry';
import type { JpegImage } from '../../model/pageLayers';
import { createFlatteningShader } from '../illumination/createFlatteningShader';
import { paintRedactions } from '../page/redaction';
import { createMask, listRuns, openRuns, thresholdRedChannel } from '../regions';
import { fitPixelCount } from '../../model/importLimits';
import { computePagePixelCount, getImageSize } from '../skia/imageSize';
import { encodeJpeg } from '../skia/pixels';
import { createPaint, renderImage } from '../skia/renderImage';
import { sampleLinear } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';
import type { StrokeAnalysis } from '../threshold/analyzeStrokes';
import type { PageAnalysis } from './analyzePage';
import { alignToMaskBytes, hasDarkCells, listCellRuns } from './cells';
import { createTextRemovalShader } from './createTextRemovalShader';

interface JpegSettings {
  dotsPerInch: number;
  quality: number;
}

// By what remains outside the mask: a QR code's pattern or all of a page's fine text, all of its
// thick or blurred text, some writing, or none.
const DETAIL_JPEG: JpegSettings = { dotsPerInch: 220, quality: 46 };
const COARSE_TEXT_JPEG: JpegSettings = { dotsPerInch: 170, quality: 46 };
const WRITING_JPEG: JpegSettings = { dotsPerInch: 150, quality: 38 };
const BACKGROUND_JPEG: JpegSettings = { dotsPerInch: 120, quality: 45 };

const MIN_COARSE_THICKNESS = 0.49;
/** 0..255, relative to the background. */
const MAX_STROKE_LEVELS = { writing: 170, pattern: 130 };
/** About five words. */
const MIN_WRITING_CELL_COUNT = 300;
/** In cells. A fine pattern has strokes in every cell of a 10 mm square; text has gaps. */
const PATTERN_RADIUS = 7;

/** The words that the foreground mask holds, and the thresholds that select their pixels. */
interface MaskedText {
  rects: Rect[];
  thresholds: SkImage;
}

function selectJpegSettings(
  { pyramid, strokeColors }: PageAnalysis,
  printThickness: number,
  maskedText: MaskedText | null,
): JpegSettings {
  const maskedRuns = (maskedText?.rects ?? []).flatMap((rect) => listCellRuns(pyramid, rect));
  const { pixels } = strokeColors;
  const patternMask = thresholdRedChannel(pixels, MAX_STROKE_LEVELS.pattern);
  for (const { start, end } of maskedRuns) patternMask.values.fill(0, start, end);
  if (openRuns(pixels, listRuns(patternMask), PATTERN_RADIUS).length > 0) return DETAIL_JPEG;
  if (!maskedText) return printThickness < MIN_COARSE_THICKNESS ? DETAIL_JPEG : COARSE_TEXT_JPEG;

  const unmaskedRuns = listRuns(createMask(pixels, maskedRuns), 0);
  return hasDarkCells(pixels, unmaskedRuns, MAX_STROKE_LEVELS.writing, MIN_WRITING_CELL_COUNT)
    ? WRITING_JPEG
    : BACKGROUND_JPEG;
}

/** The evenly lit page without `maskedText`, at a resolution that suits what remains. */
export function renderColorLayer(
  scope: SkiaScope,
  analysis: PageAnalysis,
  strokes: StrokeAnalysis,
  maskedText: MaskedText | null,
  redactionRects: Rect[],
): JpegImage {
  const { pyramid } = analysis;
  const { page, maskSize } = pyramid;
  const { dotsPerInch, quality } = selectJpegSettings(analysis, strokes.printThickness, maskedText);
  const size = fitPixelCount(getImageSize(page), computePagePixelCount(dotsPerInch));

  const image = renderImage(scope, size, (canvas) => {
    canvas.save();
    canvas.scale(size.width / maskSize.width, size.height / maskSize.height);
    const pageShader = sampleLinear(scope, page, maskSize);
    const flattenedPage = createFlatteningShader(scope, analysis, pageShader, {
      thresholds: strokes.thresholds,
    });
    canvas.drawPaint(createPaint(scope, flattenedPage));
    if (maskedText) {
      const withoutText = createTextRemovalShader(scope, analysis, maskedText.thresholds);
      // Sharpening would leave a light imprint of the removed text.
      const shader = createFlatteningShader(scope, analysis, withoutText, { sharpening: 0 });
      const paint = createPaint(scope, shader);
      for (const rect of maskedText.rects) canvas.drawRect(alignToMaskBytes(pyramid, rect), paint);
    }
    canvas.restore();
    paintRedactions(scope, canvas, size, redactionRects);
  });
  return encodeJpeg(image, quality);
}
