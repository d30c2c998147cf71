import { useCallback, useMemo } from 'react';
import type { FilingPlan } from '../../core/filing/buildFilingPlan';
import type { Destination } from '../../core/model/destination';
import type { Draft, DraftEdits } from '../../core/model/draft';
import type { Page } from '../../core/model/page';
import { isPagePending, isRecognitionCurrent } from '../../core/model/pageStatus';
import { useAsyncValue, type AsyncValue } from '../../hooks/useAsyncValue';
import { useDestination } from '../../hooks/useDestination';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { getVaultAccess } from '../../workflows/destinations/destinationAccess';
import { updateDraftEdits } from '../../workflows/drafts/draftLifecycle';
import {
  getCurrentSuggestion,
  requestModelSuggestion,
  type ModelResult,
} from '../../workflows/languageModel/requestModelSuggestion';
import { computeTextKey } from '../../workflows/saving/analyzePages';
import { loadFilingContext, type FilingContext } from '../../workflows/saving/loadFilingContext';
import { planFiling } from '../../workflows/saving/planFiling';
import {
  createFilePathPreview,
  type PreviewFilePaths,
} from '../../workflows/saving/previewFilePaths';

/** While pages are being read, only this many of them refresh the suggestions. */
const LIVE_PAGE_COUNT = 3;

/** What every part of the Review screen works on. */
export interface Review {
  draft: Draft;
  destination: Destination | undefined;
  context: FilingContext;
  plan: FilingPlan;
  modelResult: ModelResult | null;
  /** True while values can still arrive from pages that are being read. */
  isReading: boolean;
  previewFilePaths: PreviewFilePaths;
  applyEdits(changes: Partial<DraftEdits>): void;
}

function isPageBeingRead(page: Page): boolean {
  return isPagePending(page) && !isRecognitionCurrent(page);
}

function useFilingContext(
  { id, pages, edits }: Draft,
  destination: Destination | undefined,
  isReading: boolean,
): AsyncValue<FilingContext> {
  const runtime = useRuntime();
  const textKey = computeTextKey(isReading ? pages.slice(0, LIVE_PAGE_COUNT) : pages);
  return useAsyncValue(
    useCallback(
      async () => loadFilingContext(runtime, runtime.stores.drafts.getRecord(id)),
      [runtime, id],
    ),
    JSON.stringify({ textKey, destination, templatePath: edits.templatePath }),
  );
}

/** Asks once for each text and template. Review never waits for the answer. */
function useModelResult(
  { id, pages }: Draft,
  context: FilingContext | null,
  isReading: boolean,
): ModelResult | null {
  const runtime = useRuntime();
  const isReady = !isReading && context?.analysis.textKey === computeTextKey(pages);
  const requestResult = useCallback(async () => {
    if (!isReady) return null;
    return requestModelSuggestion(runtime, runtime.stores.drafts.getRecord(id));
  }, [runtime, id, isReady]);
  return useAsyncValue(requestResult, `${context?.template?.path}|${context?.analysis.textKey}`)
    .value;
}

export function useReview(draft: Draft): AsyncValue<Review> {
  const runtime = useRuntime();
  const showError = useShowError();
  const destination = useDestination(draft.destinationId);
  const isReading = draft.pages.some(isPageBeingRead);
  const { value: context, ...loadState } = useFilingContext(draft, destination, isReading);
  const modelResult = useModelResult(draft, context, isReading);
  const previewFilePaths = useMemo(
    () => createFilePathPreview(destination ? getVaultAccess(runtime, destination) : null),
    [runtime, destination],
  );
  const plan = useMemo(
    () =>
      context &&
      planFiling(runtime, draft, context, getCurrentSuggestion(modelResult, context.analysis)),
    [runtime, draft, context, modelResult],
  );
  const applyEdits = (changes: Partial<DraftEdits>): void =>
    void updateDraftEdits(runtime, draft.id, changes).catch(showError);

  return {
    ...loadState,
    value: context &&
      plan && {
        draft,
        destination,
        context,
        plan,
        modelResult,
        isReading,
        previewFilePaths,
        applyEdits,
      },
  };
}
