import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Account, useAccountName, useAccounts } from '@/shared/accounts';
import { navigateBack, showToast, Text } from '@/shared/components/ui';
import { playHaptic } from '@/shared/lib/haptics';
import { formatMoney } from '@/shared/lib/money';
import { AmountScreen, SourceAccountRow } from '@/shared/payment';

import { useMoveMoney } from '../api/mutations';
import { MovementError } from '../components/movement-error';
import { SubAccountRoute } from '../components/sub-account-route';

interface MovementFormProps {
  account: Account;
  direction: 'deposit' | 'withdraw';
}

/** The accounts that can be the other side, with the main account as the default. */
function useCounterpart({ account, direction }: MovementFormProps) {
  const [selectedId, setSelectedId] = useState<string>();
  const options = (useAccounts().data ?? []).filter(
    // Only an employer credits a salary account.
    ({ id, kind }) => id !== account.id && (direction === 'deposit' || kind !== 'salary'),
  );
  const counterpart = options.find(({ id }) => id === selectedId) ?? options.find(({ kind }) => kind === 'main');
  return { options, counterpart, selectCounterpart: setSelectedId };
}

function MovementForm({ account, direction }: MovementFormProps) {
  const { t } = useTranslation(['subAccounts', 'payment']);
  const getAccountName = useAccountName();
  const { options, counterpart, selectCounterpart } = useCounterpart({ account, direction });
  const move = useMoveMoney();
  if (!counterpart) return null;

  const [source, destination] = direction === 'deposit' ? [counterpart, account] : [account, counterpart];
  const counterpartLabel = t(`movement.counterparts.${direction}`);
  const isSubmitting = move.isPending || move.isSuccess;

  function validateAmount(amountCents: number): string | null {
    // The balance may already include a movement that is in flight or unanswered.
    const isRetry = amountCents === move.variables?.amountCents && !move.error?.isRefusal;
    const shortfallCents = amountCents - source.availableCents;
    return shortfallCents > 0 && !isRetry ? t('payment:shortfall', { amount: formatMoney(shortfallCents) }) : null;
  }

  function moveAmount(amountCents: number): void {
    const showSuccess = () => {
      playHaptic('success');
      const message = t('movement.done', { amount: formatMoney(amountCents), account: getAccountName(destination) });
      showToast(message, { kind: 'success' });
      navigateBack();
    };
    move.mutate(
      { sourceAccountId: source.id, destinationAccountId: destination.id, amountCents },
      { onSuccess: showSuccess },
    );
  }

  return (
    <AmountScreen
      title={t(`movement.titles.${direction}`, { account: account.name })}
      header={
        <View>
          <Text variant="caption">{counterpartLabel}</Text>
          <SourceAccountRow
            title={counterpartLabel}
            accounts={options}
            accountId={counterpart.id}
            onChange={selectCounterpart}
          />
        </View>
      }
      source="none"
      validateAmount={validateAmount}
      submitLabel={t(`actions.${direction}`)}
      isSubmitting={isSubmitting}
      suggestion={
        direction === 'withdraw' && source.availableCents > 0
          ? {
              label: t('movement.all', { amount: formatMoney(source.availableCents) }),
              amountCents: source.availableCents,
            }
          : undefined
      }
      onSubmit={({ amountCents }) => moveAmount(amountCents)}
    >
      <MovementError error={move.error} />
    </AmountScreen>
  );
}

export function DepositScreen() {
  return <SubAccountRoute>{(account) => <MovementForm account={account} direction="deposit" />}</SubAccountRoute>;
}

export function WithdrawScreen() {
  return <SubAccountRoute>{(account) => <MovementForm account={account} direction="withdraw" />}</SubAccountRoute>;
}
