import { useEffect, useRef, useState, type ComponentProps, type ComponentRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { clampNumber } from '../../../core/model/geometry';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { spacing } from '../../../theme/metrics';

interface LineScroll {
  scrollViewProps: ComponentProps<typeof ScrollView>;
  onLineLayout(lineNumber: number, event: LayoutChangeEvent): void;
}

/** Scrolls the line with `targetLineNumber` into view, unless that is null. */
export function useLineScroll(targetLineNumber: number | null): LineScroll {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffsetRef = useRef(0);
  const [lineLayouts, setLineLayouts] = useState<Partial<Record<number, LayoutRectangle>>>({});
  const { size, onLayout } = useLayoutSize();
  const targetLine = targetLineNumber === null ? undefined : lineLayouts[targetLineNumber];

  useEffect(() => {
    if (!targetLine || size.height === 0) return;
    const minOffset = targetLine.y + targetLine.height + spacing.sm - size.height;
    const y = clampNumber(scrollOffsetRef.current, minOffset, targetLine.y - spacing.sm);
    if (y !== scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y, animated: false });
  }, [targetLine, size.height]);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onLayout,
      onScroll: ({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
    },
    onLineLayout: (lineNumber, { nativeEvent: { layout } }) =>
      setLineLayouts((layouts) => ({ ...layouts, [lineNumber]: layout })),
  };
}
