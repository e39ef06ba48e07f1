import type { NetworkState } from 'expo-network';

import { defineState } from './fake-api/define';

type Listener = (state: NetworkState) => void;

const network = defineState(() => ({ isConnected: true }));
const listeners = new Set<Listener>();

export async function getNetworkStateAsync(): Promise<NetworkState> {
  return { isConnected: network.isConnected };
}

export function addNetworkStateListener(listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setConnected(isConnected: boolean, { emitsEvent = true } = {}): void {
  network.isConnected = isConnected;
  if (emitsEvent) listeners.forEach((listener) => listener({ isConnected }));
}
