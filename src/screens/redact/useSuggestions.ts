import { useCallback } from 'react';
import type { PageSelection } from '../../components/pages/usePageSelection';
import type { Failure } from '../../core/model/appError';
import { isPagePending, isRecognitionCurrent } from '../../core/model/pageStatus';
import type { RedactionSuggestion } from '../../core/redaction/suggestions/findSuggestions';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useRuntime } from '../../hooks/useRuntime';
import { loadSuggestions } from '../../workflows/redaction/loadSuggestions';

export interface Suggestions {
  occurrences: RedactionSuggestion[];
  sensitiveData: RedactionSuggestion[];
  /** True while the two lists can still change. */
  isSearching: boolean;
  failure: Failure | null;
  retrySearch(): void;
}

export function useSuggestions({
  draft: { id, pages },
  page: selectedPage,
}: PageSelection): Suggestions {
  const runtime = useRuntime();
  const isReading = pages.some((page) => isPagePending(page) && !isRecognitionCurrent(page));
  // A search reads every page, so only the selected and the last page to be read start a new one.
  const readingKey = isReading && selectedPage.recognition?.revision;
  const redactionIds = pages.flatMap(({ redactions }) =>
    redactions.map((redaction) => redaction.id),
  );
  const { value, failure, isLoading, reloadValue } = useAsyncValue(
    useCallback(
      async (signal) => loadSuggestions(runtime, runtime.stores.drafts.getRecord(id).pages, signal),
      [runtime, id],
    ),
    `${readingKey}|${redactionIds.join()}`,
  );
  return {
    occurrences: value?.filter(({ isOccurrence }) => isOccurrence) ?? [],
    sensitiveData: value?.filter(({ isOccurrence }) => !isOccurrence) ?? [],
    isSearching: isLoading || isReading,
    failure,
    retrySearch: reloadValue,
  };
}
