import type { Services } from '@/services';

// Metro caches the app config of a browser bundle, but reads EXPO_PUBLIC_ variables at every start.
const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

export interface DevEnvironment {
  createServices(): Services;
  getApiUrl(): string;
}

export function buildApiUrl(hostname: string): string {
  return `http://${hostname}:${API_PORT}`;
}
