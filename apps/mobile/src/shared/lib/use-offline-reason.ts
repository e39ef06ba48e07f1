import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/api';

/** The `disabledReason` of an action that needs the server, or null while online. */
export function useOfflineReason(): string | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : t('offline');
}
