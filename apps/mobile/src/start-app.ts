import type { Services } from '@/services';
import { configureApiClient } from '@/shared/api/http-client';
import { trackDeviceState } from '@/shared/api/query-client';
import { initializeI18n } from '@/shared/i18n';
import { restorePreferences } from '@/shared/preferences';
import { restoreSession } from '@/shared/session/session-store';
import { translations } from '@/translations';

/** Restores stored state. The root layout renders nothing until the session has been restored. */
export async function startApp(services: Services, apiUrl: string): Promise<void> {
  configureApiClient(apiUrl, services.crashReporter);
  trackDeviceState();
  void services.screenProtection.enableAppSwitcherProtection();

  const { language } = await restorePreferences();
  initializeI18n(translations, language);
  await restoreSession(services.secureStorage);
}
