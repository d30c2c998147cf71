import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import {
  resolvePageDisplay,
  type PageDisplayOptions,
} from '../../workflows/drafts/resolvePageDisplay';
import { ZoomableView } from '../zoom/ZoomableView';
import { PagePreview } from './PagePreview';
import { getDisplayStatus, PageStatusBadge } from './PageStatusBadge';
import type { PageSelection } from './usePageSelection';

const DISPLAY_OPTIONS: PageDisplayOptions = { kind: 'preview', canShowSource: true };

/** Fills its parent with the selected page, zoomable and with its status. A swipe turns the page. */
export function PageCanvas({ selection }: { selection: PageSelection }): ReactNode {
  const { draft, page, pageIndex, selectPage } = selection;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pageQueue } = useRuntime();
  const isProcessing = useStore(pageQueue.state, ({ activePageId }) => activePageId === page.id);
  const { size } = resolvePageDisplay(page, DISPLAY_OPTIONS);
  const zoomResetKey = `${page.id}|${page.manualRotation}`;

  function selectAdjacentPage(step: number): void {
    const adjacentPage = draft.pages[pageIndex + step];
    if (adjacentPage) selectPage(adjacentPage.id);
  }

  return (
    <View style={[styles.canvas, { backgroundColor: colors.canvas }]}>
      <ZoomableView key={zoomResetKey} naturalSize={size} onSwipe={selectAdjacentPage}>
        {(bounds) => (
          <PagePreview
            {...DISPLAY_OPTIONS}
            page={page}
            bounds={bounds}
            accessibilityLabel={t('common.pageNumber', { pageNumber: pageIndex + 1 })}
          />
        )}
      </ZoomableView>
      <PageStatusBadge status={getDisplayStatus(page, isProcessing)} bottom={spacing.xxl} />
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
