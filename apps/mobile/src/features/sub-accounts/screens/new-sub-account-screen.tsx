import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { useAccounts } from '@/shared/accounts';
import { EmptyState, navigateBack, Screen } from '@/shared/components/ui';
import { playHaptic } from '@/shared/lib/haptics';

import { useCreateSubAccount } from '../api/mutations';
import { SubAccountForm } from '../components/sub-account-form';
import { isSubAccount, MAX_SUB_ACCOUNT_COUNT, type SubAccountValues, toRequestBody } from '../lib/sub-account-schema';

export function NewSubAccountScreen() {
  const { t } = useTranslation(['subAccounts', 'common']);
  const subAccountCount = useAccounts().data?.filter(isSubAccount).length ?? 0;
  const createSubAccount = useCreateSubAccount();

  async function saveSubAccount(values: SubAccountValues): Promise<void> {
    const cardHolderName = values.hasCard ? values.holderName : null;
    const account = await createSubAccount.mutateAsync({ ...toRequestBody(values), cardHolderName });
    playHaptic('success');
    router.replace(`/accounts/${account.id}`);
  }

  if (subAccountCount >= MAX_SUB_ACCOUNT_COUNT && createSubAccount.isIdle) {
    return (
      <Screen title={t('create.title')}>
        <EmptyState
          icon={Wallet}
          title={t('create.limitTitle', { maximum: MAX_SUB_ACCOUNT_COUNT })}
          description={t('create.limitDescription')}
          action={{ label: t('common:actions.back'), onPress: navigateBack }}
        />
      </Screen>
    );
  }
  return <SubAccountForm title={t('create.title')} submitLabel={t('create.submit')} onSubmit={saveSubAccount} />;
}
