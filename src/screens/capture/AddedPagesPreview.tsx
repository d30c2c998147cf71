import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Badge } from '../../components/Badge';
import { PageImage } from '../../components/PageImage';
import { fitSize } from '../../core/model/geometry';
import type { Page } from '../../core/model/page';
import { spacing } from '../../theme/metrics';

const PREVIEW_BOUNDS = { width: 64, height: 64 };

/** The latest photo and the page count. It shows the source, since a thumbnail takes seconds. */
export function AddedPagesPreview({ pages }: { pages: Page[] }): ReactNode {
  const { t } = useTranslation();
  const { id, source } = pages[pages.length - 1];
  return (
    <View accessible role="status" aria-label={t('common.pageCount', { count: pages.length })}>
      <Animated.View key={id} entering={ZoomIn.duration(180)}>
        <PageImage path={source.path} size={fitSize(source, PREVIEW_BOUNDS)} />
      </Animated.View>
      <View style={styles.badge}>
        <Badge label={String(pages.length)} tone="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.sm, right: -spacing.md },
});
