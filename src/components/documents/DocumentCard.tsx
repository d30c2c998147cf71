import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { PageImage } from '../PageImage';
import { Touchable } from '../Touchable';

const THUMBNAIL_SIZES = { list: { width: 54, height: 76 }, grid: { width: 102, height: 144 } };

export interface DocumentCardProps {
  layout: keyof typeof THUMBNAIL_SIZES;
  title: ReactNode;
  details: string;
  thumbnailPath: string | null;
  /** Shown on an empty sheet while there is no thumbnail. */
  placeholderIcon: IconName;
  /** A status badge or a search snippet. */
  children: ReactNode;
  onPress(): void;
  onShowActions?(): void;
}

export function DocumentCard({
  layout,
  title,
  details,
  thumbnailPath,
  placeholderIcon,
  children,
  onPress,
  onShowActions,
}: DocumentCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isGrid = layout === 'grid';
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} style={isGrid ? styles.tile : styles.row}>
        <View style={isGrid && [styles.tileImage, { backgroundColor: colors.surfaceVariant }]}>
          <PageImage path={thumbnailPath} size={THUMBNAIL_SIZES[layout]}>
            {thumbnailPath === null && (
              <Icon name={placeholderIcon} size={24} color="textDisabled" />
            )}
          </PageImage>
        </View>
        <View
          style={isGrid ? styles.tileTexts : [styles.rowTexts, !onShowActions && styles.lastColumn]}
        >
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {details}
          </AppText>
          <View style={isGrid ? styles.tileFooter : styles.rowFooter}>{children}</View>
        </View>
      </Touchable>
      {onShowActions && (
        <Touchable
          aria-label={t('common.moreActions')}
          onPress={() => onShowActions()}
          style={[styles.actionsButton, isGrid && styles.tileActionsButton]}
        >
          <Icon name="ellipsis-horizontal" color="textSecondary" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  rowTexts: { flex: 1, gap: 2 },
  lastColumn: { paddingRight: spacing.md },
  rowFooter: { paddingTop: spacing.xs },
  tile: { flex: 1 },
  tileImage: { alignItems: 'center', padding: spacing.md },
  tileTexts: { flexGrow: 1, gap: 2, padding: spacing.md },
  tileFooter: { marginTop: 'auto', paddingTop: spacing.sm, paddingRight: spacing.xxl },
  actionsButton: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tileActionsButton: { position: 'absolute', right: 0, bottom: 0 },
});
