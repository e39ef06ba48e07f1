import {
  type BarcodeScanningResult,
  type BarcodeType,
  CameraView,
  Camera as ExpoCamera,
  scanFromURLAsync,
} from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { Camera, ScannerViewProps } from '../types';
import { toPermissionState } from './permissions';

// Despite its name, `itf14` reads ITF of any length on both platforms, including a boleto's 44 digits.
const BARCODE_TYPES: BarcodeType[] = ['qr', 'itf14'];
const BOLETO_BARCODE_LENGTH = 44;

/** ITF has no length field, so a barcode that is partly in view reads as a shorter one. */
function isCompleteRead({ type, data }: BarcodeScanningResult): boolean {
  return type !== 'itf14' || data.length === BOLETO_BARCODE_LENGTH;
}

function ScannerView({ isTorchOn, onScan, onUnavailable }: ScannerViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={(barcode) => isCompleteRead(barcode) && onScan(barcode.data)}
      onMountError={onUnavailable}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => toPermissionState(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await ExpoCamera.requestCameraPermissionsAsync()),
  ScannerView,
  async scanImage(uri) {
    const barcodes = await scanFromURLAsync(uri, BARCODE_TYPES);
    return barcodes.map(({ data }) => data);
  },
};
