import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { type ColorScheme, colorsByScheme, type ThemeColors } from '@/shared/theme';

// The native `Layer` passes an array of strings on as an expression, so each font stack is a literal.
export const REGULAR_FONT: ExpressionSpecification = ['literal', ['NotoSans-Regular']];
export const SEMIBOLD_FONT: ExpressionSpecification = ['literal', ['NotoSans-SemiBold']];

/** Points and labels take the app's tokens; only the terrain has colours of its own. */
const TERRAIN_COLORS = {
  light: {
    water: '#b9d9e8',
    land: '#faf7f0',
    foreignLand: '#e6ebec',
    urbanArea: '#eee7d9',
    road: '#f2d49b',
    boundary: '#b4bfc3',
  },
  dark: {
    water: '#061019',
    land: '#16262f',
    foreignLand: '#0e1a22',
    urbanArea: '#1f333e',
    road: '#46503f',
    boundary: '#456070',
  },
};

export type MapColors = ThemeColors & (typeof TERRAIN_COLORS)[ColorScheme];

export function getMapColors(scheme: ColorScheme): MapColors {
  return { ...colorsByScheme[scheme], ...TERRAIN_COLORS[scheme] };
}
