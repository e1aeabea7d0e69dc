import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.2;

/** True when the system's text size is so large that a row should stack its parts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
