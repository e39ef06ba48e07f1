import Constants from 'expo-constants';

import type { Services } from '@/services';
import { createDeviceServices } from '@/services/device';
import { readBundledCashPoints } from '@/services/device/cash-points';

import sampleCashPointsAsset from './cash-points/sample-cash-points.geojson';
import { buildApiUrl } from './environment';

export function createServices(): Services {
  return {
    ...createDeviceServices(),
    cashPoints: { isSample: true, loadCashPoints: () => readBundledCashPoints(sampleCashPointsAsset) },
  };
}

/** The API runs on the computer that serves the bundle. */
export function getApiUrl(): string {
  return buildApiUrl(new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname);
}
