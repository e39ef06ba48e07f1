import { useTranslation } from 'react-i18next';

import { navigateBack, showToast } from '@/shared/components/ui';

import { useUpdateSubAccount } from '../api/mutations';
import { SubAccountForm } from '../components/sub-account-form';
import { SubAccountRoute } from '../components/sub-account-route';
import { type SubAccount, type SubAccountValues, toRequestBody } from '../lib/sub-account-schema';

function EditForm({ account }: { account: SubAccount }) {
  const { t } = useTranslation(['subAccounts', 'common']);
  const updateSubAccount = useUpdateSubAccount(account.id);

  async function saveSubAccount(values: SubAccountValues): Promise<void> {
    await updateSubAccount.mutateAsync(toRequestBody(values));
    showToast(t('edit.done'), { kind: 'success' });
    navigateBack();
  }

  return (
    <SubAccountForm
      title={t('edit.title')}
      submitLabel={t('common:actions.save')}
      account={account}
      onSubmit={saveSubAccount}
    />
  );
}

export function EditSubAccountScreen() {
  return <SubAccountRoute>{(account) => <EditForm account={account} />}</SubAccountRoute>;
}
