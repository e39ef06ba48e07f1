import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, DetailRow, Text } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { formatCompactMoney, formatRate } from '@/shared/lib/money';

import { type SupportRequestDetail, useShareQuote } from '../api/queries';
import { isSolidarity, useRequestText } from '../hooks/use-request-text';
import { AmountProgress } from './amount-progress';
import { RequesterHeader } from './requester-header';
import { ReturnComparison } from './return-comparison';
import { RiskNotice } from './risk-notice';

function ReturnExample({ detail: { request, maximumShareCents } }: { detail: SupportRequestDetail }) {
  const { t } = useTranslation('support');
  const estimate = useShareQuote(request.id, maximumShareCents).data;
  if (!estimate) return null;
  return (
    <Card className="gap-2">
      <Text variant="label">{t('request.example', { amount: formatCompactMoney(maximumShareCents) })}</Text>
      <ReturnComparison {...estimate} />
    </Card>
  );
}

/** A request as seen by anyone but its requester. */
export function SupporterRequest({ detail }: { detail: SupportRequestDetail }) {
  const { t } = useTranslation('support');
  const { formatDeadline, formatRecord } = useRequestText();
  const formatAmount = useMaskedMoneyFormat();
  const { request, supporterCount, ownShareCents, maximumShareCents } = detail;
  const isOpen = request.status === 'open';

  return (
    <View className="gap-3">
      <RequesterHeader request={request} />
      <AmountProgress
        label={t('funding')}
        currentCents={request.fundedCents}
        totalCents={request.amountCents}
        caption={isOpen ? formatDeadline(request) : t(`status.${request.status}`)}
      />
      <View>
        <DetailRow label={t('request.repaidIn')} value={t('installments', { count: request.installmentCount })} />
        <DetailRow
          label={t('request.targetReturn')}
          value={
            isSolidarity(request) ? t('noReturn') : t('ratePerMonth', { rate: formatRate(request.targetMonthlyRate) })
          }
        />
        <DetailRow label={t('request.record')} value={formatRecord(request.requester)} />
        <DetailRow label={t('request.supporters')} value={String(supporterCount)} />
        {ownShareCents > 0 && <DetailRow label={t('share.title')} value={formatAmount(ownShareCents)} />}
      </View>
      {isSolidarity(request) ? (
        <Banner tone="primary" icon={Heart} message={t('request.solidarityNotice')} />
      ) : (
        maximumShareCents > 0 && <ReturnExample detail={detail} />
      )}
      {isOpen && <RiskNotice request={request} />}
    </View>
  );
}
