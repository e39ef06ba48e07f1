import { type BarcodeType, CameraView, Camera as ExpoCamera, scanFromURLAsync } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { Camera, ScannerViewProps } from '../types';
import { toPermissionState } from './permissions';

// Despite its name, `itf14` reads ITF of any length on both platforms, including a boleto's 44 digits.
const BARCODE_TYPES: BarcodeType[] = ['qr', 'itf14'];

function ScannerView({ isTorchOn, onScan, onUnavailable }: ScannerViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onUnavailable}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => toPermissionState(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await ExpoCamera.requestCameraPermissionsAsync()),
  ScannerView,
  async scanImage(uri) {
    const [barcode] = await scanFromURLAsync(uri, BARCODE_TYPES);
    return barcode?.data ?? null;
  },
};
