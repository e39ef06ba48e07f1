import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type Account, useMainAccount } from '@/shared/accounts';
import { Banner, Button, Card, LargeAmount, showToast, Text } from '@/shared/components/ui';
import { playHaptic } from '@/shared/lib/haptics';
import { useMoneyRestriction } from '@/shared/session';

import { useMoveWholeBalance } from '../api/salary';

export function SalaryBalance({ account }: { account: Account }) {
  const { t } = useTranslation('receive');
  const mainAccount = useMainAccount();
  const restriction = useMoneyRestriction();
  const moveBalance = useMoveWholeBalance();

  function confirmMove(): void {
    playHaptic('success');
    showToast(t('salary.moved'), { kind: 'success' });
  }

  return (
    <Card className="pb-1">
      <Text variant="caption">{t('salary.balance')}</Text>
      <LargeAmount cents={account.availableCents} isBalance />
      {moveBalance.error && <Banner tone="danger" message={moveBalance.error.message} className="mt-2" />}
      {mainAccount && account.availableCents > 0 && (
        <Button
          label={t('salary.move')}
          className="mt-3"
          isLoading={moveBalance.isPending}
          disabledReason={restriction?.message}
          onPress={() =>
            moveBalance.mutate({ source: account, destinationAccountId: mainAccount.id }, { onSuccess: confirmMove })
          }
        />
      )}
      <Button
        label={t('salary.statement')}
        variant="text"
        className="mt-1"
        onPress={() => router.push(`/statement?accountId=${account.id}`)}
      />
    </Card>
  );
}
