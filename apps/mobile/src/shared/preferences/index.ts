import AsyncStorage from '@react-native-async-storage/async-storage';
import { colorScheme } from 'nativewind';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_LANGUAGE, i18n, type Language } from '@/shared/i18n';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface Preferences {
  theme: ThemePreference;
  language: Language;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: DEFAULT_LANGUAGE }), {
    name: 'ciranda.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function restorePreferences(): Promise<Preferences> {
  await usePreferences.persist.rehydrate();
  const preferences = usePreferences.getState();
  colorScheme.set(preferences.theme);
  return preferences;
}

export function setTheme(theme: ThemePreference): void {
  usePreferences.setState({ theme });
  colorScheme.set(theme);
}

export function setLanguage(language: Language): void {
  usePreferences.setState({ language });
  void i18n.changeLanguage(language);
}
