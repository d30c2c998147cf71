import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../core/model/geometry';

/** The size of the view that receives `onLayout`. It is 0 × 0 until the first layout. */
export function useLayoutSize(): { size: Size; onLayout(event: LayoutChangeEvent): void } {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return {
    size,
    onLayout: ({ nativeEvent: { layout } }) =>
      setSize({ width: layout.width, height: layout.height }),
  };
}
