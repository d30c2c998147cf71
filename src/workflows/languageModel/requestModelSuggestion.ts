import { buildSuggestionPrompt } from '../../core/extraction/languageModel/buildSuggestionPrompt';
import {
  parseModelSuggestion,
  type ModelSuggestion,
} from '../../core/extraction/languageModel/parseModelSuggestion';
import type { Draft } from '../../core/model/draft';
import type { DocumentAnalysis } from '../saving/analyzePages';
import type { Runtime } from '../runtime';
import { loadFilingContext } from '../saving/loadFilingContext';
import { planFiling } from '../saving/planFiling';
import { askLanguageModel, getLanguageModelAvailability } from './askLanguageModel';

/** It is never stored, and holds only for the text that the model was shown. */
export interface ModelResult {
  textKey: string;
  /** Null selects the built-in rules. */
  suggestion: ModelSuggestion | null;
}

export async function requestModelSuggestion(
  runtime: Runtime,
  draft: Draft,
): Promise<ModelResult | null> {
  if ((await getLanguageModelAvailability(runtime)) !== 'available') return null;
  const context = await loadFilingContext(runtime, draft);
  const { document, textKey } = context.analysis;
  if (document.pages.every(({ lines }) => lines.length === 0)) return null;

  const { definitions } = planFiling(runtime, draft, context, null);
  const { prompt, keys } = buildSuggestionPrompt(document, definitions);
  const answer = await askLanguageModel(runtime, (recognizer) =>
    recognizer.suggestProperties(prompt, keys),
  );
  return { textKey, suggestion: parseModelSuggestion(answer, document, definitions, runtime) };
}

/** Null once the pages or their redactions have changed since the model was asked. */
export function getCurrentSuggestion(
  result: ModelResult | null,
  analysis: DocumentAnalysis,
): ModelSuggestion | null {
  return result?.textKey === analysis.textKey ? result.suggestion : null;
}
