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
  const selectedIndex = pageItems.findIndex(({ isSelected }) => isSelected);
  const lastShownIndexRef = useRef(selectedIndex);

  function scrollToPage(pageIndex: number, { animated = false } = {}): void {
    const rowIndex = Math.floor(pageIndex / columnCount);
    const rowHeight = contentHeightRef.current / Math.ceil((pageItems.length + 1) / columnCount);
    // Half of the previous row stays in view.
    scrollRef.current?.scrollTo({ y: Math.max(0, rowIndex - 0.5) * rowHeight, animated });
  }

  const scrollToChangedSelection = useEffectEvent(() => {
    if (selectedIndex !== lastShownIndexRef.current) scrollToPage(selectedIndex);
  });
  // A covered screen cannot scroll. This effect must run before the one that updates the ref.
  useEffect(() => {
    if (isFocused) scrollToChangedSelection();
  }, [isFocused]);
  useEffect(() => {
    if (isFocused) lastShownIndexRef.current = selectedIndex;
  }, [isFocused, selectedIndex]);

  function onContentSizeChange(_width: number, height: number): void {
    const lastPageId = pageItems.at(-1)?.pageId;
    const isLastPageNew = laidOutItemsRef.current.every(({ pageId }) => pageId !== lastPageId);
    const isFirstLayout = contentHeightRef.current === 0;
    laidOutItemsRef.current = pageItems;
    if (height > 0) contentHeightRef.current = height;
    if (isLastPageNew) scrollToPage(pageItems.length - 1, { animated: true });
    else if (isFirstLayout) scrollToPage(selectedIndex);
  }

  return { scrollRef, onContentSizeChange };
}
