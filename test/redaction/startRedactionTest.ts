import type { Rect } from '../../src/core/model/geometry';
import type { PageMode } from '../../src/core/model/page';
import { addRedactions } from '../../src/workflows/redaction/addRedactions';
import { waitForPages } from '../../src/workflows/saving/waitForPages';
import { listPageIds } from '../drafts/draftActions';
import {
  createPageFixture,
  findTextBounds,
  type PageFixtureOptions,
} from '../fixtures/createPageFixture';
import { createScannedDraft, startTestRuntime } from '../support/startTestRuntime';

/** A first launch with one processed Draft. */
export async function startRedactionTest(pages: PageFixtureOptions[], mode?: PageMode) {
  const { services, runtime } = await startTestRuntime();
  const fixtures = pages.map((options) => createPageFixture(services, options));
  const draftId = await createScannedDraft(runtime, fixtures, mode);
  await waitForPages(runtime, draftId);
  const pageIds = listPageIds(runtime, draftId);
  const redactRect = (rect: Rect, pageIndex = 0) =>
    addRedactions(runtime, draftId, [{ pageId: pageIds[pageIndex], rect }]);
  const redactText = (text: string, pageIndex = 0) =>
    redactRect(findTextBounds(fixtures[pageIndex], text), pageIndex);
  return { services, runtime, draftId, fixtures, pageIds, redactRect, redactText };
}
