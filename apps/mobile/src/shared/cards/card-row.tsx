import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/shared/accounts';
import { BrandMark, ListRow } from '@/shared/components/ui';
import { brandColors } from '@/shared/theme';

import { CARD_GRADIENTS, FROZEN_GRADIENT, GRADIENT_DIRECTION } from './card-gradients';
import type { PaymentCard } from './queries';
import { useCardName } from './use-card-name';

/** Leaves any pushed screens and shows the card in the Cards tab. */
export function openCard(cardId: string): void {
  router.dismissTo({ pathname: '/cards', params: { cardId } });
}

interface CardRowProps {
  card: PaymentCard;
  accountKind: Account['kind'];
  onPress?: () => void;
}

export function CardRow({ card, accountKind, onPress }: CardRowProps) {
  const { t } = useTranslation('cardNames');
  const getCardName = useCardName();

  const thumbnail = (
    <LinearGradient
      colors={card.status === 'frozen' ? FROZEN_GRADIENT : CARD_GRADIENTS[accountKind]}
      {...GRADIENT_DIRECTION}
      style={{ width: 44, height: 30, borderRadius: 6, padding: 5 }}
    >
      <BrandMark size={11} dotColor={brandColors.onGradient} />
    </LinearGradient>
  );

  return (
    <ListRow
      title={getCardName(card)}
      subtitle={`${card.holderName} · ${t(`statuses.${card.status}`)}`}
      leading={thumbnail}
      onPress={onPress}
    />
  );
}
