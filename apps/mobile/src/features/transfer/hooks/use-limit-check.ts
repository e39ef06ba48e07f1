import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@/shared/lib/money';

import { limitListQuery } from '../api/limit-queries';

/** Returns a check that states an exceeded limit before the PIN. The server makes the binding one. */
export function useLimitCheck(): (amountCents: number) => string | undefined {
  const { t } = useTranslation('transfer', { keyPrefix: 'limits' });
  const { data } = useQuery(limitListQuery);
  const [lowestLimit] = (data?.items ?? [])
    .filter((limit) => limit.isActive)
    .sort((first, second) => first.remainingCents - second.remainingCents);

  return (amountCents) => {
    if (!lowestLimit || amountCents <= lowestLimit.remainingCents) return undefined;
    return t(`${lowestLimit.period}.exceeded`, { amount: formatMoney(lowestLimit.remainingCents) });
  };
}

/** Returns a check against the highest limit that anyone can have, which also bounds a payable request. */
export function useMaximumLimitCheck(): (amountCents: number) => string | undefined {
  const { t } = useTranslation('transfer', { keyPrefix: 'limits' });
  const maximumCents = useQuery(limitListQuery).data?.maximumLimitCents ?? Infinity;

  return (amountCents) =>
    amountCents > maximumCents ? t('maximum', { amount: formatMoney(maximumCents) }) : undefined;
}
