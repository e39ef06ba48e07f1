import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet } from '@/shared/components/ui';
import { useOfflineReason } from '@/shared/lib/use-offline-reason';
import { useMoneyRestriction } from '@/shared/session';

import { type MoneyRequest, useCloseMoneyRequest } from '../api/money-request-queries';
import { useLimitCheck } from '../hooks/use-limit-check';

interface MoneyRequestActionsProps {
  moneyRequest: MoneyRequest;
  onPay: () => void;
}

function CloseRequestButton({ moneyRequest }: { moneyRequest: MoneyRequest }) {
  const { t } = useTranslation(['transfer', 'common']);
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeMoneyRequest = useCloseMoneyRequest(moneyRequest);
  const action = moneyRequest.isIncoming ? 'decline' : 'cancel';

  return (
    <>
      <Button
        label={t(`requests.${action}.label`)}
        variant="dangerText"
        disabledReason={offlineReason}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t(`requests.${action}.title`)}
        description={t(`requests.${action}.description`, { name: moneyRequest.counterparty })}
        confirmLabel={t(`requests.${action}.confirm`)}
        cancelLabel={t('common:actions.back')}
        isDestructive
        isLoading={closeMoneyRequest.isPending}
        error={closeMoneyRequest.error?.message}
        onConfirm={() => closeMoneyRequest.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function MoneyRequestActions({ moneyRequest, onPay }: MoneyRequestActionsProps) {
  const { t } = useTranslation('transfer', { keyPrefix: 'requests' });
  const restriction = useMoneyRestriction();
  const checkLimits = useLimitCheck();
  const { status, isIncoming, amountCents, transactionId } = moneyRequest;

  if (transactionId) {
    return <Button label={t('receipt')} variant="secondary" onPress={() => router.push(`/receipt/${transactionId}`)} />;
  }
  if (status !== 'open') return null;

  return (
    <>
      {isIncoming && (
        <Button label={t('pay')} disabledReason={restriction?.message ?? checkLimits(amountCents)} onPress={onPay} />
      )}
      <CloseRequestButton moneyRequest={moneyRequest} />
    </>
  );
}
