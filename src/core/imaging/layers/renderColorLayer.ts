import type { SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../../model/geometry';
import type { JpegImage } from '../../model/pageLayers';
import { createFlatteningShader } from '../illumination/createFlatteningShader';
import { paintRedactions } from '../page/redaction';
import { createMask, listRuns } from '../regions';
import { computePagePixelCount, fitPixelCount, getImageSize } from '../skia/imageSize';
import { encodeJpeg } from '../skia/pixels';
import { createPaint, renderImage } from '../skia/renderImage';
import { sampleLinear } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';
import type { PageAnalysis } from './analyzePage';
import { alignToMaskBytes, hasDarkCells, listCellRuns } from './cells';
import { createTextRemovalShader } from './createTextRemovalShader';

interface JpegSettings {
  dotsPerInch: number;
  quality: number;
}

/** For a page without a mask, for one with strokes outside its mask, and for one without any. */
const PLAIN_JPEG: JpegSettings = { dotsPerInch: 240, quality: 60 };
const DETAILED_JPEG: JpegSettings = { dotsPerInch: 200, quality: 45 };
const BACKGROUND_JPEG: JpegSettings = { dotsPerInch: 150, quality: 50 };

/** 0..255, relative to the background. */
const MAX_DETAIL_LEVEL = 170;
/** A QR code with sides of 12 mm covers this many cells. */
const MIN_DETAIL_CELL_COUNT = 300;

/** The words that the foreground mask holds, and the thresholds that select their pixels. */
interface MaskedText {
  rects: Rect[];
  thresholds: SkImage;
}

function selectJpegSettings(
  { pyramid, strokeColors }: PageAnalysis,
  maskedText: MaskedText | null,
): JpegSettings {
  if (!maskedText) return PLAIN_JPEG;
  const maskedRuns = maskedText.rects.flatMap((rect) => listCellRuns(pyramid, rect));
  const unmaskedRuns = listRuns(createMask(pyramid.gridSize, maskedRuns), 0);
  return hasDarkCells(strokeColors.pixels, unmaskedRuns, MAX_DETAIL_LEVEL, MIN_DETAIL_CELL_COUNT)
    ? DETAILED_JPEG
    : BACKGROUND_JPEG;
}

/** The evenly lit page without `maskedText`, at a resolution that suits what remains. */
export function renderColorLayer(
  scope: SkiaScope,
  analysis: PageAnalysis,
  maskedText: MaskedText | null,
  redactionRects: Rect[],
): JpegImage {
  const { pyramid } = analysis;
  const { page, maskSize } = pyramid;
  const { dotsPerInch, quality } = selectJpegSettings(analysis, maskedText);
  const size = fitPixelCount(getImageSize(page), computePagePixelCount(dotsPerInch));

  const image = renderImage(scope, size, (canvas) => {
    canvas.save();
    canvas.scale(size.width / maskSize.width, size.height / maskSize.height);
    const pageShader = sampleLinear(scope, page, maskSize);
    canvas.drawPaint(createPaint(scope, createFlatteningShader(scope, analysis, pageShader)));
    if (maskedText) {
      const withoutText = createTextRemovalShader(scope, analysis, maskedText.thresholds);
      // Sharpening would leave a light imprint of the removed text.
      const paint = createPaint(scope, createFlatteningShader(scope, analysis, withoutText, 0));
      for (const rect of maskedText.rects) canvas.drawRect(alignToMaskBytes(pyramid, rect), paint);
    }
    canvas.restore();
    paintRedactions(scope, canvas, size, redactionRects);
  });
  return encodeJpeg(image, quality);
}
