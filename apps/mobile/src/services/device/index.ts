import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';

import type { Services } from '../types';
import { camera } from './camera';
import { cashPoints } from './cash-points';
import { contacts } from './contacts';
import { createCrashReporter } from './crash-reporter';
import { imagePicker } from './image-picker';
import { localAuthentication } from './local-authentication';
import { location } from './location';
import { map } from './map';
import { screenProtection } from './screen-protection';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';

export function createDeviceServices(): Services {
  return {
    camera,
    cashPoints,
    contacts,
    crashReporter: createCrashReporter(Constants.expoConfig?.extra?.bugsnag?.apiKey),
    deviceName: modelName ?? Platform.OS,
    imagePicker,
    keepAwake: { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake },
    localAuthentication,
    location,
    map,
    screenProtection,
    secureStorage,
    sharing,
    speech: { speak: (text, language) => speak(text, { language }) },
  };
}
