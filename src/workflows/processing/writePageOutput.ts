import { findFirstLine } from '../../core/extraction/rules/findTitles';
import { composePageImage } from '../../core/imaging/composePageImage';
import { renderPreviews } from '../../core/imaging/renderPreviews';
import { createId } from '../../core/model/id';
import { resolvePageGeometry, type Page } from '../../core/model/page';
import type { PageLayers } from '../../core/model/pageLayers';
import { computeOutputKey } from '../../core/model/pageStatus';
import type { SkiaApi } from '../../core/model/skiaApi';
import { encodePage } from '../../core/pdf/encodePage';
import { buildOutputPath } from '../storage/storagePaths';
import type { ProcessingContext } from './processingContext';
import { renderRedactedPage } from './renderRedactedPage';

/** Previews come from the layers, so that they show what the PDF will show. */
function renderLayerPreviews(skia: SkiaApi, layers: PageLayers): ReturnType<typeof renderPreviews> {
  const image = composePageImage(skia, layers);
  try {
    return renderPreviews(skia, image);
  } finally {
    image.dispose();
  }
}

/** Writes the encoded page, its preview and its thumbnail. */
export async function writePageOutput(
  page: Page,
  context: ProcessingContext,
): Promise<Pick<Page, 'output'>> {
  const { skia, fileStorage } = context.services;
  const { layers, text, isBlank } = await renderRedactedPage(page, context);
  const { preview, thumbnail } = renderLayerPreviews(skia, layers);
  const encodedPage = await encodePage(layers, text, context.yieldIfDue);

  const revision = createId();
  await fileStorage.writeFile(buildOutputPath(page.id, revision, 'encoded'), encodedPage);
  await fileStorage.writeFile(buildOutputPath(page.id, revision, 'preview'), preview.bytes);
  await fileStorage.writeFile(buildOutputPath(page.id, revision, 'thumbnail'), thumbnail.bytes);
  return {
    output: {
      key: computeOutputKey(page),
      revision,
      width: preview.width,
      height: preview.height,
      rotation: resolvePageGeometry(page).rotation,
      byteCount: encodedPage.length,
      wordCount: text.lines.reduce((count, { words }) => count + words.length, 0),
      firstLine: findFirstLine({ pages: [text], paymentCodes: [] })[0]?.value ?? null,
      isBlank,
    },
  };
}
