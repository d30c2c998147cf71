import { transitionDraft, type Draft } from '../../core/model/draft';
import { removeDraft } from '../drafts/draftLifecycle';
import type { Runtime } from '../runtime';
import { rollBackDraftWrite } from './rollBackDraftWrite';

async function recoverDraft(runtime: Runtime, { id, pages, state }: Draft): Promise<void> {
  const { drafts, filings } = runtime.stores;
  if (pages.length === 0 || filings.findRecord(id)) return removeDraft(runtime, id);
  if (state !== 'saving') return;
  // The state stays `saving` during the rollback, which keeps a retry from racing with it. A
  // rollback that fails is repeated by the retry.
  await rollBackDraftWrite(runtime, drafts, id).catch(() => undefined);
  await drafts.updateRecord(id, (draft) => ({
    ...transitionDraft(draft, 'failed'),
    failure: { code: 'interrupted', parameters: {} },
  }));
}

/** Settles the Drafts that the previous launch left empty, half saved or saved but not removed. */
export async function recoverDrafts(runtime: Runtime, storedDrafts: Draft[]): Promise<void> {
  for (const draft of storedDrafts) await recoverDraft(runtime, draft);
}
