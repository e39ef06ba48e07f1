export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type LocationResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

/** The phone's position. It is used on the device only and is never sent to the server. */
export interface LocationService {
  /** Asks for the permission if needed, then waits for a position. */
  requestLocation(): Promise<LocationResult>;
  /** Returns a recent position without showing a permission prompt, or null. */
  getRecentLocation(): Promise<Coordinates | null>;
}
