import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Account, ACCOUNT_ICONS, useAccountName, useAccounts } from '@/shared/accounts';
import { invalidateTopics } from '@/shared/api';
import { type PaymentCard, useCards } from '@/shared/cards';
import { IconButton, ListRow, OfflineBanner, QueryView, Screen } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { useMoneyRestriction } from '@/shared/session';

import { CardStack } from '../components/card-stack';
import { CardsSkeleton } from '../components/cards-skeleton';

function AccountSection({ account, cards }: { account: Account; cards: PaymentCard[] }) {
  const { t } = useTranslation('cards');
  const accountName = useAccountName()(account);
  const formatAmount = useMaskedMoneyFormat();
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });

  const addButton = (
    <IconButton
      icon={Plus}
      label={t('addToAccount', { account: accountName })}
      disabledReason={restriction?.message}
      onPress={() => router.push(`/cards/new?accountId=${account.id}`)}
    />
  );

  return (
    <View className={cards.length > 0 ? 'pb-4' : undefined}>
      <ListRow
        title={accountName}
        subtitle={t('available', { amount: formatAmount(account.availableCents) })}
        icon={ACCOUNT_ICONS[account.kind]}
        trailing={addButton}
        hasDivider={cards.length === 0}
      />
      {cards.length > 0 && <CardStack cards={cards} account={account} />}
    </View>
  );
}

function AccountSections({ accounts, cards }: { accounts: Account[]; cards: PaymentCard[] }) {
  return accounts
    .map((account) => ({ account, cards: cards.filter(({ accountId }) => accountId === account.id) }))
    .sort((first, second) => Math.sign(second.cards.length) - Math.sign(first.cards.length))
    .map((section) => <AccountSection key={section.account.id} {...section} />);
}

export function CardsByAccountScreen() {
  const { t } = useTranslation('cards');
  const cardsQuery = useCards();
  const accountsQuery = useAccounts();

  return (
    <Screen title={t('byAccount')} onRefresh={() => invalidateTopics(['cards', 'accounts'])}>
      <OfflineBanner query={cardsQuery} />
      <QueryView query={cardsQuery} skeleton={<CardsSkeleton />}>
        {(cards) => (
          <QueryView query={accountsQuery} skeleton={<CardsSkeleton />}>
            {(accounts) => <AccountSections accounts={accounts} cards={cards} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
