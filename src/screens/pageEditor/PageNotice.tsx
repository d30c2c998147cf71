import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { findPageFailure } from '../../components/pages/findPageFailure';
import type { PageSelection } from '../../components/pages/usePageSelection';
import { RetryBanner } from '../../components/RetryBanner';
import { getPageStatus } from '../../core/model/pageStatus';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { describeFailure } from '../../i18n/describeFailure';
import { retryFailedPages } from '../../workflows/drafts/editPages';

/** Explains why the selected page is flagged, and offers Retry for a failure. */
export function PageNotice({ selection }: { selection: PageSelection }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showError = useShowError();
  const { draft, page, pageIndex } = selection;
  const failure = findPageFailure(page, pageIndex);

  if (getPageStatus(page) === 'blank') {
    return <Banner message={t('pages.blankNotice', { pageNumber: pageIndex + 1 })} />;
  }
  if (!failure) return null;
  return (
    <RetryBanner
      message={describeFailure(t, failure)}
      tone={failure.code === 'pageUnreadable' ? 'error' : 'warning'}
      onRetry={() => void retryFailedPages(runtime, draft.id).catch(showError)}
    />
  );
}
