import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import type Animated from 'react-native-reanimated';
import { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';
import type { PageItem } from './usePageItems';

interface GridScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onContentSizeChange(width: number, height: number): void;
}

/** Scrolls to appended pages, and to a page that another screen has selected. */
export function useGridScroll(pageItems: PageItem[], columnCount: number): GridScroll {
  const isFocused = useIsFocused();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const laidOutItemsRef = useRef(pageItems);
  const contentHeightRef = useRef(0);
  const selectedRowIndex = Math.floor(
    pageItems.findIndex(({ isSelected }) => isSelected) / columnCount,
  );

  const lastShownRowIndexRef = useRef(selectedRowIndex);

  function scrollToSelectedRow(): void {
    const rowHeight = contentHeightRef.current / Math.ceil((pageItems.length + 1) / columnCount);
    // Half of the previous row stays in view.
    scrollRef.current?.scrollTo({
      y: Math.max(0, selectedRowIndex - 0.5) * rowHeight,
      animated: false,
    });
  }

  const scrollToChangedRow = useEffectEvent(() => {
    if (selectedRowIndex !== lastShownRowIndexRef.current) scrollToSelectedRow();
  });
  // A covered screen cannot scroll. This effect must run before the one that updates the ref.
  useEffect(() => {
    if (isFocused) scrollToChangedRow();
  }, [isFocused]);
  useEffect(() => {
    if (isFocused) lastShownRowIndexRef.current = selectedRowIndex;
  }, [isFocused, selectedRowIndex]);

  function onContentSizeChange(_width: number, height: number): void {
    const lastPageId = pageItems.at(-1)?.pageId;
    const isLastPageNew = laidOutItemsRef.current.every(({ pageId }) => pageId !== lastPageId);
    if (isLastPageNew) scrollRef.current?.scrollToEnd();
    laidOutItemsRef.current = pageItems;
    const isFirstLayout = contentHeightRef.current === 0;
    if (height > 0) contentHeightRef.current = height;
    if (isFirstLayout) scrollToSelectedRow();
  }

  return { scrollRef, onContentSizeChange };
}
