import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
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
  // A screen that the system opens, such as Capture, would otherwise appear below the Modal.
  const isFocused = useIsFocused();
  const page = pages[pageIndex];
  return (
    <Modal
      aria-label={title}
      visible={isFocused}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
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
                accessibilityLabel={t('filing.previousPage')}
                isDisabled={pageIndex === 0}
                onPress={() => onChangePageIndex(pageIndex - 1)}
              />
              <AppText aria-live="polite" variant="bodyMedium">
                {t('common.pagePosition', { pageNumber: pageIndex + 1, pageCount: pages.length })}
              </AppText>
              <IconButton
                icon="chevron-forward"
                accessibilityLabel={t('filing.nextPage')}
                isDisabled={pageIndex === pages.length - 1}
                onPress={() => onChangePageIndex(pageIndex + 1)}
              />
            </View>
          </BottomBar>
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colorsByScheme.dark.background },
  canvas: { flex: 1, backgroundColor: colorsByScheme.dark.canvas },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
