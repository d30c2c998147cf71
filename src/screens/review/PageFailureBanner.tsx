import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { findPageFailure } from '../../components/pages/findPageFailure';
import { selectPageInCoveredScreens } from '../../components/pages/usePageSelection';
import { RetryBanner } from '../../components/RetryBanner';
import type { Draft } from '../../core/model/draft';
import { getPageStatus } from '../../core/model/pageStatus';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { describeFailure } from '../../i18n/describeFailure';
import { buildDraftHref } from '../../navigation/routes';
import { retryFailedPages } from '../../workflows/drafts/editPages';

interface PageFailureBannerProps {
  draft: Draft;
  /** Nothing is shown unless a page has this status. */
  status: 'failed' | 'textFailed';
}

/** A scan's pages are fixed in the Page editor. A marked-up photo has none, so it is retried here. */
export function PageFailureBanner({ draft, status }: PageFailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showError = useShowError();
  const failedPages = draft.pages.filter((page) => getPageStatus(page) === status);
  const [firstPage] = failedPages;
  const failure = firstPage && findPageFailure(firstPage, draft.pages.indexOf(firstPage));
  if (!failure) return null;

  function showFirstPage(): void {
    // An editor that is already in the stack reads its route's pageId only once.
    selectPageInCoveredScreens(draft.id, firstPage.id);
    router.dismissTo(buildDraftHref(draft.id, 'pages', firstPage.id));
  }

  const tone = status === 'failed' ? 'error' : 'warning';
  const message =
    failedPages.length > 1
      ? t(`review.pageFailures.${status}`, { pageCount: failedPages.length })
      : describeFailure(t, failure, draft.kind);
  return draft.kind === 'scan' ? (
    <Banner tone={tone} message={message} onPress={showFirstPage} />
  ) : (
    <RetryBanner
      tone={tone}
      message={message}
      onRetry={() => void retryFailedPages(runtime, draft.id).catch(showError)}
    />
  );
}
