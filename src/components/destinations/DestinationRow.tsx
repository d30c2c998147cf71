import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Destination } from '../../core/model/destination';
import { useRecords } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { ListRow } from '../ListRow';

interface DestinationRowProps {
  destination: Destination;
  isSelected: boolean;
  onPress(): void;
}

export function DestinationRow({
  destination,
  isSelected,
  onPress,
}: DestinationRowProps): ReactNode {
  const { t } = useTranslation();
  const filings = useRecords(useRuntime().stores.filings);
  const { id, displayName, isAccessLost, detectedSettings } = destination;
  const filingCount = filings.filter(({ destinationId }) => destinationId === id).length;
  const kind = t(detectedSettings.isVault ? 'destinations.vault' : 'destinations.plainDirectory');
  const status = isAccessLost
    ? t('destinations.accessLost')
    : t('destinations.filingCount', { count: filingCount });
  return (
    <ListRow
      role="radio"
      isChecked={isSelected}
      icon={detectedSettings.isVault ? 'library-outline' : 'folder-outline'}
      tone={isAccessLost ? 'warning' : 'quiet'}
      title={displayName}
      subtitle={`${kind} · ${status}`}
      onPress={onPress}
    />
  );
}
