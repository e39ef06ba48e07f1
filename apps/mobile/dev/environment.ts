import Constants from 'expo-constants';

import type { Services } from '@/services';

export interface DevEnvironment {
  createServices(): Services;
  getApiUrl(): string;
}

export function buildApiUrl(hostname: string): string {
  return `http://${hostname}:${Constants.expoConfig?.extra?.apiPort}`;
}
