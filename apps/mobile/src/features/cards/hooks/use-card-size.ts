import { useWindowDimensions } from 'react-native';

import { SCREEN_PADDING } from '@/shared/theme';

const ASPECT_RATIO = 1.63;
const MAX_HEIGHT = 250;

export function useCardSize(): { width: number; height: number } {
  const width = useWindowDimensions().width - 2 * SCREEN_PADDING;
  return { width, height: Math.min(Math.round(width / ASPECT_RATIO), MAX_HEIGHT) };
}
