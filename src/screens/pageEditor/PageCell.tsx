import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PagePreview, SOURCE_PREVIEW_COUNT } from '../../components/pages/PagePreview';
import { getDisplayStatus, PageStatusBadge } from '../../components/pages/PageStatusBadge';
import { Touchable } from '../../components/Touchable';
import type { Size } from '../../core/model/geometry';
import { useRuntime } from '../../hooks/useRuntime';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { DRAG_ACTIVATION_DELAY_MS, RING_INSET } from './gridLayout';
import { listMoveActions, type MoveAction } from './moveActions';
import type { PageItem } from './usePageItems';

const RING_WIDTH = 2;

interface PageCellProps extends PageItem {
  draftId: string;
  pageIndex: number;
  thumbnailBounds: Size;
  onSelect(pageId: string): void;
  onOpen(pageId: string): void;
  onMoveAction(pageId: string, action: MoveAction): void;
}

/** It subscribes to its own page, so a change of one page renders one cell. */
export const PageCell = memo(function PageCell({
  draftId,
  pageId,
  pageIndex,
  thumbnailBounds,
  isLast,
  isSelected,
  isProcessing,
  onSelect,
  onOpen,
  onMoveAction,
}: PageCellProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const page = useStore(useRuntime().stores.drafts.state, ({ records }) =>
    records[draftId]?.pages.find(({ id }) => id === pageId),
  );
  if (!page) return null;

  const status = getDisplayStatus(page, isProcessing);
  const redactionCount = page.redactions.length;
  const labelParts = [
    t('common.pageNumber', { pageNumber: pageIndex + 1 }),
    status !== 'ready' && t(`pages.status.${status}`),
    redactionCount > 0 && t('common.redactionCount', { count: redactionCount }),
  ];
  const captionColor = isSelected ? 'accent' : 'textSecondary';
  return (
    <Sortable.Handle>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={isSelected ? t('pages.viewer.open') : undefined}
        accessibilityActions={listMoveActions({ isFirst: pageIndex === 0, isLast }).map((name) => ({
          name,
          label: t(`pages.move.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onMoveAction(pageId, nativeEvent.actionName as MoveAction)
        }
        onPress={() => (isSelected ? onOpen(pageId) : onSelect(pageId))}
        // A drag is a long press, so its release does not count as a press.
        delayLongPress={DRAG_ACTIVATION_DELAY_MS}
        onLongPress={() => onSelect(pageId)}
      >
        <View style={[styles.pageArea, { height: thumbnailBounds.height + 2 * RING_INSET }]}>
          <View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
            <View style={page.output === null && styles.unrendered}>
              <PagePreview
                kind="thumbnail"
                page={page}
                bounds={thumbnailBounds}
                canShowSource={isSelected || isProcessing || pageIndex < SOURCE_PREVIEW_COUNT}
              />
            </View>
          </View>
          <PageStatusBadge status={status} bottom={spacing.md} />
        </View>
        <View style={styles.caption}>
          <AppText variant="secondaryStrong" color={captionColor}>
            {pageIndex + 1}
          </AppText>
          {redactionCount > 0 && <Icon name="eye-off" size={14} color={captionColor} />}
        </View>
      </Touchable>
    </Sortable.Handle>
  );
});

const styles = StyleSheet.create({
  pageArea: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    padding: RING_INSET - RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.page + RING_INSET,
  },
  unrendered: { opacity: 0.6 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
