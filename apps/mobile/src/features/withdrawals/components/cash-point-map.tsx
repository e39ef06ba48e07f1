import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/services';
import type { CashPoint } from '@/services/cash-points/cash-point';
import type { MapViewProps } from '@/services/map/map-service';
import { QueryFallback } from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

import { useMapAssets } from '../api/map-queries';
import { buildBaseMapStyle } from '../lib/map/base-map-style';
import { buildCashPointLayers, buildPointsGeoJson } from '../lib/map/cash-point-layers';
import { getMapColors } from '../lib/map/map-theme';
import { buildUserLayers } from '../lib/map/user-layers';

const CAMERA_ANIMATION_MS = 500;

interface CashPointMapProps extends Omit<
  MapViewProps,
  'mapStyle' | 'pointsGeoJson' | 'pointLayers' | 'userLayers' | 'cameraAnimationMs'
> {
  cashPoints: CashPoint[];
}

export function CashPointMap({ cashPoints, ...viewProps }: CashPointMapProps) {
  const { MapView } = useServices().map;
  const { scheme } = useTheme();
  const assetsQuery = useMapAssets();
  const assetUrls = assetsQuery.data;
  const isMotionReduced = useReducedMotion();

  const mapStyle = useMemo(() => assetUrls && buildBaseMapStyle(getMapColors(scheme), assetUrls), [scheme, assetUrls]);
  const pointLayers = useMemo(() => buildCashPointLayers(getMapColors(scheme)), [scheme]);
  const userLayers = useMemo(() => buildUserLayers(getMapColors(scheme)), [scheme]);
  const pointsGeoJson = useMemo(() => buildPointsGeoJson(cashPoints), [cashPoints]);

  if (!mapStyle) return <QueryFallback query={assetsQuery} skeleton={null} />;
  return (
    <MapView
      mapStyle={mapStyle}
      pointLayers={pointLayers}
      userLayers={userLayers}
      pointsGeoJson={pointsGeoJson}
      cameraAnimationMs={isMotionReduced ? 0 : CAMERA_ANIMATION_MS}
      {...viewProps}
    />
  );
}
