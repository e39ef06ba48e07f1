import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapAssetUrls } from '@/services/map/map-service';

import { type MapColors, REGULAR_FONT, SEMIBOLD_FONT } from './map-theme';

const source = 'brazil';
const LARGE_CITY_POPULATION = 400_000;

const isCapital: ExpressionSpecification = ['==', ['get', 'is_capital'], 1];
const isLargeCity: ExpressionSpecification = ['any', isCapital, ['>=', ['get', 'population'], LARGE_CITY_POPULATION]];

/** Roads and rivers are drawn at 1:10 million, which is visibly off their real course beyond zoom 10. */
const generalizedLineOpacity: ExpressionSpecification = ['interpolate', ['linear'], ['zoom'], 8.5, 1, 10, 0];

function buildFillLayer(sourceLayer: string, color: string): FillLayerSpecification {
  return { id: sourceLayer, type: 'fill', source, 'source-layer': sourceLayer, paint: { 'fill-color': color } };
}

function buildLineLayers(colors: MapColors): LayerSpecification[] {
  return [
    {
      id: 'rivers',
      type: 'line',
      source,
      'source-layer': 'rivers',
      maxzoom: 10,
      paint: {
        'line-color': colors.water,
        'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.6, 9, 2],
        'line-opacity': generalizedLineOpacity,
      },
    },
    {
      id: 'roads',
      type: 'line',
      source,
      'source-layer': 'roads',
      maxzoom: 10,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.road,
        'line-width': ['interpolate', ['linear'], ['zoom'], 4, 0.4, 9, ['match', ['get', 'is_major'], 1, 2.2, 1.2]],
        'line-opacity': generalizedLineOpacity,
      },
    },
    {
      id: 'state_boundaries',
      type: 'line',
      source,
      'source-layer': 'state_boundaries',
      paint: {
        'line-color': colors.boundary,
        'line-width': ['interpolate', ['linear'], ['zoom'], 2, 0.6, 8, 1.4],
        'line-dasharray': [3, 2],
      },
    },
  ];
}

function buildLabelLayers(colors: MapColors): LayerSpecification[] {
  const halo = { 'text-halo-color': colors.land, 'text-halo-width': 1.5 };
  return [
    {
      id: 'localities',
      type: 'symbol',
      source,
      'source-layer': 'localities',
      minzoom: 10,
      layout: { 'text-field': ['get', 'name'], 'text-font': REGULAR_FONT, 'text-size': 11, 'text-max-width': 8 },
      paint: { 'text-color': colors.mutedText, ...halo },
    },
    {
      id: 'states',
      type: 'symbol',
      source,
      'source-layer': 'states',
      maxzoom: 7,
      layout: {
        'text-field': ['step', ['zoom'], ['get', 'state'], 4.5, ['upcase', ['get', 'name']]],
        'text-font': SEMIBOLD_FONT,
        'text-size': 11,
        'text-letter-spacing': 0.12,
        'text-max-width': 8,
      },
      paint: { 'text-color': colors.mutedText, ...halo },
    },
    {
      id: 'cities',
      type: 'symbol',
      source,
      'source-layer': 'cities',
      minzoom: 3.5,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': SEMIBOLD_FONT,
        'text-size': ['case', isLargeCity, 13, 11],
        'text-max-width': 5,
        // From afar, a capital's label may move clear of its cluster. Any other label stays at its city or is dropped.
        'text-variable-anchor': [
          'center',
          'top',
          'bottom',
          'left',
          'right',
          'top-left',
          'top-right',
          'bottom-left',
          'bottom-right',
        ],
        'text-radial-offset': ['step', ['zoom'], ['case', isCapital, 2.2, 0.7], 8, 0.7],
        'symbol-sort-key': ['-', 0, ['get', 'population']],
      },
      paint: { 'text-color': ['case', isLargeCity, colors.text, colors.mutedText], ...halo },
    },
  ];
}

export function buildBaseMapStyle(colors: MapColors, { tilesUrl, glyphsUrl }: MapAssetUrls): StyleSpecification {
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: { [source]: { type: 'vector', url: tilesUrl } },
    layers: [
      { id: 'ocean', type: 'background', paint: { 'background-color': colors.water } },
      buildFillLayer('land_other', colors.foreignLand),
      buildFillLayer('land_brazil', colors.land),
      buildFillLayer('urban_areas', colors.urbanArea),
      buildFillLayer('inland_water', colors.water),
      ...buildLineLayers(colors),
      ...buildLabelLayers(colors),
    ],
  };
}
