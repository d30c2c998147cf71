import { AppError } from '../../core/model/appError';
import { createDraft } from '../../core/model/draft';
import type { Size } from '../../core/model/geometry';
import type { Markup, Stroke } from '../../core/model/markup';
import type { Page } from '../../core/model/page';
import { createDetachedPage } from '../importing/detachedPage';
import type { Runtime } from '../runtime';
import { exportMarkup } from './exportMarkup';

function exportDetachedPage(runtime: Runtime, markup: Markup, strokes: Stroke[]): Promise<Page> {
  const { markups, drafts } = runtime.stores;
  async function writeSource(path: string): Promise<Size> {
    const source = await exportMarkup(runtime.services, markup, strokes, path);
    if (!markups.findRecord(markup.id) || drafts.findRecord(markup.id)?.state === 'saving') {
      throw new AppError('cancelled', `Markup ${markup.id} was removed or is being saved`);
    }
    return source;
  }
  return createDetachedPage(runtime, markup.id, writeSource, {
    mode: 'photo',
    isSourceCropped: true,
  });
}

/**
 * Makes the exported image the only page of the Draft with the Markup's id, ready for Review. The
 * Markup stays editable, and keeping it again replaces the page but not what the user entered.
 */
export async function keepMarkup(
  runtime: Runtime,
  markup: Markup,
  strokes: Stroke[],
): Promise<void> {
  const { stores, detachedPages, pageQueue } = runtime;
  const page = await exportDetachedPage(runtime, markup, strokes);
  const draft =
    stores.drafts.findRecord(markup.id) ??
    createDraft({
      id: markup.id,
      kind: 'markup',
      destinationId: stores.settings.getSettings().activeDestinationId,
      createdAt: markup.createdAt,
    });
  // The replaced page stays until the Draft is removed: rolling back a failed save reads its image.
  for (const { id } of draft.pages) detachedPages.set(id, draft.id);
  detachedPages.delete(page.id);
  pageQueue.prioritizeDraft(draft.id);
  await stores.drafts.putRecord({ ...draft, pages: [page], state: 'reviewing', failure: null });
}
