import type { Page } from '../../core/model/page';
import { createYieldIfDue } from '../../core/model/timeSlice';
import { listHiddenTexts } from '../../core/redaction/listRedactions';
import { redactPage } from '../../core/redaction/redactPage';
import {
  createSuggestionFinder,
  mergeSuggestions,
  type RedactionSuggestion,
} from '../../core/redaction/suggestions/findSuggestions';
import { listLineRegions, type TextRegion } from '../../core/redaction/suggestions/textRegions';
import { readRedactionInput } from '../processing/readRecognition';
import type { Runtime } from '../runtime';

/** What else the user may want to redact. Pages that are still being read count as empty. */
export async function loadSuggestions(
  { services }: Runtime,
  pages: Page[],
  signal?: AbortSignal,
): Promise<RedactionSuggestion[]> {
  const yieldIfDue = createYieldIfDue(signal);
  const findSuggestions = createSuggestionFinder(listHiddenTexts(pages));
  const suggestions: RedactionSuggestion[] = [];
  for (const page of pages) {
    const redactedPage = redactPage(await readRedactionInput(services.fileStorage, page));
    suggestions.push(...findSuggestions(page.id, redactedPage));
    await yieldIfDue();
  }
  return mergeSuggestions(suggestions);
}

export async function loadVisibleLines({ services }: Runtime, page: Page): Promise<TextRegion[]> {
  return listLineRegions(redactPage(await readRedactionInput(services.fileStorage, page)).text);
}
