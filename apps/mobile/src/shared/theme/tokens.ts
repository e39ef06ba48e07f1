import tokens from './tokens.json';

export type ColorScheme = keyof typeof tokens.colors;
export type ThemeColors = typeof tokens.colors.light;
export type ColorToken = keyof ThemeColors;

export const { colors: colorsByScheme, brandColors, fontFamilies, fontSizes, radii } = tokens;

export const SCREEN_PADDING = 20;
