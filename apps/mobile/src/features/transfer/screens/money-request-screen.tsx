import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Banner,
  DetailRow,
  LargeAmount,
  OfflineBanner,
  QueryFallback,
  Screen,
  Text,
} from '@/shared/components/ui';
import { useDateFormat } from '@/shared/lib/use-date-format';
import { definePaymentRequest, type Payment, PaymentSheet, SourceAccountRow } from '@/shared/payment';

import { type MoneyRequestDetail, useMoneyRequest } from '../api/money-request-queries';
import { MoneyRequestActions } from '../components/money-request-actions';
import { MoneyRequestBadge } from '../components/money-request-row';

function RequestSummary({ moneyRequest }: { moneyRequest: MoneyRequestDetail }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'requests' });
  const { formatDateTime } = useDateFormat();
  const { counterparty, counterpartyTaxId, isIncoming, amountCents, note, status, createdAt, expiresAt } = moneyRequest;

  return (
    <>
      <View className="items-center gap-1 pb-4 pt-2">
        <Avatar name={counterparty} tone="primary" size={64} />
        <Text variant="heading" className="mt-2 text-center">
          {t(isIncoming ? 'incomingHeading' : 'outgoingHeading', { name: counterparty })}
        </Text>
        <LargeAmount cents={amountCents} />
        <MoneyRequestBadge moneyRequest={moneyRequest} />
      </View>
      {note ? <DetailRow label={t('note')} value={note} /> : null}
      {counterpartyTaxId ? <DetailRow label="CPF" value={counterpartyTaxId} /> : null}
      <DetailRow label={t('createdAt')} value={formatDateTime(createdAt)} />
      {status === 'open' && <DetailRow label={t('expiresAt')} value={formatDateTime(expiresAt)} />}
      {status === 'expired' && <DetailRow label={t('expiredAt')} value={formatDateTime(expiresAt)} />}
    </>
  );
}

export function MoneyRequestScreen() {
  const { t } = useTranslation('transfer');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMoneyRequest(id);
  const [sourceAccountId, setSourceAccountId] = useState<string>();
  const [payment, setPayment] = useState<Payment | null>(null);

  const moneyRequest = query.data;
  if (!moneyRequest) {
    return (
      <Screen title={t('requests.detailTitle')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const isPayable = moneyRequest.isIncoming && moneyRequest.status === 'open';
  const openReview = () =>
    setPayment({
      request: definePaymentRequest('/money-requests/{money_request_id}/pay', {
        path: { money_request_id: id },
        body: { accountId: sourceAccountId },
      }),
      description: t(moneyRequest.isFirstTime ? 'send.firstReview' : 'send.review', {
        name: moneyRequest.counterparty,
      }),
      amountCents: moneyRequest.amountCents,
      sourceAccountId,
    });

  return (
    <Screen
      title={t('requests.detailTitle')}
      onRefresh={query.refetch}
      footer={<MoneyRequestActions moneyRequest={moneyRequest} onPay={openReview} />}
    >
      <OfflineBanner query={query} className="mb-2" />
      {isPayable && moneyRequest.isFirstTime && <Banner message={t('requests.firstTime')} className="mb-2" />}
      <RequestSummary moneyRequest={moneyRequest} />
      {isPayable && <SourceAccountRow accountId={sourceAccountId} onChange={setSourceAccountId} />}
      <PaymentSheet payment={payment} onClose={() => setPayment(null)} />
    </Screen>
  );
}
