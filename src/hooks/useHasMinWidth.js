import { useWindowDimensions } from 'react-native';

/** Whether the window is at least `minWidth` wide, once divided by the system's font scale. */
export function useHasMinWidth(minWidth) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= minWidth;
}
