import { LinearGradient } from 'expo-linear-gradient';
import decodeQrCode from 'jsqr';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ScannerViewProps } from '@/services';

import { readDevSetting } from './settings';

const UNLIT_COLORS = ['#5d6663', '#39413f', '#4d443a'] as const;
const LIT_COLORS = ['#c2c4b8', '#8f948c', '#a89a85'] as const;

/** Stands in for the live picture. Text pasted into the page (Ctrl-V) is reported as a scanned frame. */
function ScannerView({ isTorchOn, onScan }: ScannerViewProps) {
  useEffect(() => {
    function reportFrame({ clipboardData, target }: ClipboardEvent): void {
      const text = clipboardData?.getData('text');
      if (text && !(target instanceof HTMLInputElement)) onScan(text);
    }
    document.addEventListener('paste', reportFrame);
    return () => document.removeEventListener('paste', reportFrame);
  }, [onScan]);

  return (
    <LinearGradient testID="camera" colors={isTorchOn ? LIT_COLORS : UNLIT_COLORS} style={StyleSheet.absoluteFill} />
  );
}

async function scanImage(uri: string): Promise<string[]> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
  if (!context) return [];

  context.drawImage(image, 0, 0);
  const { data, width, height } = context.getImageData(0, 0, image.width, image.height);
  const qrCode = decodeQrCode(data, width, height);
  return qrCode ? [qrCode.data] : [];
}

const getPermission = async () => (readDevSetting('cameraPermission') === 'denied' ? 'blocked' : 'granted');

export const camera: Camera = { getPermission, requestPermission: getPermission, ScannerView, scanImage };
