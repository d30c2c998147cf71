import { useNavigation } from 'expo-router';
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
  const navigation = useNavigation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const laidOutItemsRef = useRef(pageItems);
  const contentHeightRef = useRef(0);
  const selectedRowIndex = Math.floor(
    pageItems.findIndex(({ isSelected }) => isSelected) / columnCount,
  );

  const scrollToRow = useEffectEvent((rowIndex: number) => {
    const rowCount = Math.ceil((pageItems.length + 1) / columnCount);
    // Half of the previous row stays in view.
    const y = (Math.max(0, rowIndex - 0.5) * contentHeightRef.current) / rowCount;
    if (!navigation.isFocused()) scrollRef.current?.scrollTo({ y, animated: false });
  });
  useEffect(() => scrollToRow(selectedRowIndex), [selectedRowIndex]);

  function onContentSizeChange(_width: number, height: number): void {
    const lastPageId = pageItems.at(-1)?.pageId;
    const isLastPageNew = laidOutItemsRef.current.every(({ pageId }) => pageId !== lastPageId);
    if (isLastPageNew) scrollRef.current?.scrollToEnd();
    laidOutItemsRef.current = pageItems;
    contentHeightRef.current = height;
  }

  return { scrollRef, onContentSizeChange };
}
