import { useTranslation } from 'react-i18next';

import { type Account, useMainAccount } from '@/shared/accounts';
import { CardRow, useCards } from '@/shared/cards';
import { Button, ConfirmationSheet, navigateBack, Sheet, showToast, Text } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';
import { useMoneyRestriction } from '@/shared/session';

import { useDeleteSubAccount, useMoveMoney } from '../api/mutations';
import { MovementError } from './movement-error';

interface DeleteSheetProps {
  account: Account;
  onClose: () => void;
}

function HeldFundsSheet({ account, onClose }: DeleteSheetProps) {
  const { t } = useTranslation('subAccounts');

  return (
    <Sheet
      isOpen
      title={t('delete.heldTitle')}
      footer={<Button label={t('delete.understood')} variant="secondary" onPress={onClose} />}
      onClose={onClose}
    >
      <Text color="mutedText">{t('delete.heldDescription', { amount: formatMoney(account.heldCents) })}</Text>
    </Sheet>
  );
}

function EmptyAccountSheet({ account, onClose }: DeleteSheetProps) {
  const { t } = useTranslation('subAccounts');
  const mainAccount = useMainAccount();
  const restriction = useMoneyRestriction();
  const move = useMoveMoney();
  const amountCents = account.availableCents;

  function moveBalance(): void {
    if (mainAccount) move.mutate({ sourceAccountId: account.id, destinationAccountId: mainAccount.id, amountCents });
  }

  return (
    <ConfirmationSheet
      isOpen
      title={t('delete.notEmptyTitle')}
      description={t('delete.notEmptyDescription', { account: account.name, amount: formatMoney(amountCents) })}
      confirmLabel={t('delete.moveAll')}
      isLoading={move.isPending}
      disabledReason={restriction?.message}
      onConfirm={moveBalance}
      onClose={onClose}
    >
      <MovementError error={move.error} />
    </ConfirmationSheet>
  );
}

function ConfirmDeletionSheet({ account, onClose }: DeleteSheetProps) {
  const { t } = useTranslation('subAccounts');
  const cards = useCards().data?.filter(({ accountId }) => accountId === account.id) ?? [];
  const deletion = useDeleteSubAccount(account.id, () => {
    onClose();
    showToast(t('delete.done'), { kind: 'success' });
    navigateBack();
  });

  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      title={t('delete.title', { account: account.name })}
      description={t('delete.description')}
      confirmLabel={t('delete.action')}
      isLoading={deletion.isPending}
      error={deletion.error?.message}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    >
      {cards.length > 0 && <Text variant="label">{t('delete.cards', { count: cards.length })}</Text>}
      {cards.map((card) => (
        <CardRow key={card.id} card={card} accountKind={account.kind} />
      ))}
    </ConfirmationSheet>
  );
}

/** Shows the next step towards deleting `account`, and moves on as its balance changes. */
export function DeleteSheet(props: DeleteSheetProps) {
  if (props.account.heldCents > 0) return <HeldFundsSheet {...props} />;
  if (props.account.balanceCents > 0) return <EmptyAccountSheet {...props} />;
  return <ConfirmDeletionSheet {...props} />;
}
