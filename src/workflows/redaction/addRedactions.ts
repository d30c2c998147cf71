import type { Page, Redaction } from '../../core/model/page';
import { redactEdits, type DroppedEdits } from '../../core/redaction/redactEdits';
import {
  createRedaction,
  isRectRedacted,
  type RedactionTarget,
} from '../../core/redaction/redactionGeometry';
import { redactPage, type RedactedPage } from '../../core/redaction/redactPage';
import { readRedactionInput } from '../processing/readRecognition';
import type { Runtime } from '../runtime';

interface NewRedaction {
  pageId: string;
  redaction: Redaction;
  /** The page with only this redaction, since the others can be undone. */
  redactedPage: RedactedPage;
}

async function createPageRedactions(
  { services }: Runtime,
  page: Page,
  targets: RedactionTarget[],
): Promise<NewRedaction[]> {
  const newTargets = targets.filter(
    ({ pageId, rect }) => pageId === page.id && !isRectRedacted(page, rect),
  );
  if (newTargets.length === 0) return [];
  const { recognition } = await readRedactionInput(services.fileStorage, page);
  return newTargets.map(({ pageId, rect }) => {
    const redactedPage = redactPage({ recognition, redactionRects: [rect] });
    return { pageId, redaction: createRedaction(page, rect, redactedPage), redactedPage };
  });
}

function appendRedactions(page: Page, newRedactions: NewRedaction[]): Page {
  const redactions = newRedactions
    .filter(({ pageId }) => pageId === page.id)
    .map(({ redaction }) => redaction);
  return redactions.length > 0
    ? { ...page, redactions: [...page.redactions, ...redactions] }
    : page;
}

/**
 * Redacts each target that is not black yet. The same write drops the Draft's edits that hold the
 * newly hidden text, and the result names them.
 */
export async function addRedactions(
  runtime: Runtime,
  draftId: string,
  targets: RedactionTarget[],
): Promise<DroppedEdits> {
  const { drafts } = runtime.stores;
  const newRedactions: NewRedaction[] = [];
  for (const page of drafts.getRecord(draftId).pages) {
    newRedactions.push(...(await createPageRedactions(runtime, page, targets)));
  }

  // The queue can have changed the record during the reads.
  const draft = drafts.getRecord(draftId);
  const pages = draft.pages.map((page) => appendRedactions(page, newRedactions));
  const redactedPages = newRedactions.map(({ redactedPage }) => redactedPage);
  const { edits, droppedEdits } = redactEdits(draft.edits, redactedPages);
  await drafts.putRecord({ ...draft, pages, edits });
  return droppedEdits;
}
