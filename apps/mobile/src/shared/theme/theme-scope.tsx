import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { colorsByScheme, type ColorScheme, type ThemeColors } from './tokens';

const ColorSchemeContext = createContext<ColorScheme>('light');

function createColorVariables(colors: ThemeColors) {
  const entries = Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]);
  return vars(Object.fromEntries(entries));
}

const variablesByScheme = {
  light: createColorVariables(colorsByScheme.light),
  dark: createColorVariables(colorsByScheme.dark),
};

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Applies `scheme` to the colour classes and to `useTheme` within `children`. */
export function ThemeScope({ scheme, className, children }: ThemeScopeProps) {
  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={variablesByScheme[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

/** Returns the current colours, for props that take no class: icons, SVG and native controls. */
export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: colorsByScheme[scheme] };
}
