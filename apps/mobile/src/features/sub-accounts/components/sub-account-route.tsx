import { useLocalSearchParams } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccounts } from '@/shared/accounts';
import { EmptyState, navigateBack, QueryView, Screen, Skeleton, SkeletonGroup } from '@/shared/components/ui';

import { isSubAccount, type SubAccount } from '../lib/sub-account-schema';

const skeleton = (
  <SkeletonGroup className="gap-4">
    <Skeleton className="h-4 w-24 rounded-full" />
    <Skeleton className="h-10 w-48 rounded-field" />
    <Skeleton className="h-28 rounded-card" />
  </SkeletonGroup>
);

/** Renders the screen of the sub-account that the route names, or else its loading, error or missing state. */
export function SubAccountRoute({ children }: { children: (account: SubAccount) => ReactNode }) {
  const { t } = useTranslation(['subAccounts', 'common']);
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  const accounts = useAccounts();
  const account = accounts.data?.filter(isSubAccount).find(({ id }) => id === accountId);
  if (account) return children(account);

  const backAction = { label: t('common:actions.back'), onPress: navigateBack };
  return (
    <Screen title={t('title')}>
      <QueryView query={accounts} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon={Wallet}
            title={t('missing.title')}
            description={t('missing.description')}
            action={backAction}
          />
        )}
      </QueryView>
    </Screen>
  );
}
