import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { useServices } from '@/services';
import type { CashPoint } from '@/services/cash-points/cash-point';
import type { Coordinates } from '@/services/location';
import { Badge, EmptyState, ListRow, Text } from '@/shared/components/ui';

import { useCashPointFormat } from '../hooks/use-cash-point-format';
import { calculateDistanceMeters } from '../lib/nearest-cash-points';
import { getOpeningStatus, type LocalTimeLookup } from '../lib/opening-hours';
import { CATEGORY_ICONS } from '../lib/category-icons';

/** Beyond this distance a street name alone does not say where the point is. */
const SAME_CITY_DISTANCE_METERS = 15_000;
const MIN_WIDTH_WITH_ICON = 350;

interface CashPointListProps {
  cashPoints: CashPoint[];
  /** Distances are measured from here. */
  origin: Coordinates;
  getLocalTime: LocalTimeLookup;
  /** Offers the user's location, and names cities instead of streets. */
  isZoomedOut: boolean;
  onLocate: () => void;
  onSelect: (cashPoint: CashPoint) => void;
  onClearFilter: () => void;
}

export function CashPointListTitle() {
  const { t } = useTranslation('withdrawals');
  const { isSample } = useServices().cashPoints;

  return (
    <View className="flex-row items-center gap-2 pb-1">
      <Text variant="heading" role="heading" className="flex-1">
        {t('map.nearestTitle')}
      </Text>
      {isSample && <Badge label={t('sample.badge')} tone="warning" />}
    </View>
  );
}

export function CashPointList({
  cashPoints,
  origin,
  getLocalTime,
  isZoomedOut,
  onLocate,
  onSelect,
  onClearFilter,
}: CashPointListProps) {
  const { t } = useTranslation('withdrawals');
  const { formatDistance, formatOpeningStatus } = useCashPointFormat();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcon = width / fontScale >= MIN_WIDTH_WITH_ICON;

  function renderRow({ item: cashPoint }: { item: CashPoint }) {
    const distanceMeters = calculateDistanceMeters(origin, cashPoint);
    const status = getOpeningStatus(cashPoint, getLocalTime);
    const isNearby = !isZoomedOut && distanceMeters < SAME_CITY_DISTANCE_METERS;

    return (
      <ListRow
        icon={hasRoomForIcon ? CATEGORY_ICONS[cashPoint.category] : undefined}
        tone={status === 'closed' ? 'neutral' : 'primary'}
        title={cashPoint.name}
        subtitle={isNearby ? cashPoint.address : `${cashPoint.city}, ${cashPoint.state}`}
        onPress={() => onSelect(cashPoint)}
        detail={
          <>
            <Text variant="label">{formatDistance(distanceMeters)}</Text>
            <Text variant="caption" color={status === 'closed' ? 'mutedText' : 'success'} className="text-right">
              {formatOpeningStatus(cashPoint, status)}
            </Text>
          </>
        }
      />
    );
  }

  return (
    <FlatList
      // A new nearest point starts the list from the top.
      key={cashPoints[0]?.id}
      data={cashPoints}
      renderItem={renderRow}
      initialNumToRender={6}
      contentContainerClassName="px-5"
      ListHeaderComponent={
        isZoomedOut ? (
          <ListRow
            icon={LocateFixed}
            title={t('location.nearMe')}
            subtitle={t('location.privacy')}
            onPress={onLocate}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          isCompact
          icon={MapPinOff}
          title={t('map.noMatch')}
          action={{ label: t('filters.clear'), variant: 'secondary', onPress: onClearFilter }}
        />
      }
    />
  );
}
