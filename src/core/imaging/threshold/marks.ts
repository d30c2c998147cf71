import type { SkImage } from '@shopify/react-native-skia';
import { LUMA_SKSL } from '../color';
import { computeQuantile } from '../computeQuantile';
import { readLevel, type PageAnalysis } from '../layers/analyzePage';
import { sampleImageIndices } from '../regions';
import { dilateImage } from '../skia/morphology';
import { getPixelIndex, getPixelPosition, type RgbaPixels } from '../skia/pixels';
import { applyShader } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';
import type { PageContrasts } from './measureContrasts';

const SAMPLE_COUNT = 20_000;
const MIN_MARK_CONTRAST = 0.08;
const PRINT_CONTRAST_QUANTILE = 0.85;
/** As a share of `printContrast`. */
const MIN_PRINT_SHARE = 0.66;
const PRINT_THICKNESS_QUANTILE = 0.15;
/** In cells. */
const HAZE_RADIUS = 2;

/** Anything darker than its background, measured in a cell on its center line. Values are 0..1. */
interface Mark {
  contrast: number;
  /** The share of the cell that the mark covers: up to about 0.5 for body text and pencil. */
  thickness: number;
  /** The share by which `contrast` is below the highest one within 5 cells above or below. */
  overlap: number;
  /** The contrast of the mark's background against the lightest one within HAZE_RADIUS. */
  haze: number;
}

export interface MarkSamples {
  /** The contrast of the print's darker parts. */
  printContrast: number;
  print: Mark[];
  /** Gray or faded text, pencil, stains and show-through. */
  pale: Mark[];
}

/** Red is the contrast of the cell's darkest pixel, and green that of its mean. */
const CONTRAST_SKSL = `
  uniform shader strokeColors;
  uniform shader background;
  uniform shader cellMinimum;
  uniform shader cellMean;
  ${LUMA_SKSL}

  half4 main(float2 cell) {
    float contrast = 1 - dot(strokeColors.eval(cell).rgb, LUMA);
    float3 backgroundColor = background.eval(cell).rgb;
    float peakDepth = dot(backgroundColor - cellMinimum.eval(cell).rgb, LUMA);
    float meanDepth = dot(backgroundColor - cellMean.eval(cell).rgb, LUMA);
    return half4(contrast, contrast * saturate(meanDepth / max(0.001, peakDepth)), 0, 1);
  }`;

const MARK_SKSL = `
  uniform shader contrasts;
  uniform shader peakContrasts;

  const float MIN_CENTER_SHARE = 0.7;

  half4 main(float2 cell) {
    float2 peaks = peakContrasts.eval(cell).rg + 0.001;
    float columnPeak = peaks.r;
    for (float y = -4; y <= 4; y += 2) {
      columnPeak = max(columnPeak, peakContrasts.eval(cell + float2(0, y)).r);
    }
    bool isCenter = contrasts.eval(cell).r > MIN_CENTER_SHARE * peaks.r;
    return half4(isCenter ? peaks.r : 0, peaks.g / peaks.r, 1 - peaks.r / columnPeak, 1);
  }`;

/** A map of the cells' `contrast`, `thickness` and `overlap`. Red is 0 off a center line. */
export function renderMarkMap(
  scope: SkiaScope,
  { pyramid: { gridSize }, strokeColors, background, cellMinimum, cellMean }: PageAnalysis,
): SkImage {
  const inputs = [strokeColors.image, background, cellMinimum, cellMean];
  const contrasts = applyShader(scope, gridSize, CONTRAST_SKSL, inputs);
  return applyShader(scope, gridSize, MARK_SKSL, [contrasts, dilateImage(scope, contrasts, 1)]);
}

function measureHaze(levels: RgbaPixels, index: number): number {
  const { x, y } = getPixelPosition(levels, index);
  const readBackground = (cellIndex: number): number =>
    readLevel(levels, cellIndex, 'background') / 255;
  let lightest = 0;
  for (let row = y - HAZE_RADIUS; row <= y + HAZE_RADIUS; row += HAZE_RADIUS) {
    for (let column = x - HAZE_RADIUS; column <= x + HAZE_RADIUS; column += HAZE_RADIUS) {
      const otherIndex = getPixelIndex(levels, column, row);
      if (otherIndex >= 0) lightest = Math.max(lightest, readBackground(otherIndex));
    }
  }
  return lightest - readBackground(index);
}

export function sampleMarks(
  markMap: RgbaPixels,
  levels: RgbaPixels,
  { text, noise }: PageContrasts,
): MarkSamples {
  const { rgba } = markMap;
  const marks = sampleImageIndices(markMap, SAMPLE_COUNT)
    .filter((index) => rgba[4 * index] / 255 >= MIN_MARK_CONTRAST + noise)
    .map((index) => ({
      contrast: rgba[4 * index] / 255,
      thickness: rgba[4 * index + 1] / 255,
      overlap: rgba[4 * index + 2] / 255,
      haze: measureHaze(levels, index),
    }));
  if (marks.length === 0) return { printContrast: text, print: [], pale: [] };

  // On a sparse page, `text` is too low.
  const contrasts = marks.map(({ contrast }) => contrast);
  const printContrast = Math.max(text, computeQuantile(contrasts, PRINT_CONTRAST_QUANTILE));
  const isPrint = ({ contrast }: Mark): boolean => contrast > MIN_PRINT_SHARE * printContrast;
  return {
    printContrast,
    print: marks.filter(isPrint),
    pale: marks.filter((mark) => !isPrint(mark)),
  };
}

/** The thickness of the page's thinner print, and not of its headings. It is 0 without print. */
export function measurePrintThickness({ print }: MarkSamples): number {
  const thicknesses = print.map(({ thickness }) => thickness);
  return print.length === 0 ? 0 : computeQuantile(thicknesses, PRINT_THICKNESS_QUANTILE);
}
