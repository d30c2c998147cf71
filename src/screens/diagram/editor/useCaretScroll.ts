import { useCallback, useEffect, useRef, type ComponentProps, type ComponentRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { clampNumber } from '../../../core/model/geometry';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { spacing } from '../../../theme/metrics';

interface CaretScroll {
  scrollViewProps: ComponentProps<typeof ScrollView>;
  onLineLayout(lineNumber: number, event: LayoutChangeEvent): void;
}

/** Keeps the line with the caret in view. `caretLineNumber` is null while there is no caret. */
export function useCaretScroll(caretLineNumber: number | null): CaretScroll {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffsetRef = useRef(0);
  const lineLayoutsRef = useRef(new Map<number | null, LayoutRectangle>());
  const { size, onLayout } = useLayoutSize();

  const revealCaretLine = useCallback(() => {
    const line = lineLayoutsRef.current.get(caretLineNumber);
    if (!line) return;
    const minOffset = line.y + line.height + spacing.sm - size.height;
    const y = clampNumber(scrollOffsetRef.current, minOffset, line.y);
    if (y !== scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y, animated: false });
  }, [caretLineNumber, size.height]);
  useEffect(revealCaretLine, [revealCaretLine]);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onLayout,
      onScroll: ({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
    },
    onLineLayout: (lineNumber, { nativeEvent }) => {
      lineLayoutsRef.current.set(lineNumber, nativeEvent.layout);
      if (lineNumber === caretLineNumber) revealCaretLine();
    },
  };
}
