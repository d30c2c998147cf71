import { consumeImage } from '../../dev/node/rasterImage';
import { composePageImage } from '../../src/core/imaging/composePageImage';
import {
  renderPageLayers,
  type PageRenderInput,
  type RenderedPage,
} from '../../src/core/imaging/renderPageLayers';
import { readPixels, type RgbaPixels } from '../../src/core/imaging/skia/pixels';
import { IDENTITY_GEOMETRY } from '../../src/core/model/page';
import type { Bitmap, PageLayers } from '../../src/core/model/pageLayers';
import type { SkiaApi } from '../../src/core/model/skiaApi';
import { createYieldIfDue } from '../../src/core/model/timeSlice';
import { addNoise } from './addNoise';
import { drawPage, type PageOptions } from './drawPage';
import { measureBlackShare } from './measurePixels';

type RenderOptions = Pick<PageRenderInput, 'source'> & Partial<PageRenderInput>;

/** By default in Document mode, without geometry, words or redactions. */
export function renderLayers(skia: SkiaApi, options: RenderOptions): Promise<RenderedPage> {
  const defaults = {
    geometry: IDENTITY_GEOMETRY,
    mode: 'document' as const,
    redactionRects: [],
    wordRects: [],
  };
  return renderPageLayers(skia, { ...defaults, ...options }, createYieldIfDue());
}

/** The page as a viewer shows it. */
export async function renderPixels(skia: SkiaApi, options: RenderOptions): Promise<RgbaPixels> {
  const { layers } = await renderLayers(skia, options);
  return consumeImage(composePageImage(skia, layers), readPixels);
}

/** Draws a page and renders it in Black & White. `wordShares` is how much of each word is black. */
export async function renderMask(
  skia: SkiaApi,
  { noiseAmplitude = 0, ...pageOptions }: PageOptions & { noiseAmplitude?: number },
): Promise<{ layers: PageLayers; mask: Bitmap; wordShares: number[] }> {
  const page = drawPage(skia, pageOptions);
  const source = addNoise(skia, page.source, noiseAmplitude);
  const { layers } = await renderLayers(skia, { source, mode: 'bw' });
  const mask = layers.foregroundMask!;
  return { layers, mask, wordShares: page.wordRects.map((rect) => measureBlackShare(mask, rect)) };
}
