import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Chip, Keypad, LargeAmount, Text } from '@/shared/components/ui';
import { isToday } from '@/shared/lib/dates';
import { formatCompactMoney, formatMoney } from '@/shared/lib/money';
import {
  definePaymentRequest,
  type Payment,
  PaymentSheet,
  SourceAccountChip,
  useSourceAccount,
} from '@/shared/payment';
import { useMoneyRestriction } from '@/shared/session';

import { resetCurrentWithdrawal, type WithdrawalCode, type WithdrawalLimits } from '../api/withdrawal-queries';
import { appendReaisDigit, findAmountProblem, listPresetAmounts, removeReaisDigit } from '../lib/withdrawal-amount';
import { NearestCashPointRow } from './nearest-cash-point-row';
import { WithdrawFrame } from './withdraw-frame';

interface AmountStepProps {
  limits: WithdrawalLimits;
  latestCode: WithdrawalCode | null;
}

function Notice({ latestCode }: Pick<AmountStepProps, 'latestCode'>) {
  const { t } = useTranslation('withdrawals');
  const restriction = useMoneyRestriction();
  if (restriction) return <Banner message={restriction.message} className="mb-1" />;
  if (latestCode?.status !== 'expired' || !isToday(latestCode.expiresAt)) return null;

  const message = t('expired.notice', { amount: formatMoney(latestCode.amountCents) });
  return <Banner tone="neutral" icon={TimerOff} message={message} className="mb-1" />;
}

function useAmountEntry() {
  const [entry, setEntry] = useState({ amountCents: 0, isPreset: false });

  return {
    amountCents: entry.amountCents,
    selectPreset: (amountCents: number) => setEntry({ amountCents, isPreset: true }),
    // A digit typed after a preset starts a new amount.
    appendDigit: (digit: string) =>
      setEntry(({ amountCents, isPreset }) => ({
        amountCents: appendReaisDigit(isPreset ? 0 : amountCents, digit),
        isPreset: false,
      })),
    removeDigit: () => setEntry(({ amountCents }) => ({ amountCents: removeReaisDigit(amountCents), isPreset: false })),
  };
}

export function AmountStep({ limits, latestCode }: AmountStepProps) {
  const { t } = useTranslation(['withdrawals', 'payment']);
  const { amountCents, selectPreset, appendDigit, removeDigit } = useAmountEntry();
  const [accountId, setAccountId] = useState<string>();
  const [payment, setPayment] = useState<Payment | null>(null);
  const availableCents = useSourceAccount(accountId).account?.availableCents;
  const restriction = useMoneyRestriction();

  const ruleValues = {
    minimum: formatCompactMoney(limits.minimumCents),
    multiple: formatCompactMoney(limits.multipleCents),
    remaining: formatCompactMoney(limits.remainingCents),
    shortfall: formatMoney(amountCents - (availableCents ?? 0)),
  };
  const isLimitReached = limits.remainingCents < limits.minimumCents;
  const problem = isLimitReached ? 'limitReached' : findAmountProblem(amountCents, limits, availableCents);
  const problemMessage = problem && t(`amount.problems.${problem}`, ruleValues);
  // Every amount starts below the minimum while it is typed.
  const visibleError = problem === 'belowMinimum' ? null : problemMessage;

  function openReview(): void {
    setPayment({
      request: definePaymentRequest('/withdrawals', { body: { amountCents, accountId } }),
      description: t('amount.reviewDescription'),
      amountCents,
      sourceAccountId: accountId,
    });
  }

  return (
    <WithdrawFrame
      footer={
        <Button
          label={t('amount.submit')}
          disabledReason={restriction?.message ?? problemMessage}
          onPress={openReview}
        />
      }
    >
      <Notice latestCode={latestCode} />
      <NearestCashPointRow />
      <View className="grow items-center justify-center gap-1 py-3">
        <LargeAmount cents={amountCents} size="large" color={amountCents === 0 ? 'mutedText' : 'text'} />
        {availableCents !== undefined && (
          <Text variant="caption">{t('payment:amount.available', { amount: formatMoney(availableCents) })}</Text>
        )}
        <Text
          variant="caption"
          color={visibleError ? 'danger' : 'mutedText'}
          aria-live="polite"
          className="text-center"
        >
          {visibleError ?? t('amount.rules', ruleValues)}
        </Text>
        <SourceAccountChip accountId={accountId} onChange={setAccountId} />
      </View>
      <View className="-mx-1 mb-1 flex-row flex-wrap justify-center">
        {listPresetAmounts(limits).map((presetCents) => (
          <Chip
            key={presetCents}
            label={formatCompactMoney(presetCents)}
            isSelected={presetCents === amountCents}
            className="min-w-[33%] px-1"
            onPress={() => selectPreset(presetCents)}
          />
        ))}
      </View>
      <View testID="amount-keypad">
        <Keypad onDigit={appendDigit} onBackspace={removeDigit} />
      </View>
      <PaymentSheet payment={payment} onClose={() => setPayment(null)} onPaid={() => void resetCurrentWithdrawal()} />
    </WithdrawFrame>
  );
}
