import { queryOptions, useQuery } from '@tanstack/react-query';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Landmark from 'lucide-react-native/icons/landmark';
import Target from 'lucide-react-native/icons/target';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '@/shared/api';
import type { IconComponent } from '@/shared/components/ui';

export type Account = Schemas['AccountResponse'];

export const ACCOUNT_ICONS: Record<Account['kind'], IconComponent> = {
  main: Landmark,
  salary: BriefcaseBusiness,
  personal: Wallet,
  goal: Target,
  family: UsersRound,
};

export const accountListQuery = queryOptions({ queryKey: ['accounts'], queryFn: () => api.get('/accounts') });

export function useAccounts() {
  return useQuery({ ...accountListQuery, select: ({ items }) => items });
}

export function useMainAccount(): Account | undefined {
  return useAccounts().data?.find(({ kind }) => kind === 'main');
}

export function useAccountName(): (account: Pick<Account, 'kind' | 'name'>) => string {
  const { t } = useTranslation('accountNames');
  return ({ kind, name }) => (kind === 'main' || kind === 'salary' ? t(kind) : name);
}
