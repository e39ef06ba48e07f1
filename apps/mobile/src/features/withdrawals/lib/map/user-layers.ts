import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { USER_SOURCE_ID } from '@/services/map/map-service';

import type { MapColors } from './map-theme';

export function buildUserLayers(colors: MapColors): LayerSpecification[] {
  return [
    {
      id: 'user_halo',
      type: 'circle',
      source: USER_SOURCE_ID,
      paint: { 'circle-color': colors.accent, 'circle-opacity': 0.3, 'circle-radius': 20 },
    },
    {
      id: 'user_dot',
      type: 'circle',
      source: USER_SOURCE_ID,
      paint: {
        'circle-color': colors.accent,
        'circle-radius': 6,
        'circle-stroke-color': colors.surface,
        'circle-stroke-width': 3,
      },
    },
  ];
}
