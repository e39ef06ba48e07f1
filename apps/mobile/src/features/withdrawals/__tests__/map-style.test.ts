import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { GLYPH_ASSETS } from '@/services/map/map-assets';
import { toFeatureCollection } from '@/services/map/map-geometry';

import { buildBaseMapStyle } from '../lib/map/base-map-style';
import { buildCashPointLayers, buildPointsGeoJson } from '../lib/map/cash-point-layers';
import { getMapColors } from '../lib/map/map-theme';
import { buildUserLayers } from '../lib/map/user-layers';
import { buildCashPoint } from './cash-point-factory';

const ASSET_URLS = { tilesUrl: 'pmtiles://file:///brazil.pmtiles', glyphsUrl: 'file:///{fontstack}-{range}.pbf' };

function buildCompleteStyle(scheme) {
  const colors = getMapColors(scheme);
  const style = buildBaseMapStyle(colors, ASSET_URLS);
  const points = { type: 'geojson', cluster: true, data: JSON.parse(buildPointsGeoJson([buildCashPoint()])) };
  const user = { type: 'geojson', data: toFeatureCollection({ latitude: -22.9, longitude: -43.2 }) };
  return {
    ...style,
    sources: { ...style.sources, points, user },
    layers: [...style.layers, ...buildUserLayers(colors), ...buildCashPointLayers(colors)],
  };
}

it.each(['light', 'dark'])('builds a %s style that is valid under the MapLibre specification', (scheme) => {
  expect(validateStyleMin(buildCompleteStyle(scheme))).toEqual([]);
});

it('uses only the bundled fonts', () => {
  const symbolLayers = buildCompleteStyle('light').layers.filter((layer) => layer.type === 'symbol');

  const glyphFileNames = new Set(symbolLayers.map((layer) => `${layer.layout['text-font'][1]}-0-255.pbf`));

  expect(glyphFileNames).toEqual(new Set(Object.keys(GLYPH_ASSETS)));
});

it('keeps point labels within the bundled glyph range', () => {
  const geoJson = buildPointsGeoJson([buildCashPoint({ name: 'Olho d’Água – 24h★' })]);

  expect(JSON.parse(geoJson).features[0].properties.label).toBe("Olho d'Água - 24h");
});
