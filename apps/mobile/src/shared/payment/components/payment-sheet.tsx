import { hashKey } from '@tanstack/react-query';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccountName } from '@/shared/accounts';
import {
  Banner,
  Button,
  DetailRow,
  type IconComponent,
  IconCircle,
  LargeAmount,
  Sheet,
  Text,
  type Tone,
} from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';
import { PinEntry } from '@/shared/pin';
import { useMoneyRestriction } from '@/shared/session';

import type { Payment } from '../payment-request';
import { type PaymentCallbacks, usePayment } from '../use-payment';
import { useSourceAccount } from '../use-source-account';

interface PaymentSheetProps extends PaymentCallbacks {
  /** Null closes the sheet. */
  payment: Payment | null;
  onClose: () => void;
}

interface NoticeProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

function Notice({ icon, tone, title, message, actionLabel, onPress }: NoticeProps) {
  return (
    <>
      <View className="items-center gap-1 pb-5 pt-2" aria-live="polite">
        <IconCircle icon={icon} tone={tone} size={56} />
        <Text variant="heading" role="heading" className="mt-2 text-center">
          {title}
        </Text>
        <Text color="mutedText" className="text-center">
          {message}
        </Text>
      </View>
      <Button label={actionLabel} variant="secondary" onPress={onPress} />
    </>
  );
}

function PaymentSummary({ payment, remainingCents }: { payment: Payment; remainingCents?: number }) {
  const { t } = useTranslation('payment');
  const getAccountName = useAccountName();
  const { account } = useSourceAccount(payment.sourceAccountId);

  return (
    <>
      <Text variant="caption" className="text-center">
        {payment.description}
      </Text>
      <LargeAmount cents={payment.amountCents} className="mb-2 text-center" />
      {payment.rows?.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
      {account && <DetailRow label={t('source')} value={getAccountName(account)} />}
      <DetailRow label={t('review.fee')} value={payment.feeCents ? formatMoney(payment.feeCents) : t('review.free')} />
      {remainingCents !== undefined && remainingCents >= 0 && (
        <DetailRow label={t('review.remaining')} value={formatMoney(remainingCents)} />
      )}
    </>
  );
}

function OpenPaymentSheet({ payment, ...callbacks }: PaymentSheetProps & { payment: Payment }) {
  const { t } = useTranslation(['payment', 'common']);
  const { state, isSending, submitPin } = usePayment(payment, callbacks);
  const restriction = useMoneyRestriction({ ignore: ['offline', 'pinLocked'] });
  const { account } = useSourceAccount(payment.sourceAccountId);

  // The balance can be refetched with this payment's own debit before its response arrives.
  const [availableCents, setAvailableCents] = useState(account?.availableCents);
  if (!isSending && availableCents !== account?.availableCents) setAvailableCents(account?.availableCents);

  const isReviewing = state.step === 'review' && availableCents !== undefined;
  const remainingCents = isReviewing ? availableCents - payment.amountCents - (payment.feeCents ?? 0) : undefined;

  function renderFooter() {
    const closeAction = { actionLabel: t('understood'), onPress: callbacks.onClose };
    if (state.step === 'processing') {
      return <Notice icon={Clock} tone="warning" {...t('processing', { returnObjects: true })} {...closeAction} />;
    }
    const shortfallMessage =
      remainingCents !== undefined && remainingCents < 0 && t('shortfall', { amount: formatMoney(-remainingCents) });
    const refusalMessage = state.step === 'refused' ? state.error.message : (restriction?.message ?? shortfallMessage);
    if (refusalMessage) {
      return (
        <Notice icon={CircleX} tone="danger" title={t('refusedTitle')} message={refusalMessage} {...closeAction} />
      );
    }
    return (
      <>
        {state.step === 'review' && state.isRetry && <Banner message={t('review.retry')} className="mb-2" />}
        <PinEntry prompt={t('review.prompt')} onSubmit={submitPin} onForgotPin={callbacks.onClose} />
      </>
    );
  }

  return (
    <Sheet isOpen onClose={() => !isSending && callbacks.onClose()} footer={renderFooter()}>
      <PaymentSummary payment={payment} remainingCents={remainingCents} />
    </Sheet>
  );
}

/** The review, PIN and processing steps of every payment. */
export function PaymentSheet({ payment, ...callbacks }: PaymentSheetProps) {
  return payment && <OpenPaymentSheet key={hashKey([payment.request])} payment={payment} {...callbacks} />;
}
