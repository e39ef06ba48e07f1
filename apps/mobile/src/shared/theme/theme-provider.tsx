import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferences } from '@/shared/preferences';

import { ThemeScope } from './theme-scope';
import { colorsByScheme, type ColorScheme } from './tokens';

function createNavigationTheme(scheme: ColorScheme) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background, surface, border, text, primary } = colorsByScheme[scheme];
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card: surface, border, text, primary },
  };
}

/** Applies the theme preference to the app, its navigator and the status bar. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = usePreferences((preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const navigationTheme = useMemo(() => createNavigationTheme(scheme), [scheme]);

  useEffect(() => {
    void setBackgroundColorAsync(colorsByScheme[scheme].background);
  }, [scheme]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope scheme={scheme} className="flex-1 bg-background">
        {children}
      </ThemeScope>
    </NavigationThemeProvider>
  );
}
