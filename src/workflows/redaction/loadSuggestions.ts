import { createId } from '../../core/model/id';
import type { Page } from '../../core/model/page';
import { createYieldIfDue } from '../../core/model/timeSlice';
import { listHiddenTexts } from '../../core/redaction/listRedactions';
import { redactPage } from '../../core/redaction/redactPage';
import {
  createSuggestionFinder,
  mergeSuggestions,
  type RedactionSuggestion,
} from '../../core/redaction/suggestions/findSuggestions';
import { readRedactionInput } from '../processing/readRecognition';
import type { Runtime } from '../runtime';

/** What else the user may want to redact. Pages that are still being read count as empty. */
export async function loadSuggestions(
  { services, pageQueue }: Runtime,
  pages: Page[],
  signal?: AbortSignal,
): Promise<RedactionSuggestion[]> {
  const yieldIfDue = createYieldIfDue(signal);
  const findSuggestions = createSuggestionFinder(listHiddenTexts(pages));
  const suggestions: RedactionSuggestion[] = [];
  // Rendering a new redaction would delay the offer until the user may have left the screen.
  const holderId = createId();
  pageQueue.pauseProcessing(holderId);
  try {
    for (const page of pages) {
      const redactedPage = redactPage(await readRedactionInput(services.fileStorage, page));
      suggestions.push(...findSuggestions(page.id, redactedPage));
      await yieldIfDue();
    }
  } finally {
    pageQueue.resumeProcessing(holderId);
  }
  return mergeSuggestions(suggestions);
}
