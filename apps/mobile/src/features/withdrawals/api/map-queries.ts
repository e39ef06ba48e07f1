import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';
import type { MapCamera } from '@/services/map/map-service';
import { queryClient } from '@/shared/api';
import { buildUserStorageKey, useCurrentUser } from '@/shared/session';

/** For what is read from the phone once: no refetch, and no copy in the stored cache. */
const LOCAL_QUERY_OPTIONS = { staleTime: 'static', structuralSharing: false, meta: { isPersisted: false } } as const;

export function useCashPoints() {
  const { cashPoints } = useServices();
  return useQuery({
    queryKey: ['withdrawals', 'cashPoints'],
    queryFn: () => cashPoints.loadCashPoints(),
    ...LOCAL_QUERY_OPTIONS,
  });
}

export function useMapAssets() {
  const { map } = useServices();
  return useQuery({ queryKey: ['withdrawals', 'mapAssets'], queryFn: () => map.loadAssets(), ...LOCAL_QUERY_OPTIONS });
}

/** The camera of the last visit to the map, or null. */
export function useStoredCamera() {
  const storageKey = buildUserStorageKey(useCurrentUser().id, 'mapCamera');
  const queryKey = ['withdrawals', 'mapCamera'];
  const query = useQuery({
    queryKey,
    queryFn: async (): Promise<MapCamera | null> => JSON.parse((await AsyncStorage.getItem(storageKey)) ?? 'null'),
    ...LOCAL_QUERY_OPTIONS,
  });

  function storeCamera(camera: MapCamera): void {
    queryClient.setQueryData(queryKey, camera);
    void AsyncStorage.setItem(storageKey, JSON.stringify(camera));
  }

  return { storedCamera: query.data ?? null, isLoading: query.isPending, storeCamera };
}
