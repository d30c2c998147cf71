import { AppError, convertToFailure } from '../../core/model/appError';
import type { Destination } from '../../core/model/destination';
import { transitionDraft } from '../../core/model/draft';
import { markAccessLost, resolveDestination } from '../destinations/destinationAccess';
import { changeDraftState, removeDraft } from '../drafts/draftLifecycle';
import type { Runtime } from '../runtime';
import { abandonAfterAbort } from './abandonAfterAbort';
import { enqueueDraftWrite } from './enqueueDraftWrite';
import { fileDraft, type SaveOptions, type SaveResult } from './fileDraft';
import { rollBackDraftWrite } from './rollBackDraftWrite';
import { waitForPages } from './waitForPages';

async function attemptSave(
  runtime: Runtime,
  draftId: string,
  options: SaveOptions,
): Promise<SaveResult> {
  const { drafts } = runtime.stores;
  await changeDraftState(runtime, draftId, 'saving');
  await rollBackDraftWrite(runtime, drafts, draftId);
  await waitForPages(runtime, draftId, options);
  return enqueueDraftWrite(runtime, draftId, () =>
    fileDraft(runtime, drafts.getRecord(draftId), options),
  );
}

async function recordSaveFailure(
  runtime: Runtime,
  draftId: string,
  destination: Destination | undefined,
  error: unknown,
): Promise<void> {
  const { drafts } = runtime.stores;
  const failure = convertToFailure(error);
  if (failure.code === 'cancelled') return changeDraftState(runtime, draftId, 'reviewing');
  await drafts.updateRecord(draftId, (draft) => ({ ...transitionDraft(draft, 'failed'), failure }));
  if (failure.code === 'accessLost' && destination) await markAccessLost(runtime, destination.id);
}

/**
 * Files a Draft that is in the state `reviewing` or `failed`, and then removes it. After a
 * rejection the Draft is intact: `failed` with its Failure, or `reviewing` again when cancelled.
 * A second call during a save rejects with `cancelled` and changes nothing.
 */
export async function saveDraft(
  runtime: Runtime,
  draftId: string,
  options: SaveOptions = {},
): Promise<SaveResult> {
  const { drafts } = runtime.stores;
  const state = drafts.findRecord(draftId)?.state ?? 'saved';
  if (state === 'saving' || state === 'saved') {
    throw new AppError('cancelled', `Draft ${draftId} is already ${state}`);
  }

  const destination = resolveDestination(runtime, drafts.getRecord(draftId).destinationId);
  let result: SaveResult;
  try {
    result = await abandonAfterAbort(attemptSave(runtime, draftId, options), options.signal);
  } catch (error) {
    // The first error is the one to report. A retry repeats a failed rollback, and on a full disk
    // the state changes in memory only.
    const rollback = rollBackDraftWrite(runtime, drafts, draftId);
    await abandonAfterAbort(rollback, options.signal).catch(() => undefined);
    await recordSaveFailure(runtime, draftId, destination, error).catch(() => undefined);
    throw error;
  }
  // The save has succeeded. The next launch repeats a cleanup that fails here.
  await Promise.allSettled([
    changeDraftState(runtime, draftId, 'saved'),
    removeDraft(runtime, draftId),
    runtime.cacheCleaner.clearCopies(),
  ]);
  return result;
}
