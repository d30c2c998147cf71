import type { DocumentFields } from '../../core/extraction/documentFields';
import { extractFields } from '../../core/extraction/extractFields';
import type { Page } from '../../core/model/page';
import type { RedactedDocument } from '../../core/model/recognition';
import { readRedactedDocument } from '../processing/readRecognition';
import type { Runtime } from '../runtime';

export interface DocumentAnalysis {
  document: RedactedDocument;
  fields: DocumentFields;
}

/** Every page edit replaces a Draft's `pages` array, so its identity is the cache key. */
const analysesByPages = new WeakMap<Page[], DocumentAnalysis>();

/** Pages that are still being read count as empty. */
export async function analyzePages(
  { services, locale }: Runtime,
  pages: Page[],
): Promise<DocumentAnalysis> {
  const cachedAnalysis = analysesByPages.get(pages);
  if (cachedAnalysis) return cachedAnalysis;
  const document = await readRedactedDocument(services.fileStorage, pages);
  const analysis = analysesByPages.get(pages) ?? {
    document,
    fields: extractFields(document, { locale }),
  };
  analysesByPages.set(pages, analysis);
  return analysis;
}
