import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/shared/components/ui';

import type { ReceivedPayment } from '../api/payments';
import { PaymentConfirmation } from './payment-confirmation';
import { openPaymentReceipt } from './payment-row';

interface PaidScreenProps {
  title: string;
  payment: ReceivedPayment;
  otherPayments: ReceivedPayment[];
  nextLabel: string;
  onNext: () => void;
}

/** What a screen with a QR code turns into when the server confirms a payment. */
export function PaidScreen({ title, nextLabel, onNext, ...confirmationProps }: PaidScreenProps) {
  const { t } = useTranslation('receive');
  const footer = (
    <>
      <Button label={nextLabel} onPress={onNext} />
      <Button
        label={t('payment.receipt')}
        variant="text"
        onPress={() => openPaymentReceipt(confirmationProps.payment)}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <PaymentConfirmation {...confirmationProps} />
    </Screen>
  );
}
