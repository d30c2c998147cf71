import { updatePage } from '../drafts/updatePage';
import type { Runtime } from '../runtime';

export function removeRedaction(
  runtime: Runtime,
  draftId: string,
  pageId: string,
  redactionId: string,
): Promise<void> {
  return updatePage(runtime, draftId, pageId, ({ redactions }) => ({
    redactions: redactions.filter(({ id }) => id !== redactionId),
  }));
}
