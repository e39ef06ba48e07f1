import Constants from 'expo-constants';

import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/device';
import { validateApiUrl } from '@/shared/api/api-url';

const apiUrl = validateApiUrl(Constants.expoConfig?.extra?.apiUrl, { requiresHttps: !__DEV__ });

registerApp(createDeviceServices(), apiUrl);
