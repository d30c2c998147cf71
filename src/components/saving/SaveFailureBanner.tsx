import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../core/model/appError';
import type { Destination } from '../../core/model/destination';
import type { Draft } from '../../core/model/draft';
import { useChooseDestination } from '../../hooks/useChooseDestination';
import { describeFailure } from '../../i18n/describeFailure';
import { Banner } from '../Banner';
import { ReconnectBanner } from '../destinations/ReconnectBanner';

interface SaveFailureBannerProps {
  failure: Failure | null;
  destination: Destination | undefined;
  draftKind?: Draft['kind'];
}

/** Says why the last save failed, and offers to reconnect the Destination where that can help. */
export function SaveFailureBanner({
  failure,
  destination,
  draftKind,
}: SaveFailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const { reconnectDestination } = useChooseDestination();
  if (destination?.isAccessLost) return <ReconnectBanner destination={destination} />;
  if (!failure) return null;
  if (failure.code === 'accessLost') {
    return (
      <Banner tone="success" icon="checkmark-circle" message={t('destinations.reconnect.done')} />
    );
  }
  const message = describeFailure(t, failure, draftKind);
  return failure.code === 'writeRefused' && destination ? (
    <Banner
      title={t('destinations.reconnect.title')}
      message={message}
      onPress={() => void reconnectDestination(destination.id)}
    />
  ) : (
    <Banner tone="error" title={t('review.notSaved')} message={message} />
  );
}
