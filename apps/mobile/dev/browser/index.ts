import type { Services } from '@/services';
import type { Language } from '@/shared/i18n';
import { setLanguage } from '@/shared/preferences';

import { buildApiUrl } from '../environment';
import { camera } from './camera';
import { cashPoints } from './cash-points';
import { contacts } from './contacts';
import { imagePicker } from './image-picker';
import { location } from './location';
import { map } from './map';
import { readDevSetting } from './settings';
import { sharing } from './sharing';

// Screenshots switch the language in place, without leaving the screen.
addEventListener('ciranda:language', (event) => setLanguage((event as CustomEvent<Language>).detail));

// A phone's multiline input grows with its text, where a browser's has two fixed rows.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content; }</style>');

const resolveImmediately = () => Promise.resolve();

export function createServices(): Services {
  return {
    camera,
    cashPoints,
    contacts,
    crashReporter: { reportError: console.error, recordFailedRequest: console.debug },
    deviceName: 'Navegador',
    imagePicker,
    keepAwake: { activate: resolveImmediately, deactivate: resolveImmediately },
    localAuthentication: {
      isEnrolled: async () => true,
      authenticate: async () => readDevSetting('localAuthentication') !== 'denied',
    },
    location,
    map,
    screenProtection: {
      preventCapture: resolveImmediately,
      allowCapture: resolveImmediately,
      enableAppSwitcherProtection: resolveImmediately,
    },
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    sharing,
    speech: { speak: (text) => console.info(`speech: ${text}`) },
  };
}

export function getApiUrl(): string {
  return readDevSetting('apiUrl') ?? buildApiUrl(window.location.hostname);
}
