import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, DetailRow } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { formatRate } from '@/shared/lib/money';

import type { SupportRepayment, SupportRequestDetail } from '../api/queries';
import { sumInstallments } from '../lib/installments';
import { FundingActions } from './funding-actions';
import { InstallmentList } from './installment-list';
import { OwnRequestCard } from './own-request-card';
import { RepaymentActions } from './repayment-actions';

interface OwnRequestProps {
  detail: SupportRequestDetail;
  repayment: SupportRepayment;
}

/** The requester's view of a request: its progress, actions, terms and schedule. */
export function OwnRequest({ detail, repayment }: OwnRequestProps) {
  const { t } = useTranslation('support');
  const formatAmount = useMaskedMoneyFormat();
  const { request } = detail;
  const isOpen = request.status === 'open';

  if (request.status === 'cancelled') {
    return (
      <View className="gap-3">
        <OwnRequestCard detail={detail} repayment={repayment} />
        <Banner tone="neutral" message={t('own.cancelledNotice')} />
      </View>
    );
  }
  return (
    <View className="gap-3">
      <OwnRequestCard detail={detail} repayment={repayment} />
      {request.status === 'late' && <Banner tone="danger" message={t('own.lateNotice')} />}
      <View className="gap-1">
        {isOpen ? (
          <FundingActions detail={detail} />
        ) : (
          <RepaymentActions requestId={request.id} repayment={repayment} />
        )}
      </View>
      <View>
        <DetailRow label={t('terms.amount')} value={formatAmount(request.amountCents)} />
        <DetailRow label={t('terms.rate')} value={t('ratePerMonth', { rate: formatRate(request.monthlyRate) })} />
        <DetailRow label={t('terms.annualCost')} value={t('ratePerYear', { rate: formatRate(repayment.annualRate) })} />
        <DetailRow label={t('terms.total')} value={formatAmount(sumInstallments(repayment.schedule))} />
        <DetailRow
          label={t('terms.debit')}
          value={t(repayment.allowsSalaryDebit ? 'terms.mainAndSalary' : 'terms.mainOnly')}
        />
      </View>
      <InstallmentList schedule={repayment.schedule} isEstimate={isOpen} />
    </View>
  );
}
