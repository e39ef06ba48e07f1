import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { accountListQuery } from '@/shared/accounts';
import { getErrorMessage, type Schemas } from '@/shared/api';
import { Banner, Icon, LargeAmount, Skeleton, SkeletonGroup, Text, Touchable } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';

function ReservedFunds({ hold }: { hold: Schemas['HoldTotalResponse'] }) {
  const { t } = useTranslation('home');
  const formatAmount = useMaskedMoneyFormat();
  const { type } = hold;
  const purpose = type === 'withdrawal' || type === 'card' || type === 'bill' || type === 'pix_out' ? type : 'other';

  return (
    <Touchable
      hitSlop={10}
      className="min-h-6 flex-row items-center gap-1.5 self-start"
      onPress={() => router.push(type === 'withdrawal' ? '/withdraw' : `/statement?accountId=${hold.accountId}`)}
    >
      <Icon icon={Lock} color="mutedText" size={14} />
      <Text variant="caption" className="shrink">
        {t(`reserved.${purpose}`, { amount: formatAmount(hold.amountCents) })}
      </Text>
    </Touchable>
  );
}

/** The main account's balance, and what part of it is reserved. */
export function Balance() {
  const { t } = useTranslation('home');
  const formatAmount = useMaskedMoneyFormat();
  const { data, error, refetch } = useQuery(accountListQuery);
  const account = data?.items.find(({ kind }) => kind === 'main');

  if (!account && error) {
    return (
      <Banner
        tone="danger"
        title={t('balance.error')}
        message={getErrorMessage(error)}
        onPress={() => void refetch()}
      />
    );
  }
  if (!account) {
    return (
      <SkeletonGroup className="gap-2.5 py-1">
        <Skeleton className="h-3 w-24 rounded-full" />
        <Skeleton className="h-9 w-48 rounded-field" />
      </SkeletonGroup>
    );
  }

  return (
    <View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">{t('balance.label')}</Text>
        {account.heldCents > 0 && (
          <Text variant="caption">{t('balance.available', { amount: formatAmount(account.availableCents) })}</Text>
        )}
      </View>
      <LargeAmount cents={account.balanceCents} isBalance />
      {data?.holds
        .filter((hold) => hold.accountId === account.id)
        .map((hold) => (
          <ReservedFunds key={hold.type} hold={hold} />
        ))}
    </View>
  );
}
