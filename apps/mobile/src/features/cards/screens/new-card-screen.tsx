import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccounts } from '@/shared/accounts';
import { QueryFallback, Screen } from '@/shared/components/ui';

import { CardOrderForm } from '../components/card-order-form';
import { CardsSkeleton } from '../components/cards-skeleton';

export function NewCardScreen() {
  const { t } = useTranslation('cards');
  const { kind, accountId } = useLocalSearchParams<{ kind?: string; accountId?: string }>();
  const query = useAccounts();
  const accounts = query.data ?? [];
  const initialAccount = accounts.find(({ id }) => id === accountId) ?? accounts[0];

  return initialAccount ? (
    <CardOrderForm
      accounts={accounts}
      initialAccount={initialAccount}
      initialKind={kind === 'physical' ? 'physical' : 'virtual'}
    />
  ) : (
    <Screen title={t('order.title')}>
      <QueryFallback query={query} skeleton={<CardsSkeleton />} />
    </Screen>
  );
}
