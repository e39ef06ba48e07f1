import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { queryClient } from '@/shared/api';
import { httpClient } from '@/shared/api/http-client';
import { initializeI18n } from '@/shared/i18n';
import { usePreferences } from '@/shared/preferences';
import { clearSession, useSessionStore } from '@/shared/session/session-store';
import { translations } from '@/translations';

import { resetStates } from './fake-api/define';
import { handleAxiosRequest, registerHandlers } from './fake-api/server';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Expo Router's testing library installs this mock, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));
jest.mock('expo-network', () => jest.requireActual('./fake-network'));
jest.mock('socket.io-client', () => jest.requireActual('./fake-socket'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

const HANDLERS_DIRECTORY = join(__dirname, 'fake-api/handlers');

for (const fileName of readdirSync(HANDLERS_DIRECTORY)) {
  registerHandlers(jest.requireActual(join(HANDLERS_DIRECTORY, fileName)).handlers);
}
httpClient.defaults.adapter = handleAxiosRequest;

beforeEach(async () => {
  // Returns the clock to the configured time.
  jest.useFakeTimers();
  await clearSession();
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferences.setState(usePreferences.getInitialState());
  queryClient.clear();
  await AsyncStorage.clear();
  resetStates();
  onlineManager.setOnline(true);
  initializeI18n(translations, 'pt-BR');
});
