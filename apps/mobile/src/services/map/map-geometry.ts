import type { Feature, FeatureCollection } from 'geojson';

import type { Coordinates } from '../location';

type LngLat = [longitude: number, latitude: number];

type PressTarget = { type: 'cluster'; clusterId: number; center: Coordinates } | { type: 'point'; pointId: string };

export function toLngLat({ longitude, latitude }: Coordinates): LngLat {
  return [longitude, latitude];
}

export function toCoordinates([longitude = 0, latitude = 0]: number[]): Coordinates {
  return { latitude, longitude };
}

export function toFeatureCollection(coordinates: Coordinates | null): FeatureCollection {
  const features: Feature[] = coordinates
    ? [{ type: 'Feature', geometry: { type: 'Point', coordinates: toLngLat(coordinates) }, properties: {} }]
    : [];
  return { type: 'FeatureCollection', features };
}

/** A touch's hit box can hold several features; the target is the one nearest to `pressCoordinates`. */
export function findPressTarget(features: Feature[], pressCoordinates: Coordinates): PressTarget | null {
  const candidates = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'Point' || !properties) return [];
    const center = toCoordinates(geometry.coordinates);
    const distance = Math.hypot(
      center.latitude - pressCoordinates.latitude,
      center.longitude - pressCoordinates.longitude,
    );
    return [{ center, distance, properties }];
  });
  const [nearest] = candidates.sort((first, second) => first.distance - second.distance);
  if (!nearest) return null;

  return nearest.properties.cluster
    ? { type: 'cluster', clusterId: nearest.properties.cluster_id, center: nearest.center }
    : { type: 'point', pointId: nearest.properties.id };
}
