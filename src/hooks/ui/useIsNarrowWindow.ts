import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** Returns true on the smallest phones, and on any phone whose text size leaves as little space. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
