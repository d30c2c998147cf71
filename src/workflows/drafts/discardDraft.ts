import type { Runtime } from '../runtime';
import { rollBackDraftWrite } from '../saving/rollBackDraftWrite';
import { removeDraft } from './draftLifecycle';

export async function discardDraft(runtime: Runtime, draftId: string): Promise<void> {
  // A lost grant must not make a Draft impossible to discard.
  await rollBackDraftWrite(runtime, runtime.stores.drafts, draftId).catch(() => undefined);
  await removeDraft(runtime, draftId);
  await runtime.cacheCleaner.clearCopies();
}
