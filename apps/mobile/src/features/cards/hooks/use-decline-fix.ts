import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { PaymentCard } from '@/shared/cards';
import { useCurrentUser } from '@/shared/session';

import type { CardPurchase } from '../api/queries';
import { useCardAccount } from './use-card-account';

export interface DeclineFix {
  label: string;
  onPress: () => void;
}

/** Returns a function that gives the action that lets a declined purchase pass, or null once its cause is gone. */
export function useDeclineFix(
  card: PaymentCard,
  onUnfreeze: () => void,
): (purchase: CardPurchase) => DeclineFix | null {
  const { t } = useTranslation('cards');
  const { status: userStatus } = useCurrentUser();
  const account = useCardAccount(card);
  const buildLink = (label: string, path: string) => ({ label, onPress: () => router.navigate(path) });

  return ({ declineReason, amountCents }) => {
    switch (declineReason) {
      case 'limit_exceeded': {
        const isOverLimit = card.spentThisMonthCents + amountCents > (card.monthlyLimitCents ?? Infinity);
        return isOverLimit ? buildLink(t('fixes.raiseLimit'), `/cards/${card.id}/limit`) : null;
      }
      case 'insufficient_funds': {
        if (!account || account.availableCents >= amountCents || account.kind === 'salary') return null;
        return buildLink(t('fixes.addMoney'), account.kind === 'main' ? '/receive' : `/accounts/${account.id}/deposit`);
      }
      case 'card_frozen':
        return card.status === 'frozen' ? { label: t('fixes.unfreeze'), onPress: onUnfreeze } : null;
      case 'card_inactive':
        return card.status === 'shipped' ? buildLink(t('fixes.activate'), `/cards/${card.id}/activate`) : null;
      case 'user_blocked':
        return userStatus === 'blocked' ? buildLink(t('fixes.openChat'), '/chat') : null;
      default:
        return null;
    }
  };
}
