import type { DocumentFields } from '../../core/extraction/documentFields';
import { extractFields } from '../../core/extraction/extractFields';
import type { Draft } from '../../core/model/draft';
import type { Page } from '../../core/model/page';
import { computeOutputKey } from '../../core/model/pageStatus';
import type { RedactedDocument } from '../../core/model/recognition';
import { redactDocument } from '../../core/redaction/redactDocument';
import type { PageRedactionInput } from '../../core/redaction/redactPage';
import { updatePage } from '../drafts/updatePage';
import { readRedactionInput } from '../processing/readRecognition';
import type { Runtime } from '../runtime';

export interface DocumentAnalysis {
  textKey: string;
  document: RedactedDocument;
  fields: DocumentFields;
}

const latestAnalyses = new WeakMap<Runtime, DocumentAnalysis>();

/** Changes whenever the redacted text of `pages` can have changed. */
export function computeTextKey(pages: Page[]): string {
  return pages.map((page) => page.id + computeOutputKey(page)).join();
}

/** A page whose stored Recognition is unreadable returns to the queue, so that a retry succeeds. */
async function readDraftDocument(runtime: Runtime, draft: Draft): Promise<RedactedDocument> {
  const inputs: PageRedactionInput[] = [];
  for (const page of draft.pages) {
    try {
      inputs.push(await readRedactionInput(runtime.services.fileStorage, page));
    } catch (error) {
      await updatePage(runtime, draft.id, page.id, () => ({ recognition: null }));
      throw error;
    }
  }
  return redactDocument(inputs);
}

/** Pages that are still being read count as empty. */
export async function analyzePages(runtime: Runtime, draft: Draft): Promise<DocumentAnalysis> {
  const textKey = computeTextKey(draft.pages);
  const latestAnalysis = latestAnalyses.get(runtime);
  if (latestAnalysis?.textKey === textKey) return latestAnalysis;
  const document = await readDraftDocument(runtime, draft);
  const analysis = { textKey, document, fields: extractFields(document, runtime) };
  latestAnalyses.set(runtime, analysis);
  return analysis;
}
