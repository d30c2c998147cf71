import type { SkImage } from '@shopify/react-native-skia';
import type { Quad } from '../../model/geometry';
import type { YieldIfDue } from '../../model/timeSlice';
import {
  computeLuma,
  computeMedianColor,
  getPixelColor,
  isSameSurface,
  type Color,
} from '../color';
import { computeCropSize } from '../geometry/computeCropSize';
import {
  chainHomographies,
  createScaling,
  createSquareToQuad,
  invertHomography,
  type Homography,
} from '../geometry/homography';
import { getImageSize } from '../skia/imageSize';
import { createRgbaImage, readPixels, type RgbaPixels } from '../skia/pixels';
import { renderImage } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';
import { drawWarpedImage, type Overlay } from './renderPageImage';

/** A strip samples the page along one edge. Each of its rows runs from that edge inward. */
const STRIP_SIZE = { width: 48, height: 192 };
/** As a share of the page's shorter side. */
const STRIP_DEPTH = 0.05;
/** A pixel with a channel below this share of the paper's is not paper. */
const MIN_PAPER_RATIO = 0.86;
/** Text that touches the edge covers fewer consecutive rows than a sliver. */
const MIN_SLIVER_ROW_COUNT = 5;
/** The strip pixels of clear paper that follow a sliver. Half of them are covered with it. */
const CLEARANCE = 4;
const PAPER_HUE_TOLERANCE = 0.25;
const MIN_SHADOW_RATIO = 0.45;

function findBrightestColor(strip: RgbaPixels, row: number): Color {
  const { width, rgba } = strip;
  let [brightestIndex, brightestSum] = [0, -1];
  for (let index = row * width; index < (row + 1) * width; index += 2) {
    const sum = rgba[4 * index] + rgba[4 * index + 1] + rgba[4 * index + 2];
    if (sum <= brightestSum) continue;
    brightestIndex = index;
    brightestSum = sum;
  }
  return getPixelColor(strip, brightestIndex);
}

/** The count of pixels in `row` before the clear paper starts, or 0 if it never does. */
function measureSliverDepth({ width, rgba }: RgbaPixels, row: number, paperColor: Color): number {
  const [minRed, minGreen, minBlue] = paperColor.map((value) => value * MIN_PAPER_RATIO);
  let depth = 0;
  for (let column = 0; column < width; column++) {
    const offset = 4 * (row * width + column);
    if (rgba[offset] < minRed || rgba[offset + 1] < minGreen || rgba[offset + 2] < minBlue) {
      depth = column + 1;
    } else if (column - depth >= CLEARANCE) {
      return depth;
    }
  }
  return 0;
}

/** Pixels that have the paper's color over the slivers of `strip`, and are transparent elsewhere. */
function coverSlivers(strip: RgbaPixels): RgbaPixels {
  const rowColors = Array.from({ length: strip.height }, (_, row) =>
    findBrightestColor(strip, row),
  );
  const paperColor = computeMedianColor(rowColors);
  const depths = rowColors.map((color, row) => {
    const isPaper =
      isSameSurface(color, paperColor, PAPER_HUE_TOLERANCE) &&
      computeLuma(color) >= MIN_SHADOW_RATIO * computeLuma(paperColor);
    return isPaper ? measureSliverDepth(strip, row, color) : 0;
  });

  const stripPixels = new Uint32Array(strip.rgba.slice().buffer);
  const coverPixels = new Uint32Array(stripPixels.length);
  for (let start = 0, end = 0; start < strip.height; start = ++end) {
    while (depths[end] > 0) end++;
    if (end - start < MIN_SLIVER_ROW_COUNT) continue;
    for (let row = start; row < end; row++) {
      const rowStart = row * strip.width;
      const paperStart = rowStart + depths[row];
      coverPixels.fill(stripPixels[paperStart + CLEARANCE], rowStart, paperStart + CLEARANCE / 2);
    }
  }
  return { ...STRIP_SIZE, rgba: new Uint8Array(coverPixels.buffer) };
}

/** Maps the normalized coordinates of the left, right, top and bottom strip to the source's. */
function listStripTransforms(source: SkImage, corners: Quad): Homography[] {
  const { width, height } = computeCropSize(getImageSize(source), corners);
  const depth = STRIP_DEPTH * Math.min(width, height);
  return [
    [depth / width, 0, 0, 0, 1, 0, 0, 0, 1],
    [-depth / width, 0, 1, 0, 1, 0, 0, 0, 1],
    [0, 1, 0, depth / height, 0, 0, 0, 0, 1],
    [0, 1, 0, -depth / height, 0, 1, 0, 0, 1],
  ].map((stripToCrop) => chainHomographies(stripToCrop, createSquareToQuad(corners)));
}

/**
 * Paper is never quite flat, so a crop with straight sides includes slivers of the table. Returns
 * overlays that cover them with the color of the adjacent paper.
 */
export async function createEdgeOverlays(
  scope: SkiaScope,
  source: SkImage,
  corners: Quad | null,
  yieldIfDue: YieldIfDue,
): Promise<Overlay[]> {
  if (!corners) return [];
  const overlays: Overlay[] = [];
  for (const toSource of listStripTransforms(source, corners)) {
    const toStrip = chainHomographies(invertHomography(toSource), createScaling(STRIP_SIZE));
    const strip = renderImage(scope, STRIP_SIZE, (canvas) =>
      drawWarpedImage(canvas, source, toStrip),
    );
    overlays.push({ image: createRgbaImage(scope, coverSlivers(readPixels(strip))), toSource });
    await yieldIfDue();
  }
  return overlays;
}
