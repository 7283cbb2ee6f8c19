import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.1;

/** Whether the system's text size calls for more rows and fewer columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
