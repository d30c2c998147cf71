import { useCallback } from 'react';
import type { Failure } from '../../core/model/appError';
import type { Draft } from '../../core/model/draft';
import { isPagePending, isRecognitionCurrent } from '../../core/model/pageStatus';
import type { RedactionSuggestion } from '../../core/redaction/suggestions/findSuggestions';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useRuntime } from '../../hooks/useRuntime';
import { loadSuggestions } from '../../workflows/redaction/loadSuggestions';
import { computeTextKey } from '../../workflows/saving/analyzePages';

export interface Suggestions {
  occurrences: RedactionSuggestion[];
  sensitiveData: RedactionSuggestion[];
  /** True while the two lists can still change. */
  isSearching: boolean;
  failure: Failure | null;
  retrySearch(): void;
}

export function useSuggestions({ id, pages }: Draft): Suggestions {
  const runtime = useRuntime();
  const { value, failure, isLoading, reloadValue } = useAsyncValue(
    useCallback(
      async (signal) => loadSuggestions(runtime, runtime.stores.drafts.getRecord(id).pages, signal),
      [runtime, id],
    ),
    computeTextKey(pages),
  );
  return {
    occurrences: value?.filter(({ isOccurrence }) => isOccurrence) ?? [],
    sensitiveData: value?.filter(({ isOccurrence }) => !isOccurrence) ?? [],
    isSearching:
      isLoading || pages.some((page) => isPagePending(page) && !isRecognitionCurrent(page)),
    failure,
    retrySearch: reloadValue,
  };
}
