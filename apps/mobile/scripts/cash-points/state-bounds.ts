import type { StateCode } from '../../src/services/cash-points/cash-point';
import type { Coordinates } from '../../src/services/location';

type Bounds = [west: number, south: number, east: number, north: number];

/** Each state's bounding box in degrees, rounded outwards. Pernambuco's includes Fernando de Noronha. */
const STATE_BOUNDS: Record<StateCode, Bounds> = {
  AC: [-74.1, -11.2, -66.5, -7.0],
  AL: [-38.3, -10.6, -35.1, -8.7],
  AM: [-73.9, -9.9, -56.0, 2.3],
  AP: [-55.0, -1.3, -49.8, 4.6],
  BA: [-46.7, -18.4, -37.3, -8.4],
  CE: [-41.5, -7.9, -37.2, -2.7],
  DF: [-48.4, -16.1, -47.2, -15.4],
  ES: [-42.0, -21.4, -39.6, -17.8],
  GO: [-53.3, -19.6, -45.8, -12.3],
  MA: [-48.8, -10.3, -41.7, -1.0],
  MG: [-51.1, -23.0, -39.8, -14.2],
  MS: [-58.2, -24.1, -50.9, -17.1],
  MT: [-61.7, -18.1, -50.2, -7.3],
  PA: [-59.0, -9.9, -46.0, 2.7],
  PB: [-38.8, -8.4, -34.7, -6.0],
  PE: [-41.4, -9.6, -32.3, -3.7],
  PI: [-46.1, -11.0, -40.3, -2.7],
  PR: [-54.7, -26.8, -48.0, -22.5],
  RJ: [-45.0, -23.4, -40.9, -20.7],
  RN: [-38.7, -7.0, -34.9, -4.8],
  RO: [-66.9, -13.8, -59.7, -7.9],
  RR: [-64.9, -1.7, -58.8, 5.3],
  RS: [-57.7, -33.8, -49.6, -27.0],
  SC: [-53.9, -29.4, -48.3, -25.9],
  SE: [-38.3, -11.6, -36.3, -9.4],
  SP: [-53.2, -25.4, -44.1, -19.7],
  TO: [-50.8, -13.5, -45.6, -5.1],
};

function isInBounds({ latitude, longitude }: Coordinates, [west, south, east, north]: Bounds): boolean {
  return longitude >= west && longitude <= east && latitude >= south && latitude <= north;
}

/** Returns why `coordinates` cannot be in `state`, or null when they can. */
export function findCoordinateError(coordinates: Coordinates, state: StateCode): string | null {
  const { latitude, longitude } = coordinates;
  if (isInBounds(coordinates, STATE_BOUNDS[state])) return null;

  const values = `latitude=${latitude} and longitude=${longitude}`;
  if (isInBounds({ latitude: longitude, longitude: latitude }, STATE_BOUNDS[state])) return `${values} are swapped`;

  const isInBrazil = Object.values(STATE_BOUNDS).some((bounds) => isInBounds(coordinates, bounds));
  return isInBrazil ? `${values} are outside state=${state}` : `${values} are outside Brazil`;
}
