import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidateTopics } from '@/shared/api';
import { Amount, DetailRow, EmptyState, LargeAmount, Screen, SectionHeader, Text } from '@/shared/components/ui';
import { formatTime } from '@/shared/lib/dates';
import { formatMoney } from '@/shared/lib/money';
import { useDateFormat } from '@/shared/lib/use-date-format';
import { useMoneyRestriction } from '@/shared/session';

import type { ChargeDetail, ChargeStatus } from '../api/charges';
import { CancelChargeButton } from './cancel-charge-button';
import { CHARGE_STATUS_STYLES } from './charge-row';
import { CodeCard } from './code-card';
import { CopyCodeButton } from './copy-code-button';
import { PaymentRow } from './payment-row';
import { ShareCodeButton } from './share-code-button';

function ChargePayments({ charge }: { charge: ChargeDetail }) {
  const { t } = useTranslation('receive');
  if (charge.payments.length === 0) return null;
  return (
    <View className="mt-3">
      <SectionHeader
        title={t('charge.payments', { count: charge.paymentCount })}
        trailing={<Amount cents={charge.receivedCents} />}
      />
      {charge.payments.map((payment) => (
        <PaymentRow key={payment.transactionId} payment={payment} />
      ))}
    </View>
  );
}

export function OpenChargeView({ charge, canConfirm }: { charge: ChargeDetail; canConfirm: boolean }) {
  const { t } = useTranslation('receive');
  const { formatRelativeDay, formatDayMonth } = useDateFormat();
  const { amountCents, brCode, createdAt, description, expiresAt } = charge;

  return (
    <Screen
      title={t('charge.title')}
      actions={<ShareCodeButton brCode={brCode} amountCents={amountCents} caption={description} />}
      onRefresh={() => invalidateTopics(['pix'])}
      footer={
        <>
          <CopyCodeButton brCode={brCode} />
          <CancelChargeButton charge={charge} />
        </>
      }
    >
      <CodeCard brCode={brCode} canConfirm={canConfirm}>
        <View className="mb-2 items-center">
          {amountCents ? <LargeAmount cents={amountCents} /> : <Text variant="title">{t('charges.anyAmount')}</Text>}
          {description ? (
            <Text color="mutedText" className="text-center">
              {description}
            </Text>
          ) : null}
        </View>
      </CodeCard>
      <View className="mt-2">
        <DetailRow label={t('charge.createdAt')} value={`${formatRelativeDay(createdAt)}, ${formatTime(createdAt)}`} />
        <DetailRow
          label={t('charge.validUntil')}
          value={expiresAt ? `${formatDayMonth(expiresAt)}, ${formatTime(expiresAt)}` : t('charge.noExpiry')}
        />
        <DetailRow label={t('charge.accepts')} value={t(amountCents ? 'charge.onePayment' : 'charge.manyPayments')} />
      </View>
      <ChargePayments charge={charge} />
    </Screen>
  );
}

export function EndedChargeView({ charge, status }: { charge: ChargeDetail; status: Exclude<ChargeStatus, 'open'> }) {
  const { t } = useTranslation('receive');
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const { amountCents, description } = charge;
  const params = { amountCents: amountCents ?? undefined, description: description ?? undefined };

  return (
    <Screen title={t('charge.title')}>
      <EmptyState
        icon={CHARGE_STATUS_STYLES[status].icon}
        title={t(`charge.ended.${status}`)}
        description={[amountCents && formatMoney(amountCents), description].filter(Boolean).join(' · ')}
        action={{
          label: t('charge.repeat'),
          disabledReason: restriction?.message,
          onPress: () => router.replace({ pathname: '/receive/charges/new', params }),
        }}
      />
      <ChargePayments charge={charge} />
    </Screen>
  );
}
