import * as Location from 'expo-location';

import { location } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const expoLocation = jest.mocked(Location);

beforeEach(() => jest.resetAllMocks());

it('returns the coordinates when the permission is granted', async () => {
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expoLocation.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: -3.1, longitude: -60, altitude: 90 } });

  expect(await location.requestLocation()).toEqual({
    status: 'found',
    coordinates: { latitude: -3.1, longitude: -60 },
  });
});

it('reports a denied permission', async () => {
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.requestLocation()).toEqual({ status: 'denied' });
});

it('reports a phone whose location is switched off', async () => {
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.requestLocation()).toEqual({ status: 'unavailable' });
});

it('shows no permission prompt for the recent location', async () => {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getRecentLocation()).toBeNull();
  expect(expoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
