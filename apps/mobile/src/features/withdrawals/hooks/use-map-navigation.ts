import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { CashPoint } from '@/services/cash-points/cash-point';
import type { Coordinates } from '@/services/location';
import { type MapCamera, type MapViewHandle, ZOOM_LIMITS } from '@/services/map/map-service';
import { playHaptic } from '@/shared/lib/haptics';

import { useStoredCamera } from '../api/map-queries';

const BRAZIL_CENTER = { latitude: -10.5, longitude: -53.5 };
/** The window height at which Brazil fits above the sheet at zoom 0. Each zoom level doubles it. */
const BRAZIL_FIT_HEIGHT = 150;

interface Selection {
  cashPoint: CashPoint;
  /** The map's centre before it moved to the point. */
  previousCenter: Coordinates;
}

function buildBrazilCamera(windowHeight: number): MapCamera {
  return { center: BRAZIL_CENTER, zoom: Math.max(Math.log2(windowHeight / BRAZIL_FIT_HEIGHT), ZOOM_LIMITS.minZoom) };
}

function buildCloseCamera({ latitude, longitude }: Coordinates): MapCamera {
  return { center: { latitude, longitude }, zoom: ZOOM_LIMITS.maxZoom };
}

/** The camera and the selected point. The map opens at `initialPoint`, the last position, the user, or on Brazil. */
export function useMapNavigation(initialPoint: CashPoint | undefined, userLocation: Coordinates | null) {
  const mapRef = useRef<MapViewHandle>(null);
  const { height } = useWindowDimensions();
  const { storedCamera, storeCamera } = useStoredCamera();
  const [camera, setCamera] = useState(() => {
    if (initialPoint) return buildCloseCamera(initialPoint);
    return storedCamera ?? (userLocation ? buildCloseCamera(userLocation) : buildBrazilCamera(height));
  });
  const [selection, setSelection] = useState<Selection | null>(
    initialPoint ? { cashPoint: initialPoint, previousCenter: camera.center } : null,
  );

  function handleCameraChange(newCamera: MapCamera): void {
    setCamera(newCamera);
    storeCamera(newCamera);
  }

  function moveTo(coordinates: Coordinates): void {
    const closeCamera = buildCloseCamera(coordinates);
    // The list follows at once, and also when the map itself failed to load.
    setCamera(closeCamera);
    mapRef.current?.moveCamera(closeCamera);
  }

  function selectPoint(cashPoint: CashPoint): void {
    playHaptic('selection');
    setSelection({ cashPoint, previousCenter: camera.center });
    moveTo(cashPoint);
  }

  return {
    mapRef,
    camera,
    selection,
    handleCameraChange,
    moveTo,
    selectPoint,
    clearSelection: () => setSelection(null),
  };
}
