import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ReconnectBanner } from '../../components/destinations/ReconnectBanner';
import { SaveFailureBanner } from '../../components/destinations/SaveFailureBanner';
import { getPageStatus } from '../../core/model/pageStatus';
import { buildDraftHref } from '../../navigation/routes';
import { describeFileNameProblem } from './sentence/describeFileNameProblem';
import type { Review } from './useReview';

/** The one thing that most needs the user's attention before Save, if any. */
export function ReviewNotice({
  review: { draft, destination, plan },
}: {
  review: Review;
}): ReactNode {
  const { t } = useTranslation();
  const { failure } = draft;
  const fileNameProblem = describeFileNameProblem(t, plan.fileName);
  const pageStatuses = draft.pages.map(getPageStatus);
  const openPages =
    draft.kind === 'scan' ? () => router.dismissTo(buildDraftHref(draft.id, 'pages')) : undefined;

  if (destination?.isAccessLost) return <ReconnectBanner destination={destination} />;
  if (fileNameProblem)
    return <Banner tone="error" title={t('review.tokens.fileName')} message={fileNameProblem} />;
  if (pageStatuses.includes('failed')) {
    return (
      <Banner
        tone="error"
        message={t('errors.pageUnreadable', { pageNumber: pageStatuses.indexOf('failed') + 1 })}
        onPress={openPages}
      />
    );
  }
  if (failure) return <SaveFailureBanner failure={failure} destination={destination} />;
  if (pageStatuses.includes('textFailed')) {
    return (
      <Banner
        message={t('errors.recognitionFailed', {
          pageNumber: pageStatuses.indexOf('textFailed') + 1,
        })}
        onPress={openPages}
      />
    );
  }
  return null;
}
