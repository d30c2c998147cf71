import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ReconnectBanner } from '../../components/destinations/ReconnectBanner';
import { findPageFailure } from '../../components/pages/findPageFailure';
import { RetryBanner } from '../../components/RetryBanner';
import { SaveFailureBanner } from '../../components/saving/SaveFailureBanner';
import type { Failure } from '../../core/model/appError';
import type { Draft } from '../../core/model/draft';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { describeFailure } from '../../i18n/describeFailure';
import { buildDraftHref } from '../../navigation/routes';
import { retryFailedPages } from '../../workflows/drafts/editPages';
import { describeFileNameProblem } from './sentence/describeFileNameProblem';
import type { Review } from './useReview';

/** A scan's pages are fixed in the Page editor. A marked-up photo has none, so it is retried here. */
function PageFailureBanner({ draft, failure }: { draft: Draft; failure: Failure }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showError = useShowError();
  const message = describeFailure(t, failure, draft.kind);
  const tone = failure.code === 'pageUnreadable' ? 'error' : 'warning';
  return draft.kind === 'scan' ? (
    <Banner
      tone={tone}
      message={message}
      onPress={() => router.dismissTo(buildDraftHref(draft.id, 'pages'))}
    />
  ) : (
    <RetryBanner
      tone={tone}
      message={message}
      onRetry={() => void retryFailedPages(runtime, draft.id).catch(showError)}
    />
  );
}

/** Shows the most severe problem only: those that block a save come first. */
export function ReviewNotice({ review }: { review: Review }): ReactNode {
  const { draft, destination, plan } = review;
  const { t } = useTranslation();
  const fileNameProblem = describeFileNameProblem(t, plan.fileName);
  const pageFailures = draft.pages.map(findPageFailure).filter((failure) => failure !== null);
  const blockingFailure = pageFailures.find(({ code }) => code === 'pageUnreadable');

  if (destination?.isAccessLost) return <ReconnectBanner destination={destination} />;
  if (fileNameProblem) {
    return <Banner tone="error" title={t('review.tokens.fileName')} message={fileNameProblem} />;
  }
  if (blockingFailure) return <PageFailureBanner draft={draft} failure={blockingFailure} />;
  if (draft.failure) {
    return (
      <SaveFailureBanner failure={draft.failure} destination={destination} draftKind={draft.kind} />
    );
  }
  return pageFailures.length > 0 && <PageFailureBanner draft={draft} failure={pageFailures[0]} />;
}
