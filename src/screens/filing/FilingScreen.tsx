import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ReconnectBanner } from '../../components/destinations/ReconnectBanner';
import { FilingFileList } from '../../components/documents/FilingFileList';
import { formatFilingDetails } from '../../components/documents/formatFilingDetails';
import { useFilingActions } from '../../components/documents/useFilingActions';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollColumn } from '../../components/ScrollColumn';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { useSheet } from '../../components/sheet/useSheet';
import type { Filing } from '../../core/model/filing';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLastKnownRecord, useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { describeFailure } from '../../i18n/describeFailure';
import { navigateBack } from '../../navigation/routes';
import { radius, SIDE_PANEL_WIDTH } from '../../theme/metrics';
import { openFilingPages } from '../../workflows/filings/openFilingPages';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import { FilingPages } from './FilingPages';
import { FilingPageViewer } from './FilingPageViewer';
import { FilingProperties } from './FilingProperties';
import { FilingText } from './FilingText';

function FilingView({ filing }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const destination = useRecord(runtime.stores.destinations, filing.destinationId);
  const { shareAction, openNoteAction, removeAction, allActions } = useFilingActions(
    filing,
    navigateBack,
  );
  const actionSheet = useSheet();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const isAccessLost = destination?.isAccessLost ?? false;
  const pages = useAsyncValue(
    useCallback(
      async (signal) => (isAccessLost ? null : openFilingPages(runtime, filing.id, signal)),
      [runtime, filing.id, isAccessLost],
    ),
  );
  const hasAttachment = filing.attachmentPath !== null;
  const isSideBySide = useIsWideLayout() && hasAttachment;
  const pagesView = (
    <FilingPages
      filing={filing}
      pages={pages.value}
      isLoading={pages.isLoading}
      isVertical={isSideBySide}
      onOpenPage={setViewedIndex}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={filing.title}
          subtitle={formatFilingDetails(runtime, filing)}
          hasDivider={isSideBySide}
          trailing={
            <IconButton
              icon="ellipsis-horizontal"
              accessibilityLabel={t('common.moreActions')}
              onPress={actionSheet.openSheet}
            />
          }
        />
      }
      footer={
        <BottomBar>
          <ButtonRow>
            {openNoteAction && (
              <Button
                label={openNoteAction.title}
                icon={openNoteAction.icon}
                tone="quiet"
                onPress={openNoteAction.onPress}
              />
            )}
            {pages.failure?.code === 'fileMissing' ? (
              <Button label={removeAction.title} tone="error" onPress={removeAction.onPress} />
            ) : (
              <Button
                label={shareAction.title}
                icon={shareAction.icon}
                isDisabled={isAccessLost || !destination}
                onPress={shareAction.onPress}
              />
            )}
          </ButtonRow>
        </BottomBar>
      }
    >
      <View style={styles.panels}>
        {isSideBySide && pagesView}
        <View style={isSideBySide ? styles.sidePanel : styles.fill}>
          <ScrollColumn>
            <ReconnectBanner destination={destination} />
            {pages.failure && <Banner message={describeFailure(t, pages.failure)} />}
            {hasAttachment && !isSideBySide && <View style={styles.inlinePages}>{pagesView}</View>}
            <FilingProperties filing={filing} />
            <FilingFileList
              filing={filing}
              label={
                destination
                  ? t('filing.savedIn', { name: destination.displayName })
                  : t('filing.location')
              }
            />
            <FilingText filing={filing} />
          </ScrollColumn>
        </View>
      </View>
      {pages.value && viewedIndex !== null && (
        <FilingPageViewer
          title={filing.title}
          pages={pages.value}
          pageIndex={viewedIndex}
          onChangePageIndex={setViewedIndex}
        />
      )}
      <ActionSheet {...actionSheet.visibility} title={filing.title} actions={allActions} />
    </Screen>
  );
}

export function FilingScreen(): ReactNode {
  const { filingId } = useLocalSearchParams<{ filingId: string }>();
  const filing = useLastKnownRecord(useRuntime().stores.filings, filingId);
  return filing ? <FilingView filing={filing} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panels: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  inlinePages: { height: 320, borderRadius: radius.panel, overflow: 'hidden' },
});
