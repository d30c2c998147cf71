import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Destination } from '../../core/model/destination';
import { useChooseDestination } from '../../hooks/useChooseDestination';
import { Banner } from '../Banner';

interface ReconnectBannerProps {
  destination: Destination | undefined;
}

/** Renders nothing unless the grant of `destination` is lost. */
export function ReconnectBanner({ destination }: ReconnectBannerProps): ReactNode {
  const { t } = useTranslation();
  const { reconnectDestination } = useChooseDestination();
  if (!destination?.isAccessLost) return null;
  return (
    <Banner
      title={t('destinations.reconnect.title')}
      message={t('destinations.reconnect.lost', { displayName: destination.displayName })}
      onPress={() => void reconnectDestination(destination.id)}
    />
  );
}
