import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The horizontal padding that keeps content `margin` clear of a notch in landscape. */
export function useSideInsets(margin = 0): { paddingLeft: number; paddingRight: number } {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left + margin, paddingRight: right + margin };
}
