import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Page, PageMode } from '../../core/model/page';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import type { CaptureParams } from './captureParams';

interface CaptureTarget {
  /** Undefined until the first page has started a new Draft. */
  draftId: string | undefined;
  setDraftId(draftId: string): void;
  title: string;
  initialMode: PageMode;
  /** The pages that were appended since Capture opened. */
  addedPages: Page[];
}

/** The Draft that captured pages go into. */
export function useCaptureTarget(params: CaptureParams): CaptureTarget {
  const { t } = useTranslation();
  const [defaultMode] = useSetting('defaultMode');
  const [draftId, setDraftId] = useState(params.draftId);
  const pages = useRecord(useRuntime().stores.drafts, draftId)?.pages ?? [];
  const [initialPages] = useState(pages);
  const rescanIndex = initialPages.findIndex(({ id }) => id === params.pageId);
  const isRescan = rescanIndex >= 0;
  const referencePage = isRescan ? initialPages[rescanIndex] : initialPages.at(-1);

  function formatTitle(): string {
    if (isRescan) return t('capture.titles.rescan', { pageNumber: rescanIndex + 1 });
    return t(params.draftId === undefined ? 'capture.titles.newDraft' : 'capture.titles.addPages');
  }

  return {
    draftId,
    setDraftId,
    title: formatTitle(),
    initialMode: params.mode ?? referencePage?.mode ?? defaultMode,
    addedPages: isRescan ? [] : pages.slice(initialPages.length),
  };
}
