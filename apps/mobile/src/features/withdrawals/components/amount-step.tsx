import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Banner, Button, IconButton, Keypad, LargeAmount, Text, useIsTextLarge } from '@/shared/components/ui';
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
import { useAmountEntry } from '../hooks/use-amount-entry';
import { findAmountError, listPresetAmounts } from '../lib/withdrawal-amount';
import { NearestCashPointRow } from './nearest-cash-point-row';
import { PresetAmounts } from './preset-amounts';
import { WithdrawFrame } from './withdraw-frame';

/** Below this height the whole keypad fits only with the map link in the header and the presets in one row. */
const SHORT_WINDOW_HEIGHT = 800;

interface AmountStepProps {
  limits: WithdrawalLimits;
  latestCode: WithdrawalCode | null;
}

function AmountNotice({ latestCode }: Pick<AmountStepProps, 'latestCode'>) {
  const { t } = useTranslation('withdrawals');
  const restriction = useMoneyRestriction();
  if (restriction) return <Banner message={restriction.message} className="mb-1" />;
  if (latestCode?.status !== 'expired' || !isToday(latestCode.expiresAt)) return null;

  const message = t('expired.notice', { amount: formatMoney(latestCode.amountCents) });
  return <Banner tone="neutral" icon={TimerOff} message={message} className="mb-1" />;
}

export function AmountStep({ limits, latestCode }: AmountStepProps) {
  const { t } = useTranslation(['withdrawals', 'payment']);
  const { amountCents, selectPreset, appendDigit, removeDigit } = useAmountEntry();
  const [accountId, setAccountId] = useState<string>();
  const [payment, setPayment] = useState<Payment | null>(null);
  const availableCents = useSourceAccount(accountId).account?.availableCents;
  const restriction = useMoneyRestriction();
  const isTextLarge = useIsTextLarge();
  const isCompact = useWindowDimensions().height < SHORT_WINDOW_HEIGHT || isTextLarge;

  const ruleValues = {
    minimum: formatCompactMoney(limits.minimumCents),
    multiple: formatCompactMoney(limits.multipleCents),
    remaining: formatCompactMoney(limits.remainingCents),
    shortfall: formatMoney(amountCents - (availableCents ?? 0)),
  };
  const isLimitReached = limits.remainingCents < limits.minimumCents;
  const amountError = isLimitReached ? 'limitReached' : findAmountError(amountCents, limits, availableCents);
  const errorMessage = amountError && t(`amount.errors.${amountError}`, ruleValues);
  // Every amount starts below the minimum while it is typed.
  const visibleError = amountError === 'belowMinimum' ? null : errorMessage;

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
      actions={
        isCompact && (
          <IconButton icon={MapPin} label={t('nearest.findTitle')} onPress={() => router.push('/withdraw/map')} />
        )
      }
      footer={
        <Button label={t('amount.submit')} disabledReason={restriction?.message ?? errorMessage} onPress={openReview} />
      }
    >
      <AmountNotice latestCode={latestCode} />
      {!isCompact && <NearestCashPointRow />}
      <View className="grow items-center justify-center gap-1 py-1">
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
      <PresetAmounts
        amountsCents={listPresetAmounts(limits)}
        selectedCents={amountCents}
        isSingleRow={isCompact}
        onSelect={selectPreset}
      />
      <View testID="amount-keypad">
        <Keypad onDigit={appendDigit} onBackspace={removeDigit} />
      </View>
      <PaymentSheet payment={payment} onClose={() => setPayment(null)} onPaid={() => void resetCurrentWithdrawal()} />
    </WithdrawFrame>
  );
}
