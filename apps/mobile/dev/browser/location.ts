import type { LocationService } from '@/services/location';

import { readDevSetting } from './settings';

const RIO_DE_JANEIRO = { latitude: -22.9068, longitude: -43.2096 };

export const location: LocationService = {
  requestLocation: async () =>
    readDevSetting('locationPermission') === 'denied'
      ? { status: 'denied' }
      : { status: 'found', coordinates: RIO_DE_JANEIRO },
  getRecentLocation: async () => (readDevSetting('locationPermission') === 'granted' ? RIO_DE_JANEIRO : null),
};
