import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 350;

/** True on a small phone or with large text, where pictures give way to words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
