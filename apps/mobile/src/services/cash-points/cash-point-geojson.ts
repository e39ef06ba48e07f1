import type { FeatureCollection, Point } from 'geojson';

import type { CashPoint } from './cash-point';

type CashPointProperties = Omit<CashPoint, 'latitude' | 'longitude'>;

interface CashPointGeometry extends Point {
  coordinates: [longitude: number, latitude: number];
}

/** Writes one feature a line, so that a new list gives a readable diff. */
export function serializeCashPoints(cashPoints: CashPoint[]): string {
  const features = cashPoints.map(({ latitude, longitude, ...properties }) =>
    JSON.stringify({ type: 'Feature', geometry: { type: 'Point', coordinates: [longitude, latitude] }, properties }),
  );
  return `{"type":"FeatureCollection","features":[\n${features.join(',\n')}\n]}\n`;
}

/** Reads the output of `serializeCashPoints`; the importer has already validated it. */
export function deserializeCashPoints(geoJson: string): CashPoint[] {
  const { features }: FeatureCollection<CashPointGeometry, CashPointProperties> = JSON.parse(geoJson);
  return features.map(({ geometry: { coordinates }, properties }) => ({
    longitude: coordinates[0],
    latitude: coordinates[1],
    ...properties,
  }));
}
