import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

interface RetryBannerProps {
  message: string;
  tone?: 'error' | 'warning';
  onRetry(): void;
}

export function RetryBanner({ message, tone = 'error', onRetry }: RetryBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      title={t('common.retry')}
      message={message}
      tone={tone}
      icon="refresh-circle"
      onPress={onRetry}
    />
  );
}
