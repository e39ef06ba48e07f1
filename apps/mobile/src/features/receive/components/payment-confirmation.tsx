import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { BrandMark, DetailRow, Icon, LargeAmount, SectionHeader, Text } from '@/shared/components/ui';
import { getTaxIdLabel } from '@/shared/lib/masks';
import { useDateFormat } from '@/shared/lib/use-date-format';
import { useTheme } from '@/shared/theme';

import type { ReceivedPayment } from '../api/payments';
import { PaymentRow } from './payment-row';

const RING_SIZE = 168;

/** The brand's ring turns into place around a check mark. */
function SuccessMark() {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(progress.get() - 1) * 90}deg` }, { scale: 0.6 + 0.4 * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withSpring(1, { duration: 400, dampingRatio: 0.8 }));
  }, [progress]);

  return (
    <View className="items-center justify-center">
      <Animated.View style={ringStyle}>
        <BrandMark size={RING_SIZE} dotColor={colors.successSoft} />
      </Animated.View>
      <View className="absolute h-16 w-16 items-center justify-center rounded-full bg-success">
        <Icon icon={Check} color="onPrimary" size={34} />
      </View>
    </View>
  );
}

interface PaymentConfirmationProps {
  payment: ReceivedPayment;
  /** Payments that were confirmed together with `payment`. */
  otherPayments?: ReceivedPayment[];
  hasReceiptLinks?: boolean;
  /** Replaces the payer's details. */
  children?: ReactNode;
}

export function PaymentConfirmation({
  payment,
  otherPayments = [],
  hasReceiptLinks,
  children,
}: PaymentConfirmationProps) {
  const { t } = useTranslation('receive');
  const { formatDateTime } = useDateFormat();

  return (
    <View className="grow justify-center gap-6 pb-6">
      <View key={payment.transactionId} role="alert" aria-live="assertive" className="items-center">
        <SuccessMark />
        <Text variant="heading" role="heading" color="success" className="mt-4">
          {t('payment.received')}
        </Text>
        <LargeAmount cents={payment.amountCents} size="large" />
        {payment.payerName ? (
          <Text variant="title" weight="semibold" className="text-center">
            {payment.payerName}
          </Text>
        ) : null}
        <Text variant="caption" className="mt-1">
          {formatDateTime(payment.settledAt)}
        </Text>
      </View>
      {children ?? <PayerDetails payment={payment} />}
      {otherPayments.length > 0 && (
        <View>
          <SectionHeader title={t('payment.alsoReceived')} />
          {otherPayments.map((otherPayment) => (
            <PaymentRow key={otherPayment.transactionId} payment={otherPayment} hasReceiptLink={hasReceiptLinks} />
          ))}
        </View>
      )}
    </View>
  );
}

function PayerDetails({ payment }: { payment: ReceivedPayment }) {
  const { t } = useTranslation('receive');
  const { payerTaxId, payerInstitution, message } = payment;
  return (
    <View>
      {payerTaxId ? <DetailRow label={getTaxIdLabel(payerTaxId)} value={payerTaxId} /> : null}
      {payerInstitution ? <DetailRow label={t('payment.institution')} value={payerInstitution} /> : null}
      {message ? <DetailRow label={t('payment.message')} value={message} /> : null}
    </View>
  );
}
