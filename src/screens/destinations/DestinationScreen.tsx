import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ReconnectBanner } from '../../components/destinations/ReconnectBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollColumn } from '../../components/ScrollColumn';
import { useShowToast } from '../../components/toast/ToastProvider';
import { useDestination } from '../../hooks/useDestination';
import { useLastKnownRecord, useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { useShowError } from '../../hooks/useShowError';
import { navigateBack } from '../../navigation/routes';
import { removeDestination } from '../../workflows/destinations/removeDestination';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import { ConnectionGroup } from './ConnectionGroup';
import { PlainDirectoryGroup } from './PlainDirectoryGroup';
import { VaultSettingGroups } from './VaultSettingGroups';

export function DestinationScreen(): ReactNode {
  const { t } = useTranslation();
  const { destinationId } = useLocalSearchParams<{ destinationId: string }>();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const showError = useShowError();
  const [, setActiveDestinationId] = useSetting('activeDestinationId');
  const isActive = useDestination(null)?.id === destinationId;
  const isRemoved = useRecord(runtime.stores.destinations, destinationId) === undefined;
  const destination = useLastKnownRecord(runtime.stores.destinations, destinationId);
  if (!destination) return <NotFoundScreen />;

  const { displayName, detectedSettings, isAccessLost } = destination;

  function removeAndClose(): void {
    navigateBack();
    removeDestination(runtime, destinationId).then(
      () => showToast({ message: t('destinations.remove.done', { displayName }) }),
      showError,
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={displayName}
          subtitle={t(
            detectedSettings.isVault ? 'destinations.vault' : 'destinations.plainDirectory',
          )}
        />
      }
      footer={
        !isActive &&
        !isRemoved && (
          <BottomBar>
            <Button
              label={t('destinations.details.activate')}
              onPress={() => setActiveDestinationId(destinationId)}
            />
          </BottomBar>
        )
      }
    >
      <ScrollColumn>
        <ReconnectBanner destination={destination} />
        {!isAccessLost && detectedSettings.unreadableSettingsPaths.length > 0 && (
          <Banner
            title={t('destinations.details.unreadableSettings.title')}
            message={t('destinations.details.unreadableSettings.message')}
          />
        )}
        {detectedSettings.isVault ? (
          <VaultSettingGroups destination={destination} />
        ) : (
          <PlainDirectoryGroup destination={destination} />
        )}
        <ConnectionGroup destination={destination} onRemove={removeAndClose} />
      </ScrollColumn>
    </Screen>
  );
}
