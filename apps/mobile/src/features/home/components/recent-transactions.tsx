import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, QueryFallback, SectionHeader } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';
import { TransactionRow, useTransactions } from '@/shared/transactions';

const RECENT_TRANSACTION_COUNT = 8;

export function RecentTransactions() {
  const { t } = useTranslation('home');
  // The whole first page is cached, which gives the statement a history to show offline.
  const transactions = useTransactions();
  const canReceive = useMoneyRestriction({ ignore: ['offline', 'pinLocked'] }) === null;
  const receiveAction = { label: t('transactions.emptyAction'), onPress: () => router.push('/receive') };
  const items = transactions.items?.slice(0, RECENT_TRANSACTION_COUNT);

  return (
    <View>
      <SectionHeader
        title={t('transactions.title')}
        action={{ label: t('transactions.seeAll'), onPress: () => router.push('/statement') }}
      />
      {!items && <QueryFallback query={transactions} isCompact />}
      {items?.length === 0 && (
        <EmptyState
          icon={ReceiptText}
          title={t('transactions.emptyTitle')}
          action={canReceive ? receiveAction : undefined}
          isCompact
        />
      )}
      {items?.map((transaction, index) => (
        <TransactionRow key={transaction.id} transaction={transaction} hasDivider={index < items.length - 1} />
      ))}
    </View>
  );
}
