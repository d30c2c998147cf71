import type { SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../../model/geometry';
import type { JpegImage, PageLayers } from '../../model/pageLayers';
import type { YieldIfDue } from '../../model/timeSlice';
import { createFlatteningShader } from '../illumination/createFlatteningShader';
import { CELL_SIDE, type PagePyramid } from '../page/pagePyramid';
import { paintRedactions } from '../page/redaction';
import { createMask, listRuns } from '../regions';
import {
  computePagePixelCount,
  fitPixelCount,
  getImageSize,
  roundRectOutward,
} from '../skia/imageSize';
import { encodeJpeg } from '../skia/pixels';
import { createPaint, renderImage } from '../skia/renderImage';
import { sampleLinear, sampleNearest } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';
import type { PageAnalysis } from './analyzePage';
import { hasDarkCells, listCellRuns } from './cells';
import { createTextRemovalShader } from './createTextRemovalShader';
import { isBlackText } from './isBlackText';
import { renderBitmap } from './renderBitmap';
import { renderThresholds } from './renderThresholds';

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
/** In mask pixels. Recognizers return boxes that clip the blurred edges of letters. */
const WORD_MARGIN = 3;

function selectJpegSettings(
  { pyramid, strokeColors }: PageAnalysis,
  maskedRects: Rect[],
): JpegSettings {
  if (maskedRects.length === 0) return PLAIN_JPEG;
  const maskedRuns = maskedRects.flatMap((rect) =>
    listCellRuns(pyramid, rect, WORD_MARGIN / CELL_SIDE),
  );
  const unmaskedRuns = listRuns(createMask(pyramid.gridSize, maskedRuns), 0);
  return hasDarkCells(strokeColors.pixels, unmaskedRuns, MAX_DETAIL_LEVEL, MIN_DETAIL_CELL_COUNT)
    ? DETAILED_JPEG
    : BACKGROUND_JPEG;
}

/** `rect` in mask pixels, with its margin, widened to whole mask bytes. */
function alignToMaskBytes({ maskSize }: PagePyramid, rect: Rect): Rect {
  const { x, y, width, height } = roundRectOutward(rect, maskSize, WORD_MARGIN);
  const left = Math.floor(x / CELL_SIDE) * CELL_SIDE;
  return { x: left, y, width: Math.ceil((x + width) / CELL_SIDE) * CELL_SIDE - left, height };
}

/** `thresholds` inside `rects` and 0 elsewhere, with one pixel for each mask byte. */
function clipThresholds(
  scope: SkiaScope,
  pyramid: PagePyramid,
  thresholds: SkImage,
  rects: Rect[],
): SkImage {
  const { gridExtent } = pyramid;
  const paint = createPaint(scope, sampleNearest(scope, thresholds, gridExtent));
  return renderImage(
    scope,
    { width: pyramid.gridSize.width, height: gridExtent.height },
    (canvas) => {
      canvas.scale(1 / CELL_SIDE, 1);
      for (const rect of rects) canvas.drawRect(alignToMaskBytes(pyramid, rect), paint);
    },
  );
}

function renderColorLayer(
  scope: SkiaScope,
  analysis: PageAnalysis,
  thresholds: SkImage,
  maskedRects: Rect[],
  redactionRects: Rect[],
  { dotsPerInch, quality }: JpegSettings,
): JpegImage {
  const { pyramid } = analysis;
  const { page, maskSize } = pyramid;
  const size = fitPixelCount(getImageSize(page), computePagePixelCount(dotsPerInch));
  const pagePaint = createPaint(
    scope,
    createFlatteningShader(scope, analysis, sampleLinear(scope, page, maskSize)),
  );
  const pageWithoutText = createTextRemovalShader(scope, analysis, thresholds);
  const wordPaint = createPaint(scope, createFlatteningShader(scope, analysis, pageWithoutText, 0));

  const image = renderImage(scope, size, (canvas) => {
    canvas.save();
    canvas.scale(size.width / maskSize.width, size.height / maskSize.height);
    canvas.drawPaint(pagePaint);
    for (const rect of maskedRects) canvas.drawRect(alignToMaskBytes(pyramid, rect), wordPaint);
    canvas.restore();
    paintRedactions(scope, canvas, size, redactionRects);
  });
  return encodeJpeg(image, quality);
}

/** Splits the page into a sharp mask of its black words and a JPEG of everything else. */
export async function renderDocumentLayers(
  scope: SkiaScope,
  analysis: PageAnalysis,
  { wordRects, redactionRects }: { wordRects: Rect[]; redactionRects: Rect[] },
  yieldIfDue: YieldIfDue,
): Promise<PageLayers> {
  const maskedRects: Rect[] = [];
  for (const rect of wordRects) {
    if (isBlackText(analysis, rect)) maskedRects.push(rect);
    await yieldIfDue();
  }
  const settings = selectJpegSettings(analysis, maskedRects);
  await yieldIfDue();
  const thresholds = await renderThresholds(scope, analysis, yieldIfDue);
  const colorImage = renderColorLayer(
    scope,
    analysis,
    thresholds,
    maskedRects,
    redactionRects,
    settings,
  );
  if (maskedRects.length === 0) return { colorImage, foregroundMask: null };

  await yieldIfDue();
  const { pyramid } = analysis;
  const wordThresholds = clipThresholds(scope, pyramid, thresholds, [
    ...maskedRects,
    ...redactionRects,
  ]);
  return {
    colorImage,
    foregroundMask: await renderBitmap(scope, pyramid, wordThresholds, yieldIfDue),
  };
}
