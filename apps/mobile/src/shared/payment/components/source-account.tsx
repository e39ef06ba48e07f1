import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Account, ACCOUNT_ICONS, useAccountName } from '@/shared/accounts';
import { Chip, ListRow, OptionList, Sheet } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';

import { useSourceAccount } from '../use-source-account';

interface SourceAccountProps {
  /** The main account when undefined. */
  accountId: string | undefined;
  onChange: (accountId: string) => void;
  /** The accounts to choose from; all of the user's by default. */
  accounts?: Account[];
  title?: string;
}

function useSourceAccountPicker({ accountId, onChange, ...props }: SourceAccountProps) {
  const { t } = useTranslation('payment');
  const getAccountName = useAccountName();
  const { accounts: allAccounts, account } = useSourceAccount(accountId);
  const { accounts = allAccounts, title = t('chooseSource') } = props;
  const [isOpen, setIsOpen] = useState(false);

  const options = accounts.map((candidate) => ({
    value: candidate.id,
    label: getAccountName(candidate),
    description: t('amount.available', { amount: formatMoney(candidate.availableCents) }),
    icon: ACCOUNT_ICONS[candidate.kind],
  }));

  function selectAccount(selectedId: string): void {
    onChange(selectedId);
    setIsOpen(false);
  }

  return {
    selectedOption: options.find(({ value }) => value === account?.id),
    openSheet: accounts.length > 1 ? () => setIsOpen(true) : undefined,
    sheet: (
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <OptionList label={title} options={options} value={account?.id} onChange={selectAccount} />
      </Sheet>
    ),
  };
}

/** The paying account with its available balance. A tap chooses another. */
export function SourceAccountRow(props: SourceAccountProps) {
  const { selectedOption, openSheet, sheet } = useSourceAccountPicker(props);
  if (!selectedOption) return null;

  const { label, description, icon } = selectedOption;
  return (
    <>
      <ListRow title={label} subtitle={description} icon={icon} onPress={openSheet} />
      {sheet}
    </>
  );
}

/** Renders nothing for a user with a single account. */
export function SourceAccountChip(props: SourceAccountProps) {
  const { selectedOption, openSheet, sheet } = useSourceAccountPicker(props);
  if (!selectedOption || !openSheet) return null;

  return (
    <>
      <Chip label={selectedOption.label} icon={selectedOption.icon} className="shrink" onPress={openSheet} />
      {sheet}
    </>
  );
}
