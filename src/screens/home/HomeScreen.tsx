import { FlashList } from '@shopify/flash-list';
import { Redirect } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { DestinationSheet } from '../../components/destinations/DestinationSheet';
import { useImportFlow } from '../../components/importing/useImportFlow';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/sheet/useSheet';
import { sortFilings } from '../../core/filing/sortFilings';
import type { Filing } from '../../core/model/filing';
import { useDestination } from '../../hooks/useDestination';
import { useRecords } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { FilingActionSheet } from './FilingActionSheet';
import { FilingCell } from './FilingCell';
import { cellStyles, computeColumnCount } from './homeGrid';
import { HomeHeader } from './HomeHeader';
import { HomeOverview } from './HomeOverview';
import { useIsAppEmpty } from './useIsAppEmpty';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { stores } = useRuntime();
  const [layout] = useSetting('homeLayout');
  const [sortOrder] = useSetting('filingSortOrder');
  const [defaultMode] = useSetting('defaultMode');
  const [, setActiveDestinationId] = useSetting('activeDestinationId');
  const destination = useDestination(null);
  const isAppEmpty = useIsAppEmpty();
  const filings = useRecords(stores.filings);
  const sortedFilings = useMemo(() => sortFilings(filings, sortOrder), [filings, sortOrder]);
  const { openImportSheet, importSheets } = useImportFlow({ mode: defaultMode });
  const destinationSheet = useSheet();
  const filingSheet = useSheet<Filing>();

  if (isAppEmpty) return <Redirect href="/onboarding" />;
  const columnCount = computeColumnCount(width, layout);
  return (
    <Screen
      hasDarkHeader
      header={
        <HomeHeader
          destinationName={destination?.displayName ?? t('home.noDestination')}
          onChooseDestination={destinationSheet.openSheet}
        />
      }
    >
      <FlashList
        key={layout}
        data={sortedFilings}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <FilingCell filing={item} layout={layout} onShowActions={filingSheet.openSheet} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={cellStyles.list}
        ListHeaderComponent={
          <HomeOverview
            destination={destination}
            hasFilings={filings.length > 0}
            onImport={openImportSheet}
          />
        }
      />
      <DestinationSheet
        {...destinationSheet.visibility}
        destinationId={null}
        onSelect={setActiveDestinationId}
      />
      {filingSheet.subject && (
        <FilingActionSheet {...filingSheet.visibility} filing={filingSheet.subject} />
      )}
      {importSheets}
    </Screen>
  );
}
