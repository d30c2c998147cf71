import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ReconnectBanner } from '../../components/destinations/ReconnectBanner';
import { SaveFailureBanner } from '../../components/saving/SaveFailureBanner';
import { getPageStatus } from '../../core/model/pageStatus';
import { PageFailureBanner } from './PageFailureBanner';
import { describeFileNameProblem } from './sentence/describeFileNameProblem';
import type { Review } from './useReview';

/** Shows the most severe problem only: those that block a save come first. */
export function ReviewNotice({ review }: { review: Review }): ReactNode {
  const { draft, destination, plan } = review;
  const { t } = useTranslation();
  const fileNameProblem = describeFileNameProblem(t, plan.fileName);
  const hasFailedPage = draft.pages.some((page) => getPageStatus(page) === 'failed');

  if (destination?.isAccessLost) return <ReconnectBanner destination={destination} />;
  if (fileNameProblem) {
    return <Banner tone="error" title={t('review.tokens.fileName')} message={fileNameProblem} />;
  }
  if (hasFailedPage) return <PageFailureBanner draft={draft} status="failed" />;
  if (draft.failure) {
    return (
      <SaveFailureBanner failure={draft.failure} destination={destination} draftKind={draft.kind} />
    );
  }
  return <PageFailureBanner draft={draft} status="textFailed" />;
}
