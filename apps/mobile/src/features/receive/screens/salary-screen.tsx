import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { useAccounts } from '@/shared/accounts';
import { invalidateTopics } from '@/shared/api';
import { OfflineBanner, QueryView, Screen, showToast, SwitchRow } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import { useSalaryAccount, useSetAutomaticTransfer } from '../api/salary';
import { RestrictedState } from '../components/missing-key-state';
import { SalaryBalance } from '../components/salary-balance';
import { SalaryBankDetails } from '../components/salary-bank-details';
import { useReceivingRestriction } from '../hooks/use-receiving-restriction';

function AutomaticTransferRow({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation('receive');
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const { mutate, isPending, variables } = useSetAutomaticTransfer();

  return (
    <SwitchRow
      icon={Repeat}
      title={t('salary.automatic')}
      subtitle={t('salary.automaticHint')}
      value={isPending ? variables : isEnabled}
      disabledReason={restriction?.message}
      onChange={(value) => mutate(value, { onError: (error) => showToast(error.message, { kind: 'error' }) })}
    />
  );
}

function SalaryAccountContent() {
  const query = useSalaryAccount();
  const account = useAccounts().data?.find(({ kind }) => kind === 'salary');

  return (
    <QueryView query={query}>
      {(salaryAccount) => (
        <>
          <OfflineBanner query={query} />
          {account && <SalaryBalance account={account} />}
          <SalaryBankDetails salaryAccount={salaryAccount} />
          <AutomaticTransferRow isEnabled={salaryAccount.isAutomaticTransferEnabled} />
        </>
      )}
    </QueryView>
  );
}

export function SalaryScreen() {
  const { t } = useTranslation('receive');
  const restriction = useReceivingRestriction();

  return (
    <Screen title={t('salary.title')} className="gap-3" onRefresh={() => invalidateTopics(['pix', 'accounts'])}>
      {restriction?.reason === 'notApproved' ? (
        <RestrictedState message={restriction.message} />
      ) : (
        <SalaryAccountContent />
      )}
    </Screen>
  );
}
