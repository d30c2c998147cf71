import type { Rect } from '../../src/core/model/geometry';
import type { PageMode } from '../../src/core/model/page';
import { createRedaction } from '../../src/core/redaction/redactionGeometry';
import { waitForState } from '../../src/store/waitForState';
import { updatePage } from '../../src/workflows/drafts/updatePage';
import type { Runtime } from '../../src/workflows/runtime';
import { waitForPages } from '../../src/workflows/saving/waitForPages';
import type { FakeServices } from '../fakes/createFakeServices';
import { createPageFixture, type PageFixtureOptions } from '../fixtures/createPageFixture';
import { readPdf, type ReadPdfOptions } from '../readers/readPdf';
import { readSavedPdfBytes } from '../support/savedFiles';
import {
  createScannedDraft,
  reviewAndSaveDraft,
  startTestRuntime,
} from '../support/startTestRuntime';

const PAUSE_HOLDER_ID = 'test';

/** A first launch with a paused queue and one Draft, which has a page for each of `texts`. */
export async function startPendingDraft(texts: string[], mode?: PageMode) {
  const { services, runtime } = await startTestRuntime();
  runtime.pageQueue.pauseProcessing(PAUSE_HOLDER_ID);
  const fixtures = texts.map((text) => createPageFixture(services, { lines: text ? [text] : [] }));
  const draftId = await createScannedDraft(runtime, fixtures, mode);
  return { services, runtime, draftId, fixtures, pageIds: listPageIds(runtime, draftId) };
}

/** Like `startPendingDraft`, but the queue has processed every page and is idle. */
export async function startProcessedDraft(texts: string[], mode?: PageMode) {
  const launch = await startPendingDraft(texts, mode);
  launch.runtime.pageQueue.resumeProcessing(PAUSE_HOLDER_ID);
  await waitForPages(launch.runtime, launch.draftId);
  await waitForIdleQueue(launch.runtime);
  return launch;
}

/** Resolves to the id of a new Draft with one page fixture. */
export function scanPage(
  services: FakeServices,
  runtime: Runtime,
  options?: PageFixtureOptions,
  mode?: PageMode,
) {
  return createScannedDraft(runtime, [createPageFixture(services, options)], mode);
}

export function waitForIdleQueue({ pageQueue }: Runtime) {
  return waitForState(pageQueue.state, ({ activePageId }) => activePageId === null);
}

export function listPages(runtime: Runtime, draftId: string) {
  return runtime.stores.drafts.getRecord(draftId).pages;
}

export function listPageIds(runtime: Runtime, draftId: string) {
  return listPages(runtime, draftId).map(({ id }) => id);
}

export function redactFirstPage(runtime: Runtime, draftId: string, rect: Rect) {
  return updatePage(runtime, draftId, listPageIds(runtime, draftId)[0], (page) => ({
    redactions: [...page.redactions, createRedaction(page, rect)],
  }));
}

/** Saves the Draft, and reads its PDF with an independent reader. */
export async function saveAndReadPages(
  services: FakeServices,
  runtime: Runtime,
  draftId: string,
  options?: ReadPdfOptions,
) {
  runtime.pageQueue.resumeProcessing(PAUSE_HOLDER_ID);
  await reviewAndSaveDraft(runtime, draftId);
  return readPdf(readSavedPdfBytes(services), options).pages;
}
