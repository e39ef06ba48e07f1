import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ACCOUNT_ICONS } from '@/shared/accounts';
import { CardRow, openCard, useCards } from '@/shared/cards';
import {
  Button,
  Icon,
  type IconComponent,
  LargeAmount,
  ListRow,
  ListSkeleton,
  QueryView,
  SectionHeader,
  Text,
} from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { useMoneyRestriction } from '@/shared/session';

import type { SubAccount } from '../lib/sub-account-schema';
import { GoalProgress } from './goal-progress';

function IconCaption({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} color="mutedText" size={15} />
      <Text variant="caption" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function MovementButtons({ account }: { account: SubAccount }) {
  const { t } = useTranslation('subAccounts');
  const restriction = useMoneyRestriction();

  return (
    <View className="flex-row gap-2.5">
      <Button
        label={t('actions.deposit')}
        icon={Plus}
        className="flex-1"
        disabledReason={restriction?.message}
        onPress={() => router.push(`/accounts/${account.id}/deposit`)}
      />
      <Button
        label={t('actions.withdraw')}
        icon={Minus}
        variant="secondary"
        className="flex-1"
        disabledReason={restriction?.message ?? (account.availableCents === 0 ? t('nothingToWithdraw') : null)}
        onPress={() => router.push(`/accounts/${account.id}/withdraw`)}
      />
    </View>
  );
}

function LinkedCards({ account }: { account: SubAccount }) {
  const { t } = useTranslation('subAccounts');
  const query = useCards();
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const cards = query.data?.filter(({ accountId }) => accountId === account.id) ?? [];

  const createCardRow = (
    <ListRow
      icon={CreditCard}
      tone="primary"
      title={t('card.create')}
      subtitle={t('card.hint')}
      disabledReason={restriction?.message}
      onPress={() => router.push(`/cards/new?accountId=${account.id}`)}
    />
  );
  const cardRows = cards.map((card) => (
    <CardRow key={card.id} card={card} accountKind={account.kind} onPress={() => openCard(card.id)} />
  ));

  return (
    <View>
      <SectionHeader title={t('card.title', { count: Math.max(cards.length, 1) })} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />} isCompact>
        {() => (cards.length > 0 ? cardRows : createCardRow)}
      </QueryView>
    </View>
  );
}

export function SubAccountSummary({ account }: { account: SubAccount }) {
  const { t } = useTranslation('subAccounts');
  const formatAmount = useMaskedMoneyFormat();

  return (
    <View className="gap-4">
      <View className="gap-0.5">
        <IconCaption icon={ACCOUNT_ICONS[account.kind]} text={t(`balanceLabels.${account.kind}`)} />
        <LargeAmount cents={account.balanceCents} isBalance />
        {account.heldCents > 0 && (
          <IconCaption icon={Lock} text={t('held', { amount: formatAmount(account.heldCents) })} />
        )}
      </View>
      {account.goalCents !== null && <GoalProgress account={account} goalCents={account.goalCents} />}
      <MovementButtons account={account} />
      <LinkedCards account={account} />
    </View>
  );
}
