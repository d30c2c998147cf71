import { renderPageLayers } from '../../core/imaging/renderPageLayers';
import { AppError } from '../../core/model/appError';
import { resolvePageGeometry, type Page } from '../../core/model/page';
import type { PageLayers } from '../../core/model/pageLayers';
import type { RedactedPageText } from '../../core/model/recognition';
import { redactPage } from '../../core/redaction/redactPage';
import { readStoredImage } from '../storage/readStoredImage';
import type { ProcessingContext } from './processingContext';
import { readRedactionInput } from './readRecognition';

interface RenderedPage {
  layers: PageLayers;
  text: RedactedPageText;
  isBlank: boolean;
}

/** The page's Recognition must be current. */
export async function renderRedactedPage(
  page: Page,
  { services, yieldIfDue }: ProcessingContext,
): Promise<RenderedPage> {
  if (page.redactions.length > 0 && page.recognition?.hasQrReadingFailed) {
    throw new AppError('qrReadingFailed', `page ${page.id} has redactions and unread QR codes`);
  }
  const { text, paintedRects } = redactPage(await readRedactionInput(services.fileStorage, page));
  const source = await readStoredImage(services, page.source);
  const { layers, isBlank } = await renderPageLayers(
    services.skia,
    {
      source,
      geometry: resolvePageGeometry(page),
      mode: page.mode,
      redactionRects: paintedRects,
      wordRects: text.lines.flatMap(({ words }) => words),
    },
    yieldIfDue,
  ).finally(() => source.dispose());
  return { layers, text, isBlank };
}
