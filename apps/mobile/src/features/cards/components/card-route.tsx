import { useLocalSearchParams } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type PaymentCard, useCards } from '@/shared/cards';
import { EmptyState, navigateBack, QueryView, Screen } from '@/shared/components/ui';

interface CardRouteProps {
  title: string;
  children: (card: PaymentCard) => ReactNode;
}

/** Renders the screen of the card that the route names, or else its loading, error or missing state. */
export function CardRoute({ title, children }: CardRouteProps) {
  const { t } = useTranslation(['cards', 'common']);
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const cards = useCards();
  const card = cards.data?.find(({ id }) => id === cardId);
  if (card) return children(card);

  const backAction = { label: t('common:actions.back'), onPress: navigateBack };
  return (
    <Screen title={title}>
      <QueryView query={cards}>
        {() => <EmptyState icon={CreditCard} title={t('missing')} action={backAction} />}
      </QueryView>
    </Screen>
  );
}
