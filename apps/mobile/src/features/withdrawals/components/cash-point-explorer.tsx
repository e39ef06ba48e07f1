import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CashPoint } from '@/services/cash-points/cash-point';
import { Button } from '@/shared/components/ui';
import { useBackInterception } from '@/shared/lib/use-back-interception';
import { radii } from '@/shared/theme';

import { useCurrentWithdrawal } from '../api/withdrawal-queries';
import { useLocalTime } from '../hooks/use-local-time';
import { useMapNavigation } from '../hooks/use-map-navigation';
import { useUserLocation } from '../hooks/use-user-location';
import { type CashPointFilter, EMPTY_FILTER, filterCashPoints } from '../lib/cash-point-filter';
import { calculateDistanceMeters, findNearestCashPoints } from '../lib/nearest-cash-points';
import { CashPointDetails, CashPointHeading } from './cash-point-details';
import { CashPointList, CashPointListTitle } from './cash-point-list';
import { CashPointMap } from './cash-point-map';
import { MapControls } from './map-controls';
import { MapSheet, useMapSheetHeights } from './map-sheet';
import { MapToolbar, StatusBarScrim } from './map-toolbar';
import { buildSelectedMarker } from './selected-marker';

const NEAREST_POINT_COUNT = 30;
/** Below this zoom the map's centre is not a place that the user chose. */
const LOCAL_ZOOM = 6;

function WithdrawButton() {
  const { t } = useTranslation('withdrawals');
  const { activeCode } = useCurrentWithdrawal();
  const label = t(activeCode ? 'map.showCode' : 'map.generateCode');
  return <Button label={label} onPress={() => router.dismissTo('/withdraw')} />;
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
  useBackInterception(selection !== null && selection.cashPoint !== initialPoint, clearSelection);

  function showPoint(cashPoint: CashPoint | undefined): void {
    setIsExpanded(false);
    if (cashPoint) selectPoint(cashPoint);
  }

  function changeFilter(newFilter: CashPointFilter): void {
    setFilter(newFilter);
    clearSelection();
  }

  async function locateUser(): Promise<void> {
    const coordinates = await requestLocation();
    if (!coordinates) return;
    clearSelection();
    moveTo(coordinates);
  }

  return (
    <View className="flex-1 bg-muted">
      <MapToolbar filter={filter} onFilterChange={changeFilter} />
      {/* The sheet's list is the accessible alternative to the map. */}
      <View aria-hidden className="absolute inset-x-0 top-0" style={{ bottom: collapsedHeight - radii.sheet }}>
        <CashPointMap
          ref={mapRef}
          cashPoints={filteredPoints}
          initialCamera={camera}
          userLocation={userLocation}
          marker={selection && buildSelectedMarker(selection.cashPoint)}
          onCameraChange={handleCameraChange}
          onPointPress={(pointId) => showPoint(filteredPoints.find(({ id }) => id === pointId))}
          onBackgroundPress={clearSelection}
        />
      </View>
      <StatusBarScrim />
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
            isZoomedOut={camera.zoom < LOCAL_ZOOM}
            onLocate={locateUser}
            onSelect={showPoint}
            onClearFilter={() => setFilter(EMPTY_FILTER)}
          />
        )}
      </MapSheet>
    </View>
  );
}
