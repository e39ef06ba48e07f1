import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices } from '@/services';
import type { Coordinates } from '@/services/location';
import { queryClient } from '@/shared/api';
import { showToast } from '@/shared/components/ui';

const QUERY_KEY = ['withdrawals', 'location'];

/** The phone's position when the permission was given earlier. Only `requestLocation` shows a prompt. */
export function useUserLocation() {
  const { t } = useTranslation('withdrawals');
  const { location } = useServices();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => location.getRecentLocation(),
    meta: { isPersisted: false },
  });
  const request = useMutation({ mutationFn: () => location.requestLocation() });

  async function requestLocation(): Promise<Coordinates | null> {
    const result = await request.mutateAsync();
    if (result.status === 'found') {
      queryClient.setQueryData(QUERY_KEY, result.coordinates);
      return result.coordinates;
    }
    showToast(t(`location.${result.status}.title`), {
      description: t(`location.${result.status}.description`),
      onPress: result.status === 'denied' ? () => void Linking.openSettings() : undefined,
    });
    return null;
  }

  return {
    userLocation: query.data ?? null,
    isLoading: query.isPending,
    isLocating: request.isPending,
    requestLocation,
  };
}
