import { useTranslation } from 'react-i18next';

import type { PaymentCard } from './queries';

/** Returns a function that gives "Virtual •••• 7305", or the kind alone while the digits are unknown. */
export function useCardName(): (card: Pick<PaymentCard, 'kind' | 'last4'>) => string {
  const { t } = useTranslation('cardNames');
  return ({ kind, last4 }) => (last4 ? `${t(`kinds.${kind}`)} •••• ${last4}` : t(`kinds.${kind}`));
}
