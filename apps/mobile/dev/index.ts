import { Platform } from 'react-native';

import { registerApp } from '@/register-app';

import type { DevEnvironment } from './environment';

// Bugsnag and MapLibre throw on import in a browser, so only the selected module is evaluated.
const environment: DevEnvironment =
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would evaluate both
  Platform.OS === 'web' ? require('./browser') : require('./phone');

registerApp(environment.createServices(), environment.getApiUrl());
