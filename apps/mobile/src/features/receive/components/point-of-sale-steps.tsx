import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, IconButton, LargeAmount, Screen, showToast, Text } from '@/shared/components/ui';
import { formatTime } from '@/shared/lib/dates';
import { formatMoney } from '@/shared/lib/money';
import { AmountKeypad } from '@/shared/payment';
import { useCurrentUser } from '@/shared/session';

import { useCancelCharge } from '../api/charges';
import type { ReceivedPayment } from '../api/payments';
import type { PointOfSale } from '../hooks/use-point-of-sale';
import type { Sale } from '../lib/sale';
import { LiveBadge, UnconfirmableBanner } from './code-card';
import { ExpandingQrCode } from './expanding-qr-code';
import { PaymentConfirmation } from './payment-confirmation';
import { TodayTotal } from './today-total';

const MAX_NOTICE_COUNT = 2;
const DOUBLE_TAP_INTERVAL_MS = 500;

interface StepProps {
  pointOfSale: PointOfSale;
}

function PointOfSaleFrame({ pointOfSale, ...screenProps }: StepProps & { footer: ReactNode; children: ReactNode }) {
  const { t } = useTranslation('receive');
  const { isMuted, toggleMute, sale, confirmedPayment, endSale } = pointOfSale;
  const isKeypad = !sale && !confirmedPayment;

  return (
    <Screen
      title={t('pointOfSale.title')}
      navigation={isKeypad ? 'close' : 'back'}
      onBack={isKeypad ? undefined : endSale}
      actions={
        <IconButton
          icon={isMuted ? VolumeX : Volume2}
          label={t(isMuted ? 'pointOfSale.unmute' : 'pointOfSale.mute')}
          onPress={toggleMute}
        />
      }
      className="gap-2"
      {...screenProps}
    />
  );
}

/** Payments that arrive in the middle of another sale. */
function PaymentNotices({ pointOfSale: { otherPayments, sale } }: StepProps) {
  const { t } = useTranslation('receive');
  return otherPayments
    .slice(0, MAX_NOTICE_COUNT)
    .map(({ transactionId, amountCents, payerName, settledAt }) => (
      <Banner
        key={transactionId}
        tone={sale ? 'warning' : 'success'}
        title={t(sale ? 'pointOfSale.otherPayment' : 'pointOfSale.payment', { amount: formatMoney(amountCents) })}
        message={`${payerName ?? t('payment.unnamedPayer')} · ${formatTime(settledAt)}`}
      />
    ));
}

export function KeypadStep({ pointOfSale }: StepProps) {
  const { t } = useTranslation('receive');
  const { activity, canConfirm, typedCents, changeAmount, isStartingSale, startSale } = pointOfSale;
  const label = typedCents ? t('pointOfSale.charge', { amount: formatMoney(typedCents) }) : t('pointOfSale.showCode');

  return (
    <PointOfSaleFrame
      pointOfSale={pointOfSale}
      footer={
        <Button
          label={label}
          variant={typedCents ? 'primary' : 'secondary'}
          isLoading={isStartingSale}
          onPress={startSale}
        />
      }
    >
      <TodayTotal activity={activity} canConfirm={canConfirm} />
      {!canConfirm && <UnconfirmableBanner isCompact />}
      <PaymentNotices pointOfSale={pointOfSale} />
      <View className="grow items-center justify-center">
        <Text variant="caption">{t('pointOfSale.amount')}</Text>
        <LargeAmount cents={typedCents} size="large" color={typedCents ? 'text' : 'mutedText'} />
      </View>
      <AmountKeypad valueCents={typedCents} onChange={changeAmount} />
    </PointOfSaleFrame>
  );
}

export function CodeStep({ pointOfSale, sale, reusableCode }: StepProps & { sale: Sale; reusableCode: string }) {
  const { t } = useTranslation('receive');
  const { name } = useCurrentUser();
  const { canConfirm, endSale } = pointOfSale;
  const cancelCharge = useCancelCharge();
  const { amountCents, charge } = sale;

  // This button appears under the finger that started the sale, so the second half of a double tap would end it.
  function startNextSale(): void {
    if (Date.now() - sale.startedAt >= DOUBLE_TAP_INTERVAL_MS) endSale();
  }

  function cancelSale(chargeId: string): void {
    cancelCharge.mutate(chargeId, {
      onSuccess: endSale,
      onError: (error) => showToast(error.message, { kind: 'error' }),
    });
  }

  const footer = (
    <>
      <Button label={t('pointOfSale.nextSale')} variant="secondary" onPress={startNextSale} />
      {charge && canConfirm && (
        <Button
          label={t('pointOfSale.cancelSale')}
          variant="dangerText"
          isLoading={cancelCharge.isPending}
          onPress={() => cancelSale(charge.id)}
        />
      )}
    </>
  );

  return (
    <PointOfSaleFrame pointOfSale={pointOfSale} footer={footer}>
      {!canConfirm && <UnconfirmableBanner isCompact />}
      <PaymentNotices pointOfSale={pointOfSale} />
      <View className="grow items-center justify-center gap-2">
        <View className="items-center">
          {!charge && (
            <Text color="mutedText" className="text-center">
              {t(amountCents ? 'pointOfSale.typeThisAmount' : 'pointOfSale.typeAnyAmount')}
            </Text>
          )}
          {amountCents > 0 && <LargeAmount cents={amountCents} size="large" />}
        </View>
        <ExpandingQrCode brCode={charge?.brCode ?? reusableCode} />
        <Text variant="heading" className="text-center">
          {name}
        </Text>
        {canConfirm && <LiveBadge />}
      </View>
    </PointOfSaleFrame>
  );
}

export function ConfirmationStep({ pointOfSale, payment }: StepProps & { payment: ReceivedPayment }) {
  const { t } = useTranslation('receive');
  const { activity, canConfirm, otherPayments, endSale } = pointOfSale;

  return (
    <PointOfSaleFrame pointOfSale={pointOfSale} footer={<Button label={t('pointOfSale.nextSale')} onPress={endSale} />}>
      {/* A receipt would cover this screen, which would then stop announcing payments. */}
      <PaymentConfirmation payment={payment} otherPayments={otherPayments} hasReceiptLinks={false}>
        <TodayTotal activity={activity} canConfirm={canConfirm} />
      </PaymentConfirmation>
    </PointOfSaleFrame>
  );
}
