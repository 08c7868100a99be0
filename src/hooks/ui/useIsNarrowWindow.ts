import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;
const MIN_NARROW_WIDTH = 280;

function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Returns true on the smallest phones, and on any phone whose text size leaves as little space. */
export function useIsNarrowWindow(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** Returns true when large text on a small phone would break a Japanese title inside a word. */
export function useIsVeryNarrowWindow(): boolean {
  return useScaledWidth() < MIN_NARROW_WIDTH;
}
