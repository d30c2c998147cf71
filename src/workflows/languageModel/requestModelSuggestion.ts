import { buildSuggestionPrompt } from '../../core/extraction/languageModel/buildSuggestionPrompt';
import {
  parseModelSuggestion,
  type ModelSuggestion,
} from '../../core/extraction/languageModel/parseModelSuggestion';
import type { PropertyDefinition } from '../../core/model/property';
import type { DocumentAnalysis } from '../saving/analyzePages';
import type { Runtime } from '../runtime';
import { askLanguageModel } from './askLanguageModel';

/** It is never stored, and holds only for the analysis that the model was shown. */
export interface ModelResult {
  analysis: DocumentAnalysis;
  /** Null selects the built-in rules. */
  suggestion: ModelSuggestion | null;
}

export async function requestModelSuggestion(
  runtime: Runtime,
  analysis: DocumentAnalysis,
  definitions: PropertyDefinition[],
): Promise<ModelResult> {
  const { document } = analysis;
  if (document.pages.every(({ lines }) => lines.length === 0))
    return { analysis, suggestion: null };
  const answer = await askLanguageModel(runtime, (recognizer) => {
    const { prompt, keys } = buildSuggestionPrompt(document, definitions);
    return recognizer.suggestProperties(prompt, keys);
  });
  return { analysis, suggestion: parseModelSuggestion(answer, document, definitions, runtime) };
}

/** Null once the pages or their redactions have changed since the model was asked. */
export function getCurrentSuggestion(
  result: ModelResult | null,
  analysis: DocumentAnalysis,
): ModelSuggestion | null {
  return result?.analysis === analysis ? result.suggestion : null;
}
