import { router } from 'expo-router';
import { memo, type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { AppText } from '../../components/AppText';
import { MAX_PAGE_COUNT } from '../../core/model/draft';
import { buildDraftHref } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { AddPagesTile } from './AddPagesTile';
import { computeGridLayout, DRAG_ACTIVATION_DELAY_MS, GRID_GAP, GRID_PADDING } from './gridLayout';
import { PageCell } from './PageCell';
import { useGridScroll } from './useGridScroll';
import { type PageItem, usePageItems } from './usePageItems';
import { usePageReordering } from './usePageReordering';

const ADD_TILE = 'addTile';
type GridItem = PageItem | typeof ADD_TILE;

function getItemKey(item: GridItem): string {
  return item === ADD_TILE ? item : item.pageId;
}

interface PageGridProps {
  draftId: string;
  selectedPageId: string;
  width: number;
  onSelect(pageId: string): void;
  onAddPages(): void;
}

/** Not virtualized, since a drag needs every cell. Both callbacks must keep their identity. */
export const PageGrid = memo(function PageGrid({
  draftId,
  selectedPageId,
  width,
  onSelect,
  onAddPages,
}: PageGridProps): ReactNode {
  const { t } = useTranslation();
  const pageItems = usePageItems(draftId, selectedPageId);
  const { startDrag, endDrag, runMoveAction } = usePageReordering(draftId);
  const { columnCount, thumbnailBounds } = useMemo(() => computeGridLayout(width), [width]);
  const { scrollRef, onContentSizeChange } = useGridScroll(pageItems, columnCount);
  const openViewer = useCallback(
    (pageId: string) => router.navigate(buildDraftHref(draftId, 'view', pageId)),
    [draftId],
  );

  const renderItem = useCallback<SortableGridRenderItem<GridItem>>(
    ({ item, index }) =>
      item === ADD_TILE ? (
        <AddPagesTile size={thumbnailBounds} onPress={onAddPages} />
      ) : (
        <PageCell
          {...item}
          draftId={draftId}
          pageIndex={index}
          thumbnailBounds={thumbnailBounds}
          onSelect={onSelect}
          onOpen={openViewer}
          onMoveAction={runMoveAction}
        />
      ),
    [draftId, thumbnailBounds, onAddPages, onSelect, openViewer, runMoveAction],
  );

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      onContentSizeChange={onContentSizeChange}
    >
      <Sortable.Grid<GridItem>
        data={pageItems.length < MAX_PAGE_COUNT ? [...pageItems, ADD_TILE] : pageItems}
        keyExtractor={getItemKey}
        renderItem={renderItem}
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
        {pageItems.length > 1 && `${t('pages.reorderHint')}\n`}
        {t('pages.viewHint')}
      </AppText>
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_PADDING, paddingVertical: spacing.lg },
  hint: { marginTop: spacing.xl },
});
