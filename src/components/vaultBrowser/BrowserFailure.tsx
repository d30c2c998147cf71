import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../core/model/appError';
import { useChooseDestination } from '../../hooks/useChooseDestination';
import { describeFailure } from '../../i18n/describeFailure';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ScrollColumn } from '../ScrollColumn';

interface BrowserFailureProps {
  failure: Failure;
  destinationId: string;
  onRetry(): void;
}

export function BrowserFailure({
  failure,
  destinationId,
  onRetry,
}: BrowserFailureProps): ReactNode {
  const { t } = useTranslation();
  const { reconnectDestination, isChoosing } = useChooseDestination();
  return (
    <>
      <ScrollColumn>
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title={t('destinations.browser.failureTitle')}
          message={describeFailure(t, failure)}
        />
      </ScrollColumn>
      {failure.code === 'accessLost' ? (
        <Button
          label={t('destinations.reconnect.title')}
          isBusy={isChoosing}
          onPress={async () => {
            if (await reconnectDestination(destinationId)) onRetry();
          }}
        />
      ) : (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
    </>
  );
}
