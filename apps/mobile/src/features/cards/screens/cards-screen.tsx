import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Account, useAccounts } from '@/shared/accounts';
import { cardListQuery, type PaymentCard } from '@/shared/cards';
import { IconButton, OfflineBanner, QueryView, Screen } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import { CardCarousel } from '../components/card-carousel';
import { CardOptionsSheet } from '../components/card-options-sheet';
import { CardOverview } from '../components/card-overview';
import { CardsSkeleton } from '../components/cards-skeleton';
import { NoCards } from '../components/no-cards';
import { ShortfallBanner } from '../components/shortfall-banner';

function sortByAccount(cards: PaymentCard[] = [], accounts: Account[] = []): PaymentCard[] {
  const getAccountIndex = ({ accountId }: PaymentCard) => accounts.findIndex(({ id }) => id === accountId);
  return [...cards].sort((first, second) => getAccountIndex(first) - getAccountIndex(second));
}

function HeaderActions({ cardCount, onOpenOptions }: { cardCount: number; onOpenOptions: () => void }) {
  const { t } = useTranslation('cards');
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });

  return (
    <>
      {cardCount > 1 && (
        <IconButton icon={Layers} label={t('byAccount')} onPress={() => router.push('/cards/by-account')} />
      )}
      <IconButton icon={Ellipsis} label={t('options.title')} onPress={onOpenOptions} />
      <IconButton
        icon={Plus}
        label={t('order.title')}
        variant="secondary"
        disabledReason={restriction?.message}
        className="mr-2"
        onPress={() => router.push('/cards/new')}
      />
    </>
  );
}

export function CardsScreen() {
  const { t } = useTranslation('cards');
  const { cardId } = useLocalSearchParams<{ cardId?: string }>();
  const query = useQuery(cardListQuery);
  const cards = sortByAccount(query.data?.items, useAccounts().data);
  const card = cards.find(({ id }) => id === cardId) ?? cards[0];
  const [optionsCard, setOptionsCard] = useState<PaymentCard | null>(null);
  const navigation = useNavigation();

  // A scroll can end after another screen has opened, and `router.setParams` would then change that screen's card.
  function selectCard(selectedCardId: string): void {
    if (navigation.isFocused()) router.setParams({ cardId: selectedCardId });
  }

  const banners = (
    <>
      <OfflineBanner query={query} className="mb-3" />
      <ShortfallBanner purchase={query.data?.unpaidPurchase ?? null} />
    </>
  );

  return (
    <>
      {card ? (
        <Screen
          isTab
          title={t('title')}
          layout="list"
          actions={<HeaderActions cardCount={cards.length} onOpenOptions={() => setOptionsCard(card)} />}
        >
          <CardOverview
            card={card}
            header={
              <>
                {banners}
                <CardCarousel cards={cards} selectedCard={card} onSelect={selectCard} />
              </>
            }
          />
        </Screen>
      ) : (
        <Screen isTab title={t('title')} onRefresh={query.refetch}>
          {banners}
          <QueryView query={query} skeleton={<CardsSkeleton />}>
            {() => <NoCards />}
          </QueryView>
        </Screen>
      )}
      {optionsCard && <CardOptionsSheet card={optionsCard} onClose={() => setOptionsCard(null)} />}
    </>
  );
}
