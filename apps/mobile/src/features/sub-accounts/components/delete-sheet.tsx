import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { type Account, useMainAccount } from '@/shared/accounts';
import { CardRow, useCards } from '@/shared/cards';
import { ConfirmationSheet, navigateBack, showToast, Text } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';
import { useMoneyRestriction } from '@/shared/session';

import { useDeleteSubAccount, useMoveMoney } from '../api/mutations';
import { MovementError } from './movement-error';

type Step = Omit<ComponentProps<typeof ConfirmationSheet>, 'isOpen' | 'onClose'>;

function useEmptyingStep({ id, name, heldCents, availableCents: amountCents }: Account): Step {
  const { t } = useTranslation('subAccounts');
  const mainAccount = useMainAccount();
  const restriction = useMoneyRestriction();
  const move = useMoveMoney();
  const isAwaitingBalance = move.isSuccess && move.variables.amountCents === amountCents;
  const amount = formatMoney(amountCents);
  const texts =
    heldCents > 0
      ? {
          title: t('delete.heldTitle'),
          description: t('delete.heldDescription', { amount: formatMoney(heldCents) }),
          confirmLabel: t('delete.moveAvailable', { amount }),
        }
      : {
          title: t('delete.notEmptyTitle'),
          description: t('delete.notEmptyDescription', { account: name, amount }),
          confirmLabel: t('delete.moveAll'),
        };

  return {
    ...texts,
    isLoading: move.isPending || isAwaitingBalance,
    disabledReason: restriction?.message,
    onConfirm: () =>
      mainAccount && move.mutate({ sourceAccountId: id, destinationAccountId: mainAccount.id, amountCents }),
    children: <MovementError error={move.error} />,
  };
}

function CardsToCancel({ account }: { account: Account }) {
  const { t } = useTranslation('subAccounts');
  const cards = useCards().data?.filter(({ accountId }) => accountId === account.id) ?? [];
  if (cards.length === 0) return null;

  return (
    <>
      <Text variant="label">{t('delete.cards', { count: cards.length })}</Text>
      {cards.map((card) => (
        <CardRow key={card.id} card={card} accountKind={account.kind} />
      ))}
    </>
  );
}

function useDeletionStep(account: Account, onClose: () => void): Step {
  const { t } = useTranslation('subAccounts');
  const deletion = useDeleteSubAccount(account.id, () => {
    onClose();
    showToast(t('delete.done'), { kind: 'success' });
    navigateBack();
  });
  const action = { confirmLabel: t('delete.action'), isDestructive: true, onConfirm: () => deletion.mutate() };

  if (account.heldCents > 0) {
    const description = t('delete.heldDescription', { amount: formatMoney(account.heldCents) });
    return { ...action, title: t('delete.heldTitle'), description, disabledReason: description };
  }
  return {
    ...action,
    title: t('delete.title', { account: account.name }),
    description: t('delete.description'),
    isLoading: deletion.isPending,
    error: deletion.error?.message,
    children: <CardsToCancel account={account} />,
  };
}

/** Shows the next step towards deleting `account`, and moves on as its balance changes. */
export function DeleteSheet({ account, onClose }: { account: Account; onClose: () => void }) {
  const emptyingStep = useEmptyingStep(account);
  const deletionStep = useDeletionStep(account, onClose);

  return <ConfirmationSheet isOpen onClose={onClose} {...(account.availableCents > 0 ? emptyingStep : deletionStep)} />;
}
