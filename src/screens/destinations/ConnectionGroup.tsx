import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useSheet } from '../../components/sheet/useSheet';
import { Spinner } from '../../components/Spinner';
import { useShowToast } from '../../components/toast/ToastProvider';
import type { Destination } from '../../core/model/destination';
import { useChooseDestination } from '../../hooks/useChooseDestination';
import { SettingsDirectoryRow } from './SettingsDirectoryRow';

interface ConnectionGroupProps {
  destination: Destination;
  onRemove(): void;
}

export function ConnectionGroup({ destination, onRemove }: ConnectionGroupProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { reconnectDestination, isChoosing } = useChooseDestination();
  const { openSheet, visibility } = useSheet();

  async function replaceGrant(): Promise<void> {
    const isReconnected = await reconnectDestination(destination.id);
    if (isReconnected) showToast({ message: t('destinations.reconnect.done') });
  }

  return (
    <>
      <ListGroup label={t('destinations.details.connectionLabel')}>
        {destination.detectedSettings.isVault && <SettingsDirectoryRow destination={destination} />}
        <ListRow
          icon="refresh-outline"
          title={t('destinations.reconnect.chooseAgain')}
          subtitle={t('destinations.reconnect.hint')}
          trailing={isChoosing ? <Spinner /> : null}
          onPress={replaceGrant}
        />
        <ListRow
          icon="remove-circle-outline"
          tone="error"
          title={t('destinations.remove.action')}
          subtitle={t('destinations.remove.hint')}
          trailing={null}
          onPress={openSheet}
        />
      </ListGroup>
      {/* Only the system's picker can restore a released grant, so there can be no Undo. */}
      <ConfirmSheet
        {...visibility}
        title={t('destinations.remove.title', { displayName: destination.displayName })}
        message={t('destinations.remove.message')}
        confirmLabel={t('destinations.remove.confirm')}
        onConfirm={onRemove}
      />
    </>
  );
}
