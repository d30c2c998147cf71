import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../core/model/appError';
import type { Destination } from '../../core/model/destination';
import { useChooseDestination } from '../../hooks/useChooseDestination';
import { describeFailure } from '../../i18n/describeFailure';
import { Banner } from '../Banner';
import { ReconnectBanner } from './ReconnectBanner';

interface SaveFailureBannerProps {
  failure: Failure | null;
  destination: Destination | undefined;
}

/** Says why the last save failed, and offers to reconnect the Destination where that can help. */
export function SaveFailureBanner({ failure, destination }: SaveFailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const { reconnectDestination } = useChooseDestination();
  if (destination?.isAccessLost) return <ReconnectBanner destination={destination} />;
  if (!failure) return null;
  if (failure.code === 'accessLost') {
    return (
      <Banner tone="success" icon="checkmark-circle" message={t('destinations.reconnect.done')} />
    );
  }
  const message = describeFailure(t, failure);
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
