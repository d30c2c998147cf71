import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { WindowModal } from '../../components/WindowModal';
import { ZoomableView } from '../../components/zoom/ZoomableView';
import { colorsByScheme } from '../../theme/colors';
import { ThemeContext } from '../../theme/ThemeContext';
import type { FilingPage } from '../../workflows/filings/openFilingPages';
import { FilingPageImage } from './FilingPageImage';

interface FilingPageViewerProps {
  title: string;
  pages: FilingPage[];
  pageIndex: number;
  /** Null closes the viewer. */
  onChangePageIndex(pageIndex: number | null): void;
}

export function FilingPageViewer({
  title,
  pages,
  pageIndex,
  onChangePageIndex,
}: FilingPageViewerProps): ReactNode {
  const { t } = useTranslation();
  const page = pages[pageIndex];
  return (
    <WindowModal
      aria-label={title}
      animationType="fade"
      onRequestClose={() => onChangePageIndex(null)}
    >
      <ThemeContext value="dark">
        <StatusBar style="light" />
        <GestureHandlerRootView style={styles.viewer}>
          <ScreenHeader
            title={title}
            leadingAction="close"
            onLeadingPress={() => onChangePageIndex(null)}
          />
          <View style={styles.canvas}>
            <ZoomableView
              key={pageIndex}
              naturalSize={page.size}
              onSwipe={(step) => pages[pageIndex + step] && onChangePageIndex(pageIndex + step)}
            >
              {(size) => <FilingPageImage page={page} size={size} />}
            </ZoomableView>
          </View>
          <BottomBar>
            <View style={styles.pager}>
              <IconButton
                icon="chevron-back"
                accessibilityLabel={t('common.previousPage')}
                isDisabled={pageIndex === 0}
                onPress={() => onChangePageIndex(pageIndex - 1)}
              />
              <AppText aria-live="polite" variant="bodyMedium">
                {t('common.pagePosition', { pageNumber: pageIndex + 1, pageCount: pages.length })}
              </AppText>
              <IconButton
                icon="chevron-forward"
                accessibilityLabel={t('common.nextPage')}
                isDisabled={pageIndex === pages.length - 1}
                onPress={() => onChangePageIndex(pageIndex + 1)}
              />
            </View>
          </BottomBar>
        </GestureHandlerRootView>
      </ThemeContext>
    </WindowModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colorsByScheme.dark.background },
  canvas: { flex: 1, backgroundColor: colorsByScheme.dark.canvas },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
