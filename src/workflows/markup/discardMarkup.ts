import { discardDraft } from '../drafts/discardDraft';
import type { Runtime } from '../runtime';
import { removeMarkup } from './removeMarkup';

/** Removes the Markup, and its Draft if it was kept. */
export function discardMarkup(runtime: Runtime, markupId: string): Promise<void> {
  const hasDraft = runtime.stores.drafts.findRecord(markupId) !== undefined;
  return hasDraft ? discardDraft(runtime, markupId) : removeMarkup(runtime, markupId);
}

export async function discardMarkupIfUntouched(runtime: Runtime, markupId: string): Promise<void> {
  const { markups, drafts } = runtime.stores;
  const isUntouched =
    markups.findRecord(markupId)?.hasStrokes === false && !drafts.findRecord(markupId);
  if (isUntouched) await removeMarkup(runtime, markupId);
}
