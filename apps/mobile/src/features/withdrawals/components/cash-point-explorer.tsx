import { router, useFocusEffect } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, BackHandler, View } from 'react-native';

import type { CashPoint } from '@/services/cash-points/cash-point';
import { Button, IconButton, ListRow, Text } from '@/shared/components/ui';
import { radii, useTheme } from '@/shared/theme';

import { useCurrentWithdrawal } from '../api/withdrawal-queries';
import { useLocalTime } from '../hooks/use-local-time';
import { useMapNavigation } from '../hooks/use-map-navigation';
import { useUserLocation } from '../hooks/use-user-location';
import { EMPTY_FILTER, filterCashPoints } from '../lib/cash-point-filter';
import { calculateDistanceMeters, findNearestCashPoints } from '../lib/nearest-cash-points';
import { CashPointDetails, CashPointHeading } from './cash-point-details';
import { CashPointList, CashPointListTitle } from './cash-point-list';
import { CashPointMap } from './cash-point-map';
import { buildMarkers } from './map-markers';
import { MapSheet, useMapSheetHeights } from './map-sheet';
import { MapToolbar } from './map-toolbar';

const NEAREST_POINT_COUNT = 30;
/** Below this zoom the map's centre is not a place that the user chose. */
const LOCAL_ZOOM = 6;

function WithdrawButton() {
  const { t } = useTranslation('withdrawals');
  const { activeCode } = useCurrentWithdrawal();
  const label = t(activeCode ? 'map.showCode' : 'map.generateCode');
  return <Button label={label} onPress={() => router.dismissTo('/withdraw')} />;
}

function MapControls({ isLocating, onLocate }: { isLocating: boolean; onLocate: () => void }) {
  const { t } = useTranslation('withdrawals');
  const { colors } = useTheme();

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 flex-row items-end justify-between gap-2"
      style={{ bottom: useMapSheetHeights().collapsedHeight + 6 }}
    >
      <View className="shrink rounded-full bg-surface px-2 py-0.5 opacity-90">
        <Text variant="micro" weight="medium" color="mutedText" maxFontSizeMultiplier={1.2}>
          {t('map.attribution')}
        </Text>
      </View>
      {isLocating ? (
        <View className="mb-1.5 h-11 w-11 justify-center rounded-full border border-border bg-surface">
          <ActivityIndicator color={colors.primary} aria-label={t('location.locating')} />
        </View>
      ) : (
        <IconButton
          icon={LocateFixed}
          label={t('location.action')}
          variant="surface"
          className="mb-1.5"
          onPress={onLocate}
        />
      )}
    </View>
  );
}

/** Makes Android's back button call `onBack` instead of leaving the screen. */
function useBackButton(onBack: (() => void) | null): void {
  useFocusEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return onBack !== null;
    });
    return () => subscription.remove();
  });
}

function useFilteredPoints(cashPoints: CashPoint[]) {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const getLocalTime = useLocalTime();
  const filteredPoints = useMemo(
    // Without a filter the list keeps its identity, so the clock's tick does not rebuild the map's source.
    () => (filter === EMPTY_FILTER ? cashPoints : filterCashPoints(cashPoints, filter, getLocalTime)),
    [cashPoints, filter, getLocalTime],
  );
  return { filter, setFilter, filteredPoints, getLocalTime };
}

export function CashPointExplorer({ cashPoints, initialPoint }: { cashPoints: CashPoint[]; initialPoint?: CashPoint }) {
  const { t } = useTranslation('withdrawals');
  const { filter, setFilter, filteredPoints, getLocalTime } = useFilteredPoints(cashPoints);
  const { userLocation, isLocating, requestLocation } = useUserLocation();
  const { mapRef, camera, selection, handleCameraChange, moveTo, selectPoint, clearSelection } = useMapNavigation(
    initialPoint,
    userLocation,
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const { collapsedHeight } = useMapSheetHeights();
  const nearestPoints = useMemo(
    () => findNearestCashPoints(filteredPoints, camera.center, NEAREST_POINT_COUNT),
    [filteredPoints, camera.center],
  );
  useBackButton(selection && clearSelection);

  function showPoint(cashPoint: CashPoint | undefined): void {
    setIsExpanded(false);
    if (cashPoint) selectPoint(cashPoint);
  }

  async function locateUser(): Promise<void> {
    const coordinates = await requestLocation();
    if (!coordinates) return;
    clearSelection();
    moveTo(coordinates);
  }

  const locateRow = (
    <ListRow icon={LocateFixed} title={t('location.nearMe')} subtitle={t('location.privacy')} onPress={locateUser} />
  );

  return (
    <View className="flex-1 bg-muted">
      <MapToolbar
        filter={filter}
        onFilterChange={(newFilter) => {
          setFilter(newFilter);
          clearSelection();
        }}
      />
      {/* The sheet's list is the accessible alternative to the map. */}
      <View aria-hidden className="absolute inset-x-0 top-0" style={{ bottom: collapsedHeight - radii.sheet }}>
        <CashPointMap
          ref={mapRef}
          cashPoints={filteredPoints}
          initialCamera={camera}
          markers={buildMarkers(userLocation, selection?.cashPoint ?? null)}
          onCameraChange={handleCameraChange}
          onPointPress={(pointId) => showPoint(filteredPoints.find(({ id }) => id === pointId))}
          onBackgroundPress={clearSelection}
        />
      </View>
      <MapControls isLocating={isLocating} onLocate={locateUser} />
      <MapSheet
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
        footer={<WithdrawButton />}
        header={
          selection ? (
            <CashPointHeading
              cashPoint={selection.cashPoint}
              distanceMeters={calculateDistanceMeters(userLocation ?? selection.previousCenter, selection.cashPoint)}
              isDistanceFromUser={userLocation !== null}
              onClose={clearSelection}
            />
          ) : (
            <CashPointListTitle />
          )
        }
      >
        {selection ? (
          <CashPointDetails cashPoint={selection.cashPoint} getLocalTime={getLocalTime} />
        ) : (
          <CashPointList
            cashPoints={nearestPoints}
            origin={userLocation ?? camera.center}
            getLocalTime={getLocalTime}
            header={camera.zoom < LOCAL_ZOOM ? locateRow : null}
            onSelect={showPoint}
            onClearFilter={() => setFilter(EMPTY_FILTER)}
          />
        )}
      </MapSheet>
    </View>
  );
}
