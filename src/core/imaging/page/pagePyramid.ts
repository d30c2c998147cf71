import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../model/geometry';
import { fitPixelCount } from '../../model/importLimits';
import { computePagePixelCount, getImageSize } from '../skia/imageSize';
import { dilateImage } from '../skia/morphology';
import { applyShader, renderShader } from '../skia/renderImage';
import { halveImage } from '../skia/resizeImage';
import { sampleLinear } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';

/** A page is analyzed in square cells with this side in mask pixels: one byte, about 0.7 mm. */
export const CELL_SIDE = 8;

const MASK_PIXEL_COUNT = computePagePixelCount(300);
const MAX_MASK_UPSCALE = 2;
/** Resampling by less than this factor would blur the page for no gain. */
const MIN_RESAMPLING_FACTOR = 1.15;

const CELL_MAXIMUM_SKSL = `
  uniform shader quarterImage;

  half4 main(float2 cell) {
    float2 center = 2 * cell;
    return max(
      max(quarterImage.eval(center - 0.5), quarterImage.eval(center + float2(0.5, -0.5))),
      max(quarterImage.eval(center + 0.5), quarterImage.eval(center + float2(-0.5, 0.5))));
  }`;

/** A page and its reductions. These cover the grid of whole cells, which can overhang the page. */
export interface PagePyramid {
  page: SkImage;
  maskSize: Size;
  /** In cells. */
  gridSize: Size;
  /** The same in mask pixels. */
  gridExtent: Size;
  /** At half the mask's resolution: 4 × 4 pixels a cell. */
  halfImage: SkImage;
  /** At a quarter of the mask's resolution: 2 × 2 pixels a cell. */
  quarterImage: SkImage;
  /** For each cell, the brightest color within one cell's distance. */
  localMaximum: SkImage;
}

/** The size of the 1-bit layer of a page of `pageSize`: about 300 dpi. */
export function computeMaskSize(pageSize: Size): Size {
  const size = fitPixelCount(pageSize, MASK_PIXEL_COUNT, MAX_MASK_UPSCALE);
  const factor = Math.max(size.width / pageSize.width, pageSize.width / size.width);
  return factor < MIN_RESAMPLING_FACTOR ? pageSize : size;
}

export function buildPagePyramid(scope: SkiaScope, page: SkImage): PagePyramid {
  const maskSize = computeMaskSize(getImageSize(page));
  const gridSize = {
    width: Math.ceil(maskSize.width / CELL_SIDE),
    height: Math.ceil(maskSize.height / CELL_SIDE),
  };
  const gridExtent = { width: gridSize.width * CELL_SIDE, height: gridSize.height * CELL_SIDE };
  const halfImage = renderShader(
    scope,
    { width: gridExtent.width / 2, height: gridExtent.height / 2 },
    sampleLinear(scope, page, { width: maskSize.width / 2, height: maskSize.height / 2 }),
  );
  const quarterImage = halveImage(scope, halfImage);
  const cellMaximum = applyShader(scope, gridSize, CELL_MAXIMUM_SKSL, [quarterImage]);
  const localMaximum = dilateImage(scope, cellMaximum, 1);
  return { page, maskSize, gridSize, gridExtent, halfImage, quarterImage, localMaximum };
}
