import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/shared/api';
import { Banner } from '@/shared/components/ui';

/** An unanswered movement may have happened, so it is not shown as a failure. Its retry keeps the same key. */
export function MovementError({ error }: { error: ApiError | null }) {
  const { t } = useTranslation('subAccounts');
  if (!error) return null;
  return error.isRefusal ? (
    <Banner tone="danger" message={error.message} />
  ) : (
    <Banner message={t('movement.unanswered')} />
  );
}
