import type { DocumentFields } from '../../core/extraction/documentFields';
import { extractFields } from '../../core/extraction/extractFields';
import type { Page } from '../../core/model/page';
import { computeOutputKey } from '../../core/model/pageStatus';
import type { RedactedDocument } from '../../core/model/recognition';
import { readRedactedDocument } from '../processing/readRecognition';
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

/** Pages that are still being read count as empty. */
export async function analyzePages(runtime: Runtime, pages: Page[]): Promise<DocumentAnalysis> {
  const textKey = computeTextKey(pages);
  const latestAnalysis = latestAnalyses.get(runtime);
  if (latestAnalysis?.textKey === textKey) return latestAnalysis;
  const document = await readRedactedDocument(runtime.services.fileStorage, pages);
  const analysis = { textKey, document, fields: extractFields(document, runtime) };
  latestAnalyses.set(runtime, analysis);
  return analysis;
}
