import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAccounts, type Account } from '@/shared/accounts';
import { useCards } from '@/shared/cards';
import { Carousel, ListRow, SectionHeader, Skeleton, SkeletonGroup } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';
import { useMoneyRestriction } from '@/shared/session';

import { useHasTransactions } from '../api/use-has-transactions';
import { SubAccountCard } from './sub-account-card';

const MIN_CARD_WIDTH = 158;
const CARD_PADDING = 34;
const AMOUNT_CHARACTER_WIDTH = 10;

function SubAccountCarousel({ accounts }: { accounts: Account[] }) {
  const { fontScale } = useWindowDimensions();
  const { data: cards } = useCards();
  const findCardLast4 = ({ id }: Account) => cards?.find((card) => card.accountId === id && card.last4)?.last4;
  const amountLength = Math.max(...accounts.map(({ balanceCents }) => formatMoney(balanceCents).length));
  const cardWidth = Math.max(MIN_CARD_WIDTH, CARD_PADDING + amountLength * AMOUNT_CHARACTER_WIDTH);

  return (
    <Carousel
      items={accounts}
      itemWidth={cardWidth * Math.min(fontScale, 1.8)}
      getKey={(account) => account.id}
      renderItem={(account) => <SubAccountCard account={account} cardLast4={findCardLast4(account)} />}
    />
  );
}

export function SubAccounts() {
  const { t } = useTranslation('home');
  const { data: accounts, isError } = useAccounts();
  const hasSalaryDeposit = useHasTransactions(accounts?.find(({ kind }) => kind === 'salary'));
  const disabledReason = useMoneyRestriction({ ignore: ['pinLocked'] })?.message;
  const openCreation = () => router.push('/accounts/new');

  if (!accounts) {
    return isError ? null : (
      <SkeletonGroup className="flex-row gap-2.5 pt-11">
        <Skeleton className="h-[118px] flex-1 rounded-card" />
        <Skeleton className="h-[118px] flex-1 rounded-card" />
      </SkeletonGroup>
    );
  }

  const subAccounts = accounts.filter(({ kind }) => (kind === 'salary' ? hasSalaryDeposit : kind !== 'main'));
  return (
    <View>
      <SectionHeader
        title={t('subAccounts.title')}
        action={{ label: t('subAccounts.create'), onPress: openCreation, disabledReason }}
      />
      {subAccounts.length > 0 ? (
        <SubAccountCarousel accounts={subAccounts} />
      ) : (
        <ListRow
          icon={Target}
          tone="primary"
          title={t('subAccounts.emptyTitle')}
          subtitle={t('subAccounts.emptyDescription')}
          hasDivider={false}
          disabledReason={disabledReason}
          onPress={openCreation}
        />
      )}
    </View>
  );
}
