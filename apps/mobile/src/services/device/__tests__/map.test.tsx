import { act, render, screen } from '@testing-library/react-native';

import { map } from '../map';

const mockEaseTo = jest.fn();
const mockCopy = jest.fn();

// MapLibre's components need its native modules. These stand-ins keep the props and the two refs that the view uses.
jest.mock('@maplibre/maplibre-react-native', () => {
  const react = jest.requireActual('react');
  const stub =
    (name, handle = {}) =>
    ({ ref, ...props }) => {
      react.useImperativeHandle(ref, () => handle);
      return react['createElement'](name, { testID: name === 'GeoJSONSource' ? `source-${props.id}` : name, ...props });
    };
  return {
    Map: stub('Map'),
    Camera: stub('Camera', { easeTo: (options) => mockEaseTo(options) }),
    GeoJSONSource: stub('GeoJSONSource', { getClusterExpansionZoom: async (clusterId) => (clusterId === 7 ? 9 : 0) }),
    Layer: stub('Layer'),
    Marker: stub('Marker'),
  };
});

jest.mock('../../map/map-assets', () => ({
  ...jest.requireActual('../../map/map-assets'),
  TILES_ASSET: 'tiles.pmtiles',
}));

jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///cache/${name}` }) }) },
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache/' },
  Directory: jest.fn((parentUri, name) => ({ uri: `${parentUri}${name}/`, create: jest.fn() })),
  File: jest.fn((parent, name) => ({ uri: name ? `${parent.uri}${name}` : parent, copy: mockCopy })),
}));

const MAP_STYLE = { version: 8, sources: {}, layers: [] };
const POINTS_GEOJSON = '{"type":"FeatureCollection","features":[]}';
const POINT_LAYERS = [
  { id: 'clusters', type: 'circle', source: 'points', paint: { 'circle-radius': 12 } },
  { id: 'counts', type: 'symbol', source: 'points' },
];

function renderMapView(props = {}) {
  const handlers = { onCameraChange: jest.fn(), onPointPress: jest.fn(), onBackgroundPress: jest.fn() };
  render(
    <map.MapView
      mapStyle={MAP_STYLE}
      initialCamera={{ center: { latitude: -15, longitude: -52 }, zoom: 3 }}
      cameraAnimationMs={400}
      pointsGeoJson={POINTS_GEOJSON}
      pointLayers={POINT_LAYERS}
      userLocation={null}
      userLayers={[]}
      marker={null}
      {...handlers}
      {...props}
    />,
  );
  return handlers;
}

function buildFeature(coordinates, properties) {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

async function pressSource(lngLat, features) {
  const event = { nativeEvent: { lngLat, features }, stopPropagation: jest.fn() };
  await act(() => screen.getByTestId('source-points').props.onPress(event));
  return event;
}

describe('loadAssets', () => {
  it('gives local file URLs for the tiles and the glyphs', async () => {
    expect(await map.loadAssets()).toEqual({
      tilesUrl: 'pmtiles://file:///cache/tiles.pmtiles',
      glyphsUrl: 'file:///cache/map-glyphs/{fontstack}-{range}.pbf',
    });
  });

  it('copies each font to the name that the glyph URL gives it', async () => {
    mockCopy.mockClear();

    await map.loadAssets();

    expect(mockCopy.mock.calls.map(([destination]) => destination.uri)).toEqual([
      'file:///cache/map-glyphs/NotoSans-Regular-0-255.pbf',
      'file:///cache/map-glyphs/NotoSans-SemiBold-0-255.pbf',
    ]);
  });
});

describe('MapView', () => {
  it('passes the style to the map', () => {
    renderMapView();

    expect(screen.getByTestId('Map').props.mapStyle).toBe(MAP_STYLE);
  });

  it('passes a camera that stops at zoom 13', () => {
    renderMapView();

    expect(screen.getByTestId('Camera').props).toMatchObject({
      initialViewState: { center: [-52, -15], zoom: 3 },
      maxZoom: 13,
    });
  });

  it('passes the points as one clustered source with its layers', () => {
    renderMapView();

    expect(screen.getByTestId('source-points').props).toMatchObject({
      id: 'points',
      data: POINTS_GEOJSON,
      cluster: true,
      clusterRadius: 42,
      clusterMaxZoom: 11,
    });
    expect(screen.getAllByTestId('Layer').map((layer) => layer.props)).toMatchObject(POINT_LAYERS);
  });

  it('zooms to the expansion level of a pressed cluster', async () => {
    renderMapView();

    await pressSource([-43, -22], [buildFeature([-43.2, -22.9], { cluster: true, cluster_id: 7 })]);

    expect(mockEaseTo).toHaveBeenCalledWith({ center: [-43.2, -22.9], zoom: 9, duration: 400 });
  });

  it('reports the point nearest to a press', async () => {
    const { onPointPress } = renderMapView();

    await pressSource(
      [-43.2, -22.9],
      [buildFeature([-43.25, -22.9], { id: 'far' }), buildFeature([-43.21, -22.9], { id: 'near' })],
    );

    expect(onPointPress).toHaveBeenCalledWith('near');
  });

  it('stops the propagation of a press on a point', async () => {
    renderMapView();

    const event = await pressSource(
      [-43.2, -22.9],
      [buildFeature([-43.25, -22.9], { id: 'far' }), buildFeature([-43.21, -22.9], { id: 'near' })],
    );

    expect(event.stopPropagation).toHaveBeenCalled();
  });

  it("draws the user's location as a source that takes no presses", () => {
    renderMapView({ userLocation: { latitude: -22.9, longitude: -43.2 } });

    const { data, onPress } = screen.getByTestId('source-user').props;
    expect(data.features[0].geometry.coordinates).toEqual([-43.2, -22.9]);
    expect(onPress).toBeUndefined();
  });

  it('keeps a press on the marker from reaching the map', () => {
    renderMapView({ marker: { id: 'A1', coordinates: { latitude: -22.9, longitude: -43.2 }, element: <></> } });
    const event = { stopPropagation: jest.fn() };

    screen.getByTestId('Marker').props.onPress(event);

    expect(event.stopPropagation).toHaveBeenCalled();
  });

  it('reports the camera after a move', () => {
    const { onCameraChange } = renderMapView();

    screen.getByTestId('Map').props.onRegionDidChange({ nativeEvent: { center: [-43.2, -22.9], zoom: 10 } });

    expect(onCameraChange).toHaveBeenCalledWith({ center: { latitude: -22.9, longitude: -43.2 }, zoom: 10 });
  });
});
