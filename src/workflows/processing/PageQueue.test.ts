import { scanPage } from '../../../test/drafts/draftActions';
import { launchRuntime, startTestRuntime } from '../../../test/support/startTestRuntime';
import { waitUntil } from '../../../test/support/waitUntil';
import { getPageStatus } from '../../core/model/pageStatus';
import { discardDraft } from '../drafts/discardDraft';
import { updatePage } from '../drafts/updatePage';
import type { Runtime } from '../runtime';
import { waitForPages } from '../saving/waitForPages';

function getFirstPage(runtime: Runtime, draftId: string) {
  return runtime.stores.drafts.getRecord(draftId).pages[0];
}

/** The Draft's only page is inside `recognizeText` until `resumeRecognition` is called. */
async function startSlowRecognition() {
  const { services, runtime } = await startTestRuntime();
  const resumeRecognition = services.recognizer.pauseRecognition();
  const draftId = await scanPage(services, runtime, { lines: ['Invoice 42'] });
  await waitUntil(() => services.recognizer.textRequests.length === 1);
  return { services, runtime, draftId, resumeRecognition };
}

describe('PageQueue', () => {
  it('turns an upside-down page upright in Document mode', async () => {
    const { services, runtime } = await startTestRuntime();
    const draftId = await scanPage(
      services,
      runtime,
      { lines: ['Invoice 42'], rotation: 180 },
      'document',
    );

    await waitForPages(runtime, draftId);

    expect(getFirstPage(runtime, draftId).output?.rotation).toBe(180);
  });

  it('leaves an upside-down page unrotated in Photo mode', async () => {
    const { services, runtime } = await startTestRuntime();
    const draftId = await scanPage(
      services,
      runtime,
      { lines: ['Invoice 42'], rotation: 180 },
      'photo',
    );

    await waitForPages(runtime, draftId);

    expect(getFirstPage(runtime, draftId).output?.rotation).toBe(0);
  });

  it('processes a pending page after a restart', async () => {
    const { services, draftId, resumeRecognition } = await startSlowRecognition();

    const runtime = await launchRuntime(services);
    resumeRecognition();
    await waitForPages(runtime, draftId);

    expect(getPageStatus(getFirstPage(runtime, draftId))).toBe('ready');
  });

  it('reads a page again that was rotated during its recognition', async () => {
    const { services, runtime, draftId, resumeRecognition } = await startSlowRecognition();

    await updatePage(runtime, draftId, getFirstPage(runtime, draftId).id, () => ({
      manualRotation: 90,
    }));
    resumeRecognition();
    await waitForPages(runtime, draftId);

    expect(services.recognizer.textRequests).toHaveLength(2);
  });

  it('repeats a step during which the app was in the background', async () => {
    const { services, runtime, draftId, resumeRecognition } = await startSlowRecognition();

    runtime.pageQueue.setAppActive(false);
    resumeRecognition();
    runtime.pageQueue.setAppActive(true);
    await waitForPages(runtime, draftId);

    expect(services.recognizer.textRequests).toHaveLength(2);
  });

  it('starts no page while it is paused', async () => {
    const { services, runtime } = await startTestRuntime();
    runtime.pageQueue.pauseProcessing('gesture');

    await scanPage(services, runtime);

    expect(runtime.pageQueue.state.getState().activePageId).toBeNull();
  });

  it('keeps the recognition when only the mode changes', async () => {
    const { services, runtime } = await startTestRuntime();
    const draftId = await scanPage(services, runtime, { lines: ['Invoice 42'] }, 'document');
    await waitForPages(runtime, draftId);

    await updatePage(runtime, draftId, getFirstPage(runtime, draftId).id, () => ({ mode: 'bw' }));
    await waitForPages(runtime, draftId);

    expect(services.recognizer.textRequests).toHaveLength(1);
  });

  it('gives the status textFailed when the Recognizer rejects', async () => {
    const { services, runtime } = await startTestRuntime();
    services.recognizer.isTextRecognitionFailing = true;
    const draftId = await scanPage(services, runtime, { lines: ['Invoice 42'] });

    await waitForPages(runtime, draftId);

    expect(getPageStatus(getFirstPage(runtime, draftId))).toBe('textFailed');
  });

  it('leaves no file of a Draft that is discarded during recognition', async () => {
    const { services, runtime, draftId, resumeRecognition } = await startSlowRecognition();

    await discardDraft(runtime, draftId);
    resumeRecognition();
    await waitUntil(() => runtime.pageQueue.state.getState().activePageId === null);

    expect(services.fileStorage.listPaths()).toEqual([]);
  });
});
