import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  type GeoJSONSourceRef,
  Layer,
  Map as MapLibreMap,
  Marker,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useRef, useState } from 'react';
import type { NativeSyntheticEvent } from 'react-native';

import { findPressTarget, toCoordinates, toFeatureCollection, toLngLat } from '../map/map-geometry';
import {
  CLUSTER_OPTIONS,
  type MapCamera,
  type MapViewProps,
  POINT_SOURCE_ID,
  USER_SOURCE_ID,
  ZOOM_LIMITS,
} from '../map/map-service';

/** A press on a source or a marker bubbles to the map, which would report it as a background press. */
function stopPropagation(event: NativeSyntheticEvent<unknown>): void {
  event.stopPropagation();
}

export function NativeMapView({
  ref,
  mapStyle,
  initialCamera,
  cameraAnimationMs,
  pointsGeoJson,
  pointLayers,
  userLocation,
  userLayers,
  marker,
  onCameraChange,
  onPointPress,
  onBackgroundPress,
}: MapViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const sourceRef = useRef<GeoJSONSourceRef>(null);
  const [initialViewState] = useState({ center: toLngLat(initialCamera.center), zoom: initialCamera.zoom });

  function moveCamera({ center, zoom }: MapCamera) {
    cameraRef.current?.easeTo({ center: toLngLat(center), zoom, duration: cameraAnimationMs });
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  async function handleSourcePress(event: NativeSyntheticEvent<PressEventWithFeatures>) {
    stopPropagation(event);
    const target = findPressTarget(event.nativeEvent.features, toCoordinates(event.nativeEvent.lngLat));
    if (target?.type === 'point') onPointPress(target.pointId);
    if (target?.type === 'cluster' && sourceRef.current) {
      moveCamera({ center: target.center, zoom: await sourceRef.current.getClusterExpansionZoom(target.clusterId) });
    }
  }

  return (
    <MapLibreMap
      mapStyle={mapStyle}
      // The screen draws the attribution as text, and the library's button would open a network link.
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={onBackgroundPress}
      onRegionDidChange={({ nativeEvent }) =>
        onCameraChange({ center: toCoordinates(nativeEvent.center), zoom: nativeEvent.zoom })
      }
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} {...ZOOM_LIMITS} />
      <GeoJSONSource
        ref={sourceRef}
        id={POINT_SOURCE_ID}
        data={pointsGeoJson}
        onPress={handleSourcePress}
        {...CLUSTER_OPTIONS}
      >
        {pointLayers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      <GeoJSONSource id={USER_SOURCE_ID} data={toFeatureCollection(userLocation)}>
        {userLayers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {marker && (
        <Marker
          key={marker.id}
          id={marker.id}
          lngLat={toLngLat(marker.coordinates)}
          anchor="bottom"
          onPress={stopPropagation}
        >
          {marker.element}
        </Marker>
      )}
    </MapLibreMap>
  );
}
