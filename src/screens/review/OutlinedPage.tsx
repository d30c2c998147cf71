import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageImage } from '../../components/PageImage';
import { PagePreview } from '../../components/pages/PagePreview';
import type { Rect, Size } from '../../core/model/geometry';
import type { Page } from '../../core/model/page';
import { isPagePending } from '../../core/model/pageStatus';
import { useTheme } from '../../theme/ThemeContext';
import { findOutputPath } from '../../workflows/storage/storagePaths';

const OUTLINE_MARGIN = 4;

interface OutlinedPageProps {
  page: Page;
  pageIndex: number;
  size: Size;
  outline: Rect | null;
}

export function OutlinedPage({ page, pageIndex, size, outline }: OutlinedPageProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (isPagePending(page))
    return <PagePreview kind="preview" page={page} bounds={size} canShowSource />;
  return (
    <PageImage
      path={findOutputPath(page, 'preview')}
      size={size}
      accessibilityLabel={t('common.pageNumber', { pageNumber: pageIndex + 1 })}
    >
      {outline && (
        <View
          style={[
            styles.outline,
            {
              left: outline.x * size.width - OUTLINE_MARGIN,
              top: outline.y * size.height - OUTLINE_MARGIN,
              width: outline.width * size.width + 2 * OUTLINE_MARGIN,
              height: outline.height * size.height + 2 * OUTLINE_MARGIN,
              borderColor: colors.primary,
              backgroundColor: colors.paperHighlight,
            },
          ]}
        />
      )}
    </PageImage>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', borderWidth: 1.5, borderRadius: 4 },
});
