import { View } from 'react-native';

import { ACCOUNT_ICONS, useAccountName, useAccounts } from '@/shared/accounts';
import type { PaymentCard } from '@/shared/cards';
import { Carousel, Icon, PageIndicator, Text } from '@/shared/components/ui';
import { playHaptic } from '@/shared/lib/haptics';

import { useCardAccount } from '../hooks/use-card-account';
import { useCardSize } from '../hooks/use-card-size';
import { CardFace } from './card-face';

const MAX_INDICATOR_DOT_COUNT = 8;

interface CardCarouselProps {
  cards: PaymentCard[];
  selectedCard: PaymentCard;
  onSelect: (cardId: string) => void;
}

export function CardCarousel({ cards, selectedCard, onSelect }: CardCarouselProps) {
  const { width } = useCardSize();
  const { data: accounts } = useAccounts();
  const selectedAccount = useCardAccount(selectedCard);
  const getAccountName = useAccountName();
  const selectedIndex = cards.indexOf(selectedCard);

  function selectIndex(index: number): void {
    const card = cards[index];
    if (!card || card === selectedCard) return;
    playHaptic('selection');
    onSelect(card.id);
  }

  return (
    <View>
      <Carousel
        items={cards}
        itemWidth={width}
        getKey={({ id }) => id}
        renderItem={(card) => <CardFace card={card} account={accounts?.find(({ id }) => id === card.accountId)} />}
        selectedIndex={selectedIndex}
        onSelectIndex={selectIndex}
      />
      <View className="min-h-10 flex-row items-center gap-1.5 px-1">
        {selectedAccount && <Icon icon={ACCOUNT_ICONS[selectedAccount.kind]} color="mutedText" size={15} />}
        <Text variant="caption" weight="semibold" numberOfLines={1} className="flex-1">
          {selectedAccount && getAccountName(selectedAccount)}
        </Text>
        {cards.length <= MAX_INDICATOR_DOT_COUNT ? (
          <PageIndicator count={cards.length} selectedIndex={selectedIndex} />
        ) : (
          <Text variant="caption" isTabular>{`${selectedIndex + 1}/${cards.length}`}</Text>
        )}
      </View>
    </View>
  );
}
