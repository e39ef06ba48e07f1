import Hourglass from 'lucide-react-native/icons/hourglass';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidateTopics } from '@/shared/api';
import { isBeingIssued, type PaymentCard } from '@/shared/cards';
import { Banner, EmptyState, ListSkeleton, PaginatedList, SectionHeader } from '@/shared/components/ui';

import { useCardPurchases } from '../api/queries';
import { useDeclineFix } from '../hooks/use-decline-fix';
import { CardControls } from './card-controls';
import { DeliveryTimeline } from './delivery-timeline';
import { MonthlySpending } from './monthly-spending';
import { PurchaseRow } from './purchase-row';
import { PurchaseSheet } from './purchase-sheet';
import { UnfreezeSheet } from './unfreeze-sheet';

function CardPanel({ card, onUnfreeze }: { card: PaymentCard; onUnfreeze: () => void }) {
  const { t } = useTranslation('cards');
  if (isBeingIssued(card)) return <Banner icon={Hourglass} tone="primary" message={t('issuing')} />;
  if (!card.activatedAt) return <DeliveryTimeline card={card} />;

  return (
    <View className="gap-5">
      <CardControls card={card} onUnfreeze={onUnfreeze} />
      <MonthlySpending card={card} />
    </View>
  );
}

/** The selected card's controls and purchases, which scroll together with `header`. */
export function CardOverview({ card, header }: { card: PaymentCard; header: ReactNode }) {
  const { t } = useTranslation('cards');
  const purchases = useCardPurchases(card.id);
  const [isUnfreezing, setIsUnfreezing] = useState(false);
  const [openPurchaseId, setOpenPurchaseId] = useState<string | null>(null);
  const startUnfreezing = () => setIsUnfreezing(true);
  const findFix = useDeclineFix(card, startUnfreezing);
  const openPurchase = purchases.items?.find(({ id }) => id === openPurchaseId);
  const hasPurchaseSection = card.activatedAt !== null || Boolean(purchases.items?.length);

  return (
    <>
      <PaginatedList
        query={purchases}
        header={
          <View className="pt-1">
            {header}
            {/* The key discards revealed secrets when another card is selected. */}
            <CardPanel key={card.id} card={card} onUnfreeze={startUnfreezing} />
            {hasPurchaseSection && <SectionHeader title={t('purchases.title')} className="mt-3" />}
          </View>
        }
        renderItem={(purchase) => (
          <PurchaseRow purchase={purchase} fix={findFix(purchase)} onPress={() => setOpenPurchaseId(purchase.id)} />
        )}
        skeleton={hasPurchaseSection && <ListSkeleton rowCount={3} />}
        empty={hasPurchaseSection ? <EmptyState isCompact icon={ShoppingBag} title={t('purchases.empty')} /> : <View />}
        onRefresh={() => invalidateTopics(['cards', 'accounts'])}
      />
      {openPurchase && (
        <PurchaseSheet purchase={openPurchase} fix={findFix(openPurchase)} onClose={() => setOpenPurchaseId(null)} />
      )}
      {isUnfreezing && <UnfreezeSheet cardId={card.id} onClose={() => setIsUnfreezing(false)} />}
    </>
  );
}
