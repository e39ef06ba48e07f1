import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { CashPoint } from '@/services/cash-points/cash-point';
import { toLngLat } from '@/services/map/map-geometry';
import { CLUSTER_OPTIONS, POINT_SOURCE_ID } from '@/services/map/map-service';

import { type MapColors, SEMIBOLD_FONT } from './map-theme';

const source = POINT_SOURCE_ID;
const isCluster: ExpressionSpecification = ['has', 'point_count'];
const isSinglePoint: ExpressionSpecification = ['!', isCluster];

/** The bundled glyphs cover Latin-1 only, and one missing glyph hides a whole tile on a phone. */
function restrictToLatin1(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/[^\u0020-\u00ff]/g, '');
}

export function buildPointsGeoJson(cashPoints: CashPoint[]): string {
  const features = cashPoints.map((cashPoint) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toLngLat(cashPoint) },
    properties: { id: cashPoint.id, label: restrictToLatin1(cashPoint.name) },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function buildCashPointLayers(colors: MapColors): LayerSpecification[] {
  const circlePaint = {
    'circle-color': colors.primary,
    'circle-stroke-color': colors.surface,
    'circle-stroke-width': 2,
  };
  return [
    {
      id: 'cash_point_labels',
      type: 'symbol',
      source,
      filter: isSinglePoint,
      minzoom: CLUSTER_OPTIONS.clusterMaxZoom + 1,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': SEMIBOLD_FONT,
        'text-size': 11,
        'text-anchor': 'top',
        'text-offset': [0, 1.1],
        'text-padding': 3,
        'text-max-width': 8,
      },
      paint: { 'text-color': colors.primary, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
    },
    {
      // Circles take no part in label placement, so an invisible letter reserves the space of each one.
      id: 'cash_point_collision_boxes',
      type: 'symbol',
      source,
      filter: isSinglePoint,
      layout: { 'text-field': 'O', 'text-font': SEMIBOLD_FONT, 'text-size': 10, 'text-allow-overlap': true },
      paint: { 'text-opacity': 0 },
    },
    {
      id: 'cash_points',
      type: 'circle',
      source,
      filter: isSinglePoint,
      paint: { ...circlePaint, 'circle-radius': ['interpolate', ['linear'], ['zoom'], 5, 4, 12, 7] },
    },
    {
      id: 'clusters',
      type: 'circle',
      source,
      filter: isCluster,
      paint: { ...circlePaint, 'circle-radius': ['step', ['get', 'point_count'], 12, 10, 14, 100, 16, 1000, 19] },
    },
    {
      // Labels are placed from the top layer down, so the padding keeps every other label off the circle.
      id: 'cluster_counts',
      type: 'symbol',
      source,
      filter: isCluster,
      layout: {
        'text-field': ['to-string', ['get', 'point_count']],
        'text-font': SEMIBOLD_FONT,
        'text-size': 12,
        'text-allow-overlap': true,
        'text-padding': 5,
      },
      paint: { 'text-color': colors.onPrimary },
    },
  ];
}
