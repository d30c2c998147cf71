import { transitionDraft, type Draft } from '../../core/model/draft';
import { removeDraft } from '../drafts/draftLifecycle';
import type { Runtime } from '../runtime';
import { rollBackDraftWrite } from './rollBackDraftWrite';

async function recoverDraft(runtime: Runtime, { id, pages, state }: Draft): Promise<void> {
  const { drafts, filings } = runtime.stores;
  // The user has reopened the Draft meanwhile, and a rollback could undo their new save.
  if (drafts.findRecord(id)?.state !== state) return;
  if (pages.length === 0 || state === 'saved' || filings.findRecord(id)) {
    return removeDraft(runtime, id);
  }
  // Queued before the state allows a retry, which repeats the rollback if it fails.
  const rollback = rollBackDraftWrite(runtime, drafts, id).catch(() => undefined);
  if (state === 'saving') {
    await drafts.updateRecord(id, (draft) => ({
      ...transitionDraft(draft, 'failed'),
      failure: { code: 'interrupted', parameters: {} },
    }));
  }
  await rollback;
}

/** Handles Drafts that the previous launch left empty, partly saved, or saved but not removed. */
export async function recoverDrafts(runtime: Runtime, storedDrafts: Draft[]): Promise<void> {
  await Promise.all(storedDrafts.map((draft) => recoverDraft(runtime, draft)));
}
