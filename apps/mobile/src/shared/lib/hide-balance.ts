import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { CURRENCY_SYMBOL, formatMoney } from './money';

export const HIDDEN_DIGITS = '••••';

interface HideBalanceState {
  isBalanceHidden: boolean;
  toggleBalance: () => void;
}

export const useHideBalanceStore = create<HideBalanceState>()(
  persist(
    (set) => ({
      isBalanceHidden: false,
      toggleBalance: () => set((state) => ({ isBalanceHidden: !state.isBalanceHidden })),
    }),
    { name: 'ciranda.hide-balance', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function useIsBalanceHidden(): boolean {
  return useHideBalanceStore((state) => state.isBalanceHidden);
}

function formatHiddenMoney(): string {
  return `${CURRENCY_SYMBOL}\u00a0${HIDDEN_DIGITS}`;
}

/** Returns `format`, or a formatter that gives "R$ ••••" while the balance is hidden. */
export function useMaskedMoneyFormat(format = formatMoney): (cents: number) => string {
  return useIsBalanceHidden() ? formatHiddenMoney : format;
}

/** Returns a function that masks the amounts inside server text while the balance is hidden. */
export function useAmountMask(): (text: string) => string {
  const isBalanceHidden = useIsBalanceHidden();
  return (text) => (isBalanceHidden ? text.replace(/R\$\s?[\d.,]*\d/g, formatHiddenMoney) : text);
}
