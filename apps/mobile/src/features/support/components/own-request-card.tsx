import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, LargeAmount, Text } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { formatCompactMoney } from '@/shared/lib/money';
import { useDateFormat } from '@/shared/lib/use-date-format';

import type { SupportRepayment, SupportRequestDetail } from '../api/queries';
import { useRequestText } from '../hooks/use-request-text';
import { findNextInstallment, sumInstallments } from '../lib/installments';
import { AmountProgress } from './amount-progress';
import { StatusBadge } from './request-badges';

interface OwnRequestCardProps {
  detail: SupportRequestDetail;
  repayment: SupportRepayment;
}

function FundingProgress({ detail: { request, supporterCount } }: OwnRequestCardProps) {
  const { t } = useTranslation('support');
  const { formatDeadline } = useRequestText();
  const formatAmount = useMaskedMoneyFormat(formatCompactMoney);
  return (
    <>
      <View>
        <LargeAmount cents={request.amountCents} size="small" isBalance />
        <Text variant="caption">
          {supporterCount > 0 ? t('supporters', { count: supporterCount }) : t('own.noSupporters')}
        </Text>
      </View>
      {request.status === 'open' && (
        <AmountProgress
          label={t('funding')}
          currentCents={request.fundedCents}
          totalCents={request.amountCents}
          caption={formatDeadline(request)}
          formatAmount={formatAmount}
        />
      )}
    </>
  );
}

function RepaymentProgress({ repayment: { schedule } }: OwnRequestCardProps) {
  const { t } = useTranslation('support');
  const { formatDayMonth } = useDateFormat();
  const formatAmount = useMaskedMoneyFormat(formatCompactMoney);
  const paidInstallments = schedule.filter(({ paidAt }) => paidAt);
  const nextInstallment = findNextInstallment(schedule);

  return (
    <>
      {nextInstallment && (
        <View>
          <LargeAmount cents={nextInstallment.amountCents} size="small" isBalance />
          <Text variant="caption" color={nextInstallment.lateAt ? 'danger' : 'mutedText'}>
            {t(nextInstallment.lateAt ? 'own.wasDue' : 'own.nextDue', {
              number: nextInstallment.number,
              date: formatDayMonth(nextInstallment.dueDate),
            })}
          </Text>
        </View>
      )}
      <AmountProgress
        label={t('own.repaid')}
        currentCents={sumInstallments(paidInstallments)}
        totalCents={sumInstallments(schedule)}
        caption={t('own.paidCount', { paidCount: paidInstallments.length, count: schedule.length })}
        formatAmount={formatAmount}
      />
    </>
  );
}

export function OwnRequestCard(props: OwnRequestCardProps) {
  const { purpose, status } = props.detail.request;
  const Progress = status === 'open' || status === 'cancelled' ? FundingProgress : RepaymentProgress;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="heading" className="flex-1">
          {purpose}
        </Text>
        <StatusBadge status={status} />
      </View>
      <Progress {...props} />
    </Card>
  );
}
