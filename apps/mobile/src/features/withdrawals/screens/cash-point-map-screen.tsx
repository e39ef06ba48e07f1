import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListSkeleton, QueryFallback, Screen, Skeleton, SkeletonGroup } from '@/shared/components/ui';

import { useCashPoints, useStoredCamera } from '../api/map-queries';
import { CashPointExplorer } from '../components/cash-point-explorer';
import { useUserLocation } from '../hooks/use-user-location';

function MapSkeleton() {
  return (
    <>
      <SkeletonGroup className="mb-4">
        <Skeleton className="h-80 rounded-card" />
      </SkeletonGroup>
      <ListSkeleton rowCount={4} />
    </>
  );
}

export function CashPointMapScreen() {
  const { t } = useTranslation('withdrawals');
  const { cashPointId } = useLocalSearchParams<{ cashPointId?: string }>();
  const query = useCashPoints();
  const { isLoading: isCameraLoading } = useStoredCamera();
  const { isLoading: isLocationLoading } = useUserLocation();

  if (!query.data || isCameraLoading || isLocationLoading) {
    return (
      <Screen title={t('map.title')}>
        <QueryFallback query={query} skeleton={<MapSkeleton />} />
      </Screen>
    );
  }
  if (query.data.length === 0) {
    return (
      <Screen title={t('map.title')}>
        <EmptyState
          icon={MapPinOff}
          title={t('map.unavailable.title')}
          description={t('map.unavailable.description')}
          action={{ label: t('map.unavailable.action'), onPress: () => router.push('/chat/new') }}
        />
      </Screen>
    );
  }
  return <CashPointExplorer cashPoints={query.data} initialPoint={query.data.find(({ id }) => id === cashPointId)} />;
}
