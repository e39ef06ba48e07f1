import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 270;

/** True when the system text size leaves the window too narrow for two columns of text. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
