import type { KeyValueStorage, Services } from '@/services';

import { createFakeCamera } from './fake-camera';
import { createFakeMap } from './fake-map';

const FAKE_PHOTO = {
  uri: 'file:///photo.jpg',
  file: { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' },
};

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

const mockResolved = <Value>(value?: Value) => jest.fn().mockResolvedValue(value);

/** Every device capability as a Jest mock that succeeds. */
export function createFakeServices(): Services {
  return {
    camera: createFakeCamera(),
    cashPoints: { isSample: false, loadCashPoints: mockResolved([]) },
    contacts: {
      getPermission: mockResolved('undetermined'),
      requestPermission: mockResolved('granted'),
      listContacts: mockResolved([]),
    },
    crashReporter: { reportError: jest.fn(), recordFailedRequest: jest.fn() },
    deviceName: 'Moto G54',
    imagePicker: {
      takePhoto: mockResolved({ status: 'picked', image: FAKE_PHOTO }),
      pickFromGallery: mockResolved({ status: 'picked', image: FAKE_PHOTO }),
    },
    keepAwake: { activate: mockResolved(), deactivate: mockResolved() },
    localAuthentication: { isEnrolled: mockResolved(true), authenticate: mockResolved(true) },
    location: { requestLocation: mockResolved({ status: 'denied' }), getRecentLocation: mockResolved(null) },
    map: createFakeMap(),
    screenProtection: {
      preventCapture: mockResolved(),
      allowCapture: mockResolved(),
      enableAppSwitcherProtection: mockResolved(),
    },
    secureStorage: createMemoryStorage(),
    sharing: { shareText: mockResolved(), shareFile: mockResolved(), shareViewAsImage: mockResolved() },
    speech: { speak: jest.fn() },
  };
}
