import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import { api, useApiMutation } from '@/shared/api';
import { Button, ConfirmationSheet, showToast } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import type { SupportRequestDetail } from '../api/queries';

/** What the requester can do while the request is open. */
export function FundingActions({ detail: { request, link } }: { detail: SupportRequestDetail }) {
  const { t } = useTranslation('support');
  const { sharing } = useServices();
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const [isConfirming, setConfirming] = useState(false);
  const cancellation = useApiMutation({
    mutationFn: () => api.post('/support/requests/{request_id}/cancel', { path: { request_id: request.id } }),
    invalidates: ['support'],
    onSuccess: () => {
      setConfirming(false);
      showToast(t('cancel.done'));
    },
  });

  return (
    <>
      <Button
        label={t('own.share')}
        icon={Share2}
        onPress={() => void sharing.shareText(t('own.shareText', { purpose: request.purpose, link }))}
      />
      <Button
        label={t('cancel.action')}
        variant="dangerText"
        disabledReason={restriction?.message}
        onPress={() => setConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('cancel.title')}
        description={t('cancel.description')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        isDestructive
        isLoading={cancellation.isPending}
        error={cancellation.error?.message}
        onConfirm={() => cancellation.mutate()}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
