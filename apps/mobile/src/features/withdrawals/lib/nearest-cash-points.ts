import type { CashPoint } from '@/services/cash-points/cash-point';
import type { Coordinates } from '@/services/location';

const METERS_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The equirectangular approximation, which takes one cosine and is accurate over the distances that people travel. */
export function calculateDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  const meanLatitude = ((origin.latitude + destination.latitude) / 2) * RADIANS_PER_DEGREE;
  const eastDegrees = (destination.longitude - origin.longitude) * Math.cos(meanLatitude);
  const northDegrees = destination.latitude - origin.latitude;
  return Math.sqrt(eastDegrees * eastDegrees + northDegrees * northDegrees) * METERS_PER_DEGREE;
}

/** Returns the `count` points nearest to `origin`, nearest first, in one pass and without sorting the whole list. */
export function findNearestCashPoints(cashPoints: CashPoint[], origin: Coordinates, count: number): CashPoint[] {
  const nearest: { cashPoint: CashPoint; distanceMeters: number }[] = [];
  let maxDistanceMeters = Infinity;
  for (const cashPoint of cashPoints) {
    // The north-south distance alone rules out almost every point, and needs no trigonometry.
    if (Math.abs(cashPoint.latitude - origin.latitude) * METERS_PER_DEGREE >= maxDistanceMeters) continue;
    const distanceMeters = calculateDistanceMeters(origin, cashPoint);
    if (distanceMeters >= maxDistanceMeters) continue;

    const index = nearest.findIndex((entry) => entry.distanceMeters > distanceMeters);
    nearest.splice(index === -1 ? nearest.length : index, 0, { cashPoint, distanceMeters });
    if (nearest.length > count) nearest.pop();
    maxDistanceMeters = nearest[count - 1]?.distanceMeters ?? Infinity;
  }
  return nearest.map((entry) => entry.cashPoint);
}
