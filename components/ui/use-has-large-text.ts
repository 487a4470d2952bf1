import { useWindowDimensions } from 'react-native';

const NARROWEST = 270;

/** True when the text is so large for the screen that a picture or a column beside it would break its words. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST;
}
