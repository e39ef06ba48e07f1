import { View } from 'react-native';

import type { Camera, ScannerViewProps } from '@/services';

/** A test reports a frame with `fireEvent(screen.getByTestId('camera'), 'scan', text)`. */
function ScannerView(props: ScannerViewProps) {
  return <View testID="camera" {...props} />;
}

export function createFakeCamera(): Camera {
  return {
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    ScannerView,
    scanImage: jest.fn().mockResolvedValue([]),
  };
}
