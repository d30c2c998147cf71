import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_MIN_WIDTH } from '../theme/metrics';

/** True on a tablet and on a phone in landscape, where editors put the page beside the controls. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_LAYOUT_MIN_WIDTH || width > 1.5 * height;
}
