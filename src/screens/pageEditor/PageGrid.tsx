import { router } from 'expo-router';
import { memo, useCallback, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { MAX_PAGE_COUNT } from '../../core/model/draft';
import { useRuntime } from '../../hooks/useRuntime';
import { buildDraftHref } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { AddPagesTile } from './AddPagesTile';
import { computeGridLayout, DRAG_ACTIVATION_DELAY_MS, GRID_GAP, GRID_PADDING } from './gridLayout';
import { PageCell } from './PageCell';
import { usePageReordering } from './usePageReordering';

const ADD_TILE_KEY = 'add-pages';

interface PageGridProps {
  draftId: string;
  selectedPageId: string;
  width: number;
  onSelect(pageId: string): void;
  onAddPages(): void;
}

/** Not virtualized, since a drag needs every cell. `onSelect` must keep its identity. */
export const PageGrid = memo(function PageGrid({
  draftId,
  selectedPageId,
  width,
  onSelect,
  onAddPages,
}: PageGridProps): ReactNode {
  const { t } = useTranslation();
  const { stores, pageQueue } = useRuntime();
  const pageIds = useStore(
    stores.drafts.state,
    useShallow(({ records }) => records[draftId]?.pages.map(({ id }) => id) ?? []),
  );
  const activePageId = useStore(pageQueue.state, (state) => state.activePageId);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { startDrag, endDrag, runMoveAction } = usePageReordering(draftId);
  const { columnCount, thumbnailBounds } = useMemo(() => computeGridLayout(width), [width]);
  const openViewer = useCallback(
    (pageId: string) => router.navigate(buildDraftHref(draftId, 'view', pageId)),
    [draftId],
  );

  const laidOutPageIdsRef = useRef(pageIds);
  function revealAppendedPages(): void {
    const hasNewLastPage = !laidOutPageIdsRef.current.includes(pageIds[pageIds.length - 1]);
    if (hasNewLastPage) scrollRef.current?.scrollToEnd();
    laidOutPageIdsRef.current = pageIds;
  }

  function renderCell({ item: key, index }: SortableGridRenderItemInfo<string>): ReactNode {
    if (key === ADD_TILE_KEY) return <AddPagesTile size={thumbnailBounds} onPress={onAddPages} />;
    return (
      <PageCell
        draftId={draftId}
        pageId={key}
        pageIndex={index}
        thumbnailBounds={thumbnailBounds}
        isLast={index === pageIds.length - 1}
        isSelected={key === selectedPageId}
        isProcessing={key === activePageId}
        onSelect={onSelect}
        onOpen={openViewer}
        onMoveAction={runMoveAction}
      />
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      onContentSizeChange={revealAppendedPages}
    >
      <Sortable.Grid
        data={pageIds.length < MAX_PAGE_COUNT ? [...pageIds, ADD_TILE_KEY] : pageIds}
        renderItem={renderCell}
        columns={columnCount}
        columnGap={GRID_GAP}
        rowGap={GRID_GAP}
        customHandle
        scrollableRef={scrollRef}
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        inactiveItemOpacity={1}
        itemExiting={null}
        onDragStart={({ key }) => {
          onSelect(key);
          startDrag();
        }}
        onDragEnd={({ key, toIndex }) => endDrag(key, toIndex)}
      />
      <AppText variant="secondary" color="textSecondary" isCentered style={styles.hint}>
        {pageIds.length > 1 && `${t('pages.reorderHint')}\n`}
        {t('pages.viewHint')}
      </AppText>
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_PADDING, paddingVertical: spacing.lg },
  hint: { marginTop: spacing.xl },
});
