import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen } from '@/shared/components/ui';

/** The header that every step of Withdraw shares. */
export function WithdrawFrame({ actions, ...props }: ComponentProps<typeof Screen>) {
  const { t } = useTranslation('withdrawals');

  return (
    <Screen
      title={t('title')}
      actions={
        <>
          {actions}
          <IconButton icon={History} label={t('history.title')} onPress={() => router.push('/withdraw/history')} />
        </>
      }
      {...props}
    />
  );
}
