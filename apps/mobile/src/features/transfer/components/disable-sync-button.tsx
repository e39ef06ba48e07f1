import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet, showToast } from '@/shared/components/ui';
import { useOfflineReason } from '@/shared/lib/use-offline-reason';

import { useDisableContactSync } from '../api/contact-queries';

export function DisableSyncButton() {
  const { t } = useTranslation('transfer', { keyPrefix: 'sync.disable' });
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);
  const disableContactSync = useDisableContactSync();

  function finishDisabling(): void {
    setIsConfirming(false);
    showToast(t('done'), { kind: 'success' });
  }

  return (
    <>
      <Button
        label={t('label')}
        variant="dangerText"
        disabledReason={offlineReason}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('title')}
        description={t('description')}
        confirmLabel={t('confirm')}
        isDestructive
        isLoading={disableContactSync.isPending}
        error={disableContactSync.error?.message}
        onConfirm={() => disableContactSync.mutate(undefined, { onSuccess: finishDisabling })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
