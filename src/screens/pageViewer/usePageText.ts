import { useCallback } from 'react';
import { findPageFailure } from '../../components/pages/findPageFailure';
import type { PageSelection } from '../../components/pages/usePageSelection';
import type { Failure } from '../../core/model/appError';
import { getPageStatus } from '../../core/model/pageStatus';
import { formatPageText } from '../../core/ocr/pageText';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { retryFailedPages } from '../../workflows/drafts/editPages';
import { readRedactedDocument } from '../../workflows/processing/readRecognition';

export type PageTextState =
  | { status: 'pending' | 'blank' | 'noText' }
  | { status: 'failed'; failure: Failure; retryReading(): void }
  | { status: 'ready'; text: string };

/** The recognized text of the selected page, without what its redactions hide. */
export function usePageText({ draft, page, pageIndex }: PageSelection): PageTextState {
  const runtime = useRuntime();
  const showError = useShowError();
  const { value, failure, isLoading, reloadValue } = useAsyncValue(
    useCallback(() => readRedactedDocument(runtime.services.fileStorage, [page]), [runtime, page]),
  );

  const pageFailure = findPageFailure(page, pageIndex);
  if (pageFailure) {
    return {
      status: 'failed',
      failure: pageFailure,
      retryReading: () => void retryFailedPages(runtime, draft.id).catch(showError),
    };
  }
  const status = getPageStatus(page);
  if (status === 'pending' || status === 'blank' || status === 'noText') return { status };
  if (failure) return { status: 'failed', failure, retryReading: reloadValue };
  // During a reload, `value` is the text of another page or from before a redaction.
  if (isLoading || !value) return { status: 'pending' };
  return { status: 'ready', text: formatPageText(value.pages[0]) };
}
