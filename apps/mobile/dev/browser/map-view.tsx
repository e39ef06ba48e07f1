import {
  type GeoJSONSource,
  Map as MapLibreMap,
  type MapMouseEvent,
  Point,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useReducer, useRef, useState } from 'react';

import { findPressTarget, toCoordinates, toFeatureCollection, toLngLat } from '@/services/map/map-geometry';
import {
  CLUSTER_OPTIONS,
  type MapCamera,
  type MapMarker,
  type MapViewProps,
  POINT_SOURCE_ID,
  USER_SOURCE_ID,
  ZOOM_LIMITS,
} from '@/services/map/map-service';

/** Half of the 44-point hit box that the native source uses. */
const HIT_BOX_OFFSET = new Point(22, 22);
const FILL_PARENT = { position: 'absolute', inset: 0, overflow: 'hidden' } as const;

function MarkerOverlay({ map, marker }: { map: MapLibreMap; marker: MapMarker }) {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => map.on('move', rerender).unsubscribe, [map]);

  const { x, y } = map.project(toLngLat(marker.coordinates));
  const transform = 'translate(-50%, -100%)';
  return (
    <div style={{ position: 'absolute', left: x, top: y, transform, pointerEvents: 'none' }}>{marker.element}</div>
  );
}

/** Draws the app's own style and tiles with maplibre-gl. `aria-busy` tells the screenshots when it has finished. */
export function BrowserMapView({
  ref,
  mapStyle,
  pointsGeoJson,
  pointLayers,
  userLocation,
  userLayers,
  marker,
  ...props
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const [isBusy, setIsBusy] = useState(true);
  const [initialCamera] = useState(props.initialCamera);
  const points = useMemo(() => JSON.parse(pointsGeoJson), [pointsGeoJson]);

  function moveCamera({ center, zoom }: MapCamera) {
    map?.easeTo({ center: toLngLat(center), zoom, duration: props.cameraAnimationMs });
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  const handleMoveEnd = useEffectEvent(({ target }: { target: MapLibreMap }) => {
    props.onCameraChange({ center: toCoordinates(target.getCenter().toArray()), zoom: target.getZoom() });
  });

  const handleClick = useEffectEvent(async ({ target, point, lngLat }: MapMouseEvent) => {
    const layers = pointLayers.map((layer) => layer.id);
    const features = target.queryRenderedFeatures([point.sub(HIT_BOX_OFFSET), point.add(HIT_BOX_OFFSET)], { layers });
    const pressTarget = findPressTarget(features, toCoordinates(lngLat.toArray()));
    if (pressTarget === null) return props.onBackgroundPress();
    if (pressTarget.type === 'point') return props.onPointPress(pressTarget.pointId);

    const zoom = await target.getSource<GeoJSONSource>(POINT_SOURCE_ID)?.getClusterExpansionZoom(pressTarget.clusterId);
    if (zoom !== undefined) moveCamera({ center: pressTarget.center, zoom });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const createdMap = new MapLibreMap({
      container: containerRef.current,
      center: toLngLat(initialCamera.center),
      zoom: initialCamera.zoom,
      attributionControl: false,
      dragRotate: false,
      ...ZOOM_LIMITS,
    });
    createdMap.on('click', (event) => handleClick(event));
    createdMap.on('moveend', (event) => handleMoveEnd(event));
    createdMap.on('movestart', () => setIsBusy(true));
    createdMap.on('dataloading', () => setIsBusy(true));
    createdMap.on('styledata', () => setIsBusy(true));
    createdMap.on('idle', () => setIsBusy(false));
    setMap(createdMap);
    return () => createdMap.remove();
  }, [initialCamera]);

  useEffect(() => {
    // maplibre-gl bundles the types of an older release of the style specification.
    map?.setStyle({
      ...mapStyle,
      sources: {
        ...mapStyle.sources,
        [USER_SOURCE_ID]: { type: 'geojson', data: toFeatureCollection(userLocation) },
        [POINT_SOURCE_ID]: { type: 'geojson', data: points, ...CLUSTER_OPTIONS },
      },
      layers: [...mapStyle.layers, ...pointLayers, ...userLayers],
    } as StyleSpecification);
  }, [map, mapStyle, points, pointLayers, userLocation, userLayers]);

  return (
    <div style={FILL_PARENT} data-testid="map" aria-busy={isBusy}>
      <div ref={containerRef} style={FILL_PARENT} />
      {map && marker && <MarkerOverlay map={map} marker={marker} />}
    </div>
  );
}
