import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccounts } from '@/shared/accounts';
import { invalidateTopics } from '@/shared/api';
import {
  EmptyState,
  IconButton,
  ListSkeleton,
  OfflineBanner,
  PaginatedList,
  Screen,
  SectionHeader,
} from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';
import { TransactionRow, useTransactions } from '@/shared/transactions';

import { DeleteSheet } from '../components/delete-sheet';
import { SubAccountRoute } from '../components/sub-account-route';
import { SubAccountSummary } from '../components/sub-account-summary';
import type { SubAccount } from '../lib/sub-account-schema';

function SubAccountDetails({ account }: { account: SubAccount }) {
  const { t } = useTranslation('subAccounts');
  const accounts = useAccounts();
  const transactions = useTransactions({ accountId: account.id });
  const disabledReason = useMoneyRestriction({ ignore: ['pinLocked'] })?.message;
  const [isDeleting, setIsDeleting] = useState(false);

  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label={t('edit.title')}
        disabledReason={disabledReason}
        onPress={() => router.push(`/accounts/${account.id}/edit`)}
      />
      <IconButton
        icon={Trash2}
        label={t('actions.delete')}
        disabledReason={disabledReason}
        onPress={() => setIsDeleting(true)}
      />
    </>
  );
  const header = (
    <View className="pt-1">
      <OfflineBanner query={accounts} className="mb-3" />
      <SubAccountSummary account={account} />
      <SectionHeader
        title={t('statement.title')}
        action={{ label: t('statement.open'), onPress: () => router.push(`/statement?accountId=${account.id}`) }}
        className="mt-3"
      />
    </View>
  );

  return (
    <Screen title={account.name} layout="list" actions={actions}>
      <PaginatedList
        query={transactions}
        header={header}
        renderItem={(transaction) => <TransactionRow transaction={transaction} />}
        skeleton={<ListSkeleton rowCount={3} />}
        empty={<EmptyState isCompact icon={ArrowLeftRight} title={t('statement.empty')} />}
        onRefresh={() => invalidateTopics(['accounts', 'transactions', 'cards'])}
      />
      {isDeleting && <DeleteSheet account={account} onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}

export function SubAccountScreen() {
  return <SubAccountRoute>{(account) => <SubAccountDetails account={account} />}</SubAccountRoute>;
}
