import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import type { ScreenProtection } from '../types';

const APP_SWITCHER_TAG = 'app-switcher';
const MAX_BLUR_INTENSITY = 1;

export const screenProtection: ScreenProtection = {
  preventCapture: preventScreenCaptureAsync,
  allowCapture: allowScreenCaptureAsync,
  async enableAppSwitcherProtection() {
    if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);

    // Android blanks the preview of a secure window. It is secure only while unfocused, so that
    // users can still take a screenshot of their QR code.
    AppState.addEventListener('blur', () => void preventScreenCaptureAsync(APP_SWITCHER_TAG));
    AppState.addEventListener('focus', () => void allowScreenCaptureAsync(APP_SWITCHER_TAG));
  },
};
