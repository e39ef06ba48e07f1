import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

import type { CashPointService } from './cash-points/cash-point';
import type { LocationService } from './location';
import type { MapService } from './map/map-service';

/** `blocked` means that the system shows no further prompt, so only its settings can grant it. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LocalAuthentication {
  /** Whether the device has biometrics or a passcode set up. */
  isEnrolled(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<boolean>;
}

export interface DeviceContact {
  name: string;
  phoneNumbers: string[];
}

export interface Contacts {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  listContacts(): Promise<DeviceContact[]>;
}

/** A file as the platform's `FormData` accepts it. */
export type FormDataFile = Blob | { uri: string; name: string; type: string };

export interface PickedImage {
  uri: string;
  file: FormDataFile;
}

export type ImagePickerResult =
  { status: 'picked'; image: PickedImage } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  takePhoto(camera: 'front' | 'back'): Promise<ImagePickerResult>;
  pickFromGallery(): Promise<ImagePickerResult>;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code or an ITF barcode. */
  onScan(text: string): void;
  onUnavailable(): void;
}

export interface Camera {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** The back camera's live picture, which fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
  /** Returns the text of every code in the image. */
  scanImage(uri: string): Promise<string[]>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** The view must set `collapsable={false}`, or Android has nothing to capture. */
  shareViewAsImage(viewRef: RefObject<View | null>): Promise<void>;
}

export interface Speech {
  speak(text: string, language: string): void;
}

export interface KeepAwake {
  activate(tag: string): Promise<void>;
  deactivate(tag: string): Promise<void>;
}

export interface ScreenProtection {
  preventCapture(tag: string): Promise<void>;
  allowCapture(tag: string): Promise<void>;
  enableAppSwitcherProtection(): Promise<void>;
}

/** The only request data that a crash report may contain. `route` is the template, without ids. */
export interface FailedRequest {
  route: string;
  status: number | null;
  code: string;
}

export interface CrashReporter {
  reportError(error: Error): void;
  recordFailedRequest(request: FailedRequest): void;
}

/** The device capabilities that an entry point passes to `registerApp`. */
export interface Services {
  camera: Camera;
  cashPoints: CashPointService;
  contacts: Contacts;
  crashReporter: CrashReporter;
  deviceName: string;
  imagePicker: ImagePicker;
  keepAwake: KeepAwake;
  localAuthentication: LocalAuthentication;
  location: LocationService;
  map: MapService;
  screenProtection: ScreenProtection;
  secureStorage: KeyValueStorage;
  sharing: Sharing;
  speech: Speech;
}
