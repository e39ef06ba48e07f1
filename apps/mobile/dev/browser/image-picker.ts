import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePicker, ImagePickerResult } from '@/services';

import { readDevSetting } from './settings';

const PHOTO_WIDTH = 960;
const PHOTO_HEIGHT = 720;

function drawSelfie(context: OffscreenCanvasRenderingContext2D): void {
  context.fillStyle = '#0a6c74';
  context.beginPath();
  context.ellipse(480, 760, 280, 260, 0, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = '#b9805a';
  context.beginPath();
  context.ellipse(480, 320, 140, 175, 0, 0, 2 * Math.PI);
  context.fill();
}

function drawDocument(context: OffscreenCanvasRenderingContext2D): void {
  context.fillStyle = '#f4f1df';
  context.fillRect(100, 120, 760, 480);
  context.fillStyle = '#5c8a6a';
  context.fillRect(100, 120, 760, 80);
  context.fillRect(150, 250, 210, 290);
  for (const top of [270, 350, 430]) context.fillRect(410, top, 380, 24);
}

async function takePhoto(camera: 'front' | 'back'): Promise<ImagePickerResult> {
  const canvas = new OffscreenCanvas(PHOTO_WIDTH, PHOTO_HEIGHT);
  const context = canvas.getContext('2d');
  if (!context || readDevSetting('cameraPermission') === 'denied') return { status: 'denied' };

  context.fillStyle = '#c9d6d9';
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
  (camera === 'front' ? drawSelfie : drawDocument)(context);
  const file = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { status: 'picked', image: { uri: URL.createObjectURL(file), file } };
}

async function pickFromGallery(): Promise<ImagePickerResult> {
  const asset = (await launchImageLibraryAsync()).assets?.[0];
  if (!asset?.file) return { status: 'cancelled' };
  return { status: 'picked', image: { uri: asset.uri, file: asset.file } };
}

export const imagePicker: ImagePicker = { takePhoto, pickFromGallery };
