import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ComponentType, ReactElement, Ref } from 'react';

import type { Coordinates } from '../location';

export const POINT_SOURCE_ID = 'points';
export const USER_SOURCE_ID = 'user';
export const CLUSTER_OPTIONS = { cluster: true, clusterRadius: 42, clusterMaxZoom: 11 } as const;
/** The tiles end at zoom 9 and have no streets, so there is nothing more to see beyond 13. */
export const ZOOM_LIMITS = { minZoom: 2, maxZoom: 13 } as const;

export interface MapAssetUrls {
  tilesUrl: string;
  /** Contains the `{fontstack}` and `{range}` placeholders of the style specification. */
  glyphsUrl: string;
}

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** A view whose bottom centre is at `coordinates`. */
export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  element: ReactElement;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  mapStyle: StyleSpecification;
  initialCamera: MapCamera;
  cameraAnimationMs: number;
  /** A GeoJSON string of points with an `id` property. It is clustered as the source `POINT_SOURCE_ID`. */
  pointsGeoJson: string;
  pointLayers: LayerSpecification[];
  /** The source `USER_SOURCE_ID`. It is not a marker, which on a phone takes the presses on the points below it. */
  userLocation: Coordinates | null;
  userLayers: LayerSpecification[];
  marker: MapMarker | null;
  onCameraChange(camera: MapCamera): void;
  /** A press on a cluster zooms in and is not reported. */
  onPointPress(pointId: string): void;
  onBackgroundPress(): void;
}

export interface MapService {
  loadAssets(): Promise<MapAssetUrls>;
  MapView: ComponentType<MapViewProps>;
}
