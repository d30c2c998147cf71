import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { ReconnectBanner } from '../../components/destinations/ReconnectBanner';
import { EmptyState } from '../../components/EmptyState';
import { ToolRow } from '../../components/ToolRow';
import type { Destination } from '../../core/model/destination';
import { useRuntime } from '../../hooks/useRuntime';
import { openCapture } from '../../navigation/routes';
import { contentColumn, spacing } from '../../theme/metrics';
import { cellStyles, computeColumnCount } from './homeGrid';
import { RecentSectionTitle } from './RecentSectionTitle';
import { UnfinishedWorkSection } from './UnfinishedWorkSection';
import { useUnfinishedWork } from './useUnfinishedWork';

interface HomeOverviewProps {
  destination: Destination | undefined;
  hasFilings: boolean;
  onImport(): void;
}

/** Everything above the list of Filings. */
export function HomeOverview({ destination, hasFilings, onImport }: HomeOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { destinations, drafts, markups, diagramDrafts, filings } = useRuntime().stores;
  const areFilingsLoaded = useStore(filings.state, ({ isLoaded }) => isLoaded);
  const unreadableCount = [destinations, drafts, markups, diagramDrafts, filings].flatMap(
    (store) => store.state.getState().unreadableIds,
  ).length;
  const unfinishedWork = useUnfinishedWork();
  return (
    <>
      <View style={[cellStyles.fullWidth, styles.top]}>
        <ReconnectBanner destination={destination} />
        {unreadableCount > 0 && (
          <Banner message={t('home.unreadableRecords', { count: unreadableCount })} />
        )}
        <View style={contentColumn}>
          <ToolRow
            tools={[
              { label: t('home.scan'), icon: 'scan', tone: 'primary', onPress: openCapture },
              { label: t('home.import'), icon: 'download-outline', onPress: onImport },
              {
                label: t('home.markUpPhoto'),
                icon: 'brush-outline',
                onPress: () => router.navigate('/markup'),
              },
              {
                label: t('home.diagram'),
                icon: 'git-network-outline',
                onPress: () => router.navigate('/diagram'),
              },
            ]}
          />
        </View>
      </View>
      <UnfinishedWorkSection
        items={unfinishedWork}
        columnCount={computeColumnCount(width, 'list')}
      />
      {hasFilings && <RecentSectionTitle />}
      {!hasFilings && areFilingsLoaded && (
        <View style={unfinishedWork.length === 0 && { minHeight: height * 0.55 }}>
          <EmptyState
            icon="documents-outline"
            title={t('home.empty.title')}
            message={t('home.empty.message')}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
