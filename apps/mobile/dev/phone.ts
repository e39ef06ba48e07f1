import Constants from 'expo-constants';

import type { Services } from '@/services';
import { createDeviceServices } from '@/services/device';

import { buildApiUrl } from './environment';

export function createServices(): Services {
  return createDeviceServices();
}

/** The API runs on the computer that serves the bundle. */
export function getApiUrl(): string {
  return buildApiUrl(new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname);
}
