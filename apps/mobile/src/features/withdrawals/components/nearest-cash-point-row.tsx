import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import type { Coordinates } from '@/services/location';
import { ListRow } from '@/shared/components/ui';

import { useCashPoints } from '../api/map-queries';
import { useCashPointFormat } from '../hooks/use-cash-point-format';
import { useLocalTime } from '../hooks/use-local-time';
import { useUserLocation } from '../hooks/use-user-location';
import { EMPTY_FILTER, filterCashPoints } from '../lib/cash-point-filter';
import { calculateDistanceMeters, findNearestCashPoints } from '../lib/nearest-cash-points';
import { getOpeningStatus } from '../lib/opening-hours';

function MapLinkRow() {
  const { t } = useTranslation('withdrawals');
  return (
    <ListRow
      icon={MapPin}
      title={t('nearest.findTitle')}
      subtitle={t('nearest.findSubtitle')}
      onPress={() => router.push('/withdraw/map')}
    />
  );
}

function NearestOpenPointRow({ userLocation }: { userLocation: Coordinates }) {
  const { t } = useTranslation('withdrawals');
  const { isSample } = useServices().cashPoints;
  const { data: cashPoints } = useCashPoints();
  const { formatDistance, formatOpeningStatus } = useCashPointFormat();
  const getLocalTime = useLocalTime();

  const [cashPoint] = useMemo(() => {
    const openPoints = filterCashPoints(cashPoints ?? [], { ...EMPTY_FILTER, isOpenNow: true }, getLocalTime);
    return findNearestCashPoints(openPoints, userLocation, 1);
  }, [cashPoints, getLocalTime, userLocation]);
  if (!cashPoint) return <MapLinkRow />;

  const subtitleParts = [
    formatDistance(calculateDistanceMeters(userLocation, cashPoint)),
    formatOpeningStatus(cashPoint, getOpeningStatus(cashPoint, getLocalTime)),
    ...(isSample ? [t('sample.badge')] : []),
  ];
  return (
    <ListRow
      icon={MapPin}
      title={cashPoint.name}
      subtitle={subtitleParts.join(' · ')}
      onPress={() => router.push({ pathname: '/withdraw/map', params: { cashPointId: cashPoint.id } })}
    />
  );
}

/** The nearest open point when the phone's position is known, and otherwise a link to the map. */
export function NearestCashPointRow() {
  const { userLocation } = useUserLocation();
  return userLocation ? <NearestOpenPointRow userLocation={userLocation} /> : <MapLinkRow />;
}
