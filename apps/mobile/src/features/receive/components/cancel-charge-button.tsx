import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import { type Charge, useCancelCharge } from '../api/charges';

export function CancelChargeButton({ charge }: { charge: Charge }) {
  const { t } = useTranslation('receive');
  const [isOpen, setIsOpen] = useState(false);
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const cancelCharge = useCancelCharge();

  return (
    <>
      <Button
        label={t('charge.cancel')}
        variant="dangerText"
        disabledReason={restriction?.message}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isOpen}
        title={t('charge.cancelTitle')}
        description={t(charge.amountCents ? 'charge.cancelSingleUse' : 'charge.cancelReusable')}
        confirmLabel={t('charge.cancelConfirm')}
        cancelLabel={t('charge.keep')}
        isDestructive
        isLoading={cancelCharge.isPending}
        error={cancelCharge.error?.message}
        onConfirm={() => cancelCharge.mutate(charge.id)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
