import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone, and on any phone whose text size leaves as little room. */
export function useIsSmallScreen(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || height / fontScale < MIN_REGULAR_HEIGHT;
}
