import type { ExpoConfig } from 'expo/config';

import permissionTexts from './locales/pt-BR.json';

const APPLICATION_ID = 'br.com.ciranda.app';
const BRAND_COLOR = '#0a6c74';
const { ios: usageDescriptions } = permissionTexts;

// The server's `/m/` links open the app once the server publishes its association files.
const apiUrl = process.env.API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Ciranda',
  slug: 'ciranda',
  scheme: 'ciranda',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { 'pt-BR': './locales/pt-BR.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: { CFBundleAllowMixedLocalizations: true, CFBundleDevelopmentRegion: 'pt-BR' },
  },
  android: {
    package: APPLICATION_ID,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/m/' },
    })),
    // The query cache holds balances and the statement, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: [
    'expo-router',
    'expo-asset',
    'expo-font',
    '@maplibre/maplibre-react-native',
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR }],
    [
      'expo-camera',
      {
        cameraPermission: usageDescriptions.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: usageDescriptions.NSCameraUsageDescription,
        photosPermission: usageDescriptions.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-contacts', { contactsPermission: usageDescriptions.NSContactsUsageDescription }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: usageDescriptions.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: usageDescriptions.NSFaceIDUsageDescription }],
    ['expo-secure-store', { faceIDPermission: usageDescriptions.NSFaceIDUsageDescription }],
  ],
  extra: {
    apiUrl,
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
  },
};

export default config;
