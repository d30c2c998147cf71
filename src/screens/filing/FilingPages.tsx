import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { PageImage } from '../../components/PageImage';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import type { Filing } from '../../core/model/filing';
import { fitSize } from '../../core/model/geometry';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import type { FilingPage } from '../../workflows/filings/openFilingPages';
import { findFilingThumbnailPath } from '../../workflows/storage/storagePaths';
import { FilingPageImage } from './FilingPageImage';

const THUMBNAIL_SIZE = { width: 148, height: 210 };

interface FilingPagesProps {
  filing: Filing;
  pages: FilingPage[] | null;
  isLoading: boolean;
  isVertical: boolean;
  onOpenPage(pageIndex: number): void;
}

/** The saved file's pages. The stored thumbnail stands in while they are missing. */
export function FilingPages({
  filing,
  pages,
  isLoading,
  isVertical,
  onOpenPage,
}: FilingPagesProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const pageBounds = {
    width: Math.max(0, size.width - 2 * spacing.xxl),
    height: Math.max(0, size.height - 2 * spacing.lg),
  };
  return (
    <View onLayout={onLayout} style={[styles.canvas, { backgroundColor: colors.canvas }]}>
      {pages ? (
        <FlatList
          horizontal={!isVertical}
          data={pages}
          initialNumToRender={2}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.pages}
          renderItem={({ item: page, index }) => (
            <Touchable
              aria-label={t('common.pageNumber', { pageNumber: index + 1 })}
              onPress={() => onOpenPage(index)}
              style={styles.page}
            >
              <FilingPageImage page={page} size={fitSize(page.size, pageBounds)} />
            </Touchable>
          )}
        />
      ) : (
        <PageImage
          path={findFilingThumbnailPath(filing)}
          size={THUMBNAIL_SIZE}
          style={styles.thumbnail}
        >
          {isLoading && <Spinner color="primary" />}
        </PageImage>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, justifyContent: 'center' },
  pages: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
  page: { alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
  thumbnail: { alignSelf: 'center', opacity: 0.6 },
});
