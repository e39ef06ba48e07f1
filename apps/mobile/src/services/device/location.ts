import * as Location from 'expo-location';

import type { Coordinates, LocationService } from '../location';

const MAX_POSITION_AGE_MS = 10 * 60 * 1000;

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { latitude: coords.latitude, longitude: coords.longitude };
}

export const location: LocationService = {
  async requestLocation() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };

    try {
      const position = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
      return { status: 'found', coordinates: toCoordinates(position) };
    } catch {
      // expo-location rejects when the phone's location is switched off or has no fix.
      return { status: 'unavailable' };
    }
  },

  async getRecentLocation() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted) return null;

    const position = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return position && toCoordinates(position);
  },
};
