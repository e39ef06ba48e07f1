import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapService, MapViewProps } from '@/services/map/map-service';

/** Tests read the props of the `map` view. A camera move ends at once. */
function FakeMapView({ ref, ...props }: MapViewProps) {
  useImperativeHandle(ref, () => ({ moveCamera: props.onCameraChange }));
  return <View testID="map" {...props} />;
}

export function createFakeMap(): MapService {
  return {
    MapView: FakeMapView,
    loadAssets: jest.fn().mockResolvedValue({ tilesUrl: 'pmtiles://tiles', glyphsUrl: '{fontstack}-{range}.pbf' }),
  };
}
