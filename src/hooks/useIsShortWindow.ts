import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 500;

/** True on a phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
