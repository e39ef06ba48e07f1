import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 62;

/** The distance from the bottom of the window to the tab bar or a footer. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, 16);
}

export const BottomInsetContext = createContext(0);

/** The padding that a list needs to end clear of the tab bar and the home indicator. */
export function useBottomInset(): number {
  return useContext(BottomInsetContext);
}
