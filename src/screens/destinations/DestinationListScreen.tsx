import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ReconnectBanner } from '../../components/destinations/ReconnectBanner';
import { RefusedDirectoriesNote } from '../../components/destinations/RefusedDirectoriesNote';
import { EmptyState } from '../../components/EmptyState';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { useChooseDestination } from '../../hooks/useChooseDestination';
import { useDestinations } from '../../hooks/useDestination';
import { spacing } from '../../theme/metrics';
import { DestinationCard } from './DestinationCard';

export function DestinationListScreen(): ReactNode {
  const { t } = useTranslation();
  const destinations = useDestinations();
  const { chooseDestination, isChoosing } = useChooseDestination();
  const isEmpty = destinations.length === 0;
  const addControls = (
    <>
      <Button
        label={t('destinations.add')}
        icon="add"
        tone={isEmpty ? 'primary' : 'quiet'}
        isBusy={isChoosing}
        onPress={chooseDestination}
        style={styles.addButton}
      />
      <RefusedDirectoriesNote />
    </>
  );

  return (
    <Screen header={<LargeTitle title={t('destinations.title')} />}>
      <ScrollColumn>
        {isEmpty ? (
          <EmptyState
            icon="folder-open-outline"
            title={t('destinations.empty.title')}
            message={t('destinations.empty.message')}
          >
            {addControls}
          </EmptyState>
        ) : (
          <>
            <AppText color="textSecondary" style={styles.introduction}>
              {t('destinations.introduction')}
            </AppText>
            {destinations.map((destination) => (
              <ReconnectBanner key={destination.id} destination={destination} />
            ))}
            {destinations.map((destination) => (
              <DestinationCard key={destination.id} destination={destination} />
            ))}
            {addControls}
          </>
        )}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: -spacing.sm, marginBottom: spacing.xs, paddingHorizontal: spacing.xs },
  addButton: { paddingHorizontal: spacing.xl },
});
