import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ACCOUNT_ICONS, useAccountName, type Account } from '@/shared/accounts';
import { Amount, Card, Icon, ProgressBar, Text, Touchable } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { formatCompactMoney } from '@/shared/lib/money';

function GoalProgress({ balanceCents, goalCents }: { balanceCents: number; goalCents: number }) {
  const { t } = useTranslation('home');
  const formatAmount = useMaskedMoneyFormat(formatCompactMoney);
  const percentage = Math.floor((100 * balanceCents) / goalCents);
  const isReached = percentage >= 100;
  const label = isReached
    ? t('subAccounts.goalReached')
    : t('subAccounts.goalProgress', { percentage, goal: formatAmount(goalCents) });

  return (
    <View className="gap-1.5">
      <ProgressBar progress={balanceCents / goalCents} label={label} color={isReached ? 'success' : 'primary'} />
      <Text variant="caption" numberOfLines={2}>
        {label}
      </Text>
    </View>
  );
}

interface SubAccountCardProps {
  account: Account;
  cardLast4?: string | null;
}

export function SubAccountCard({ account, cardLast4 }: SubAccountCardProps) {
  const { t } = useTranslation('home');
  const getAccountName = useAccountName();
  const { id, kind, balanceCents, goalCents } = account;

  return (
    <Touchable className="grow" onPress={() => router.push(kind === 'salary' ? '/receive/salary' : `/accounts/${id}`)}>
      <Card className="min-h-[118px] grow justify-between gap-1.5">
        <View className="gap-1.5">
          <View className="flex-row items-center gap-2">
            <Icon icon={ACCOUNT_ICONS[kind]} color="primary" size={17} />
            <Text variant="label" numberOfLines={1} className="flex-1">
              {getAccountName(account)}
            </Text>
          </View>
          <Amount cents={balanceCents} variant="heading" />
        </View>
        {goalCents ? (
          <GoalProgress balanceCents={balanceCents} goalCents={goalCents} />
        ) : (
          <Text variant="caption" numberOfLines={2}>
            {cardLast4 ? t('subAccounts.card', { last4: cardLast4 }) : t(`subAccounts.kinds.${kind}`)}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}
