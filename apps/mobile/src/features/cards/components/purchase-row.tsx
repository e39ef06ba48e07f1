import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Icon, ListRow, Text, Touchable } from '@/shared/components/ui';
import { useIsBalanceHidden } from '@/shared/lib/hide-balance';
import { useDateFormat } from '@/shared/lib/use-date-format';
import { formatOriginalAmount } from '@/shared/transactions';

import type { CardPurchase } from '../api/queries';
import type { DeclineFix } from '../hooks/use-decline-fix';
import { getPurchaseIcon } from '../lib/purchase-icon';
import { getPurchaseState, PURCHASE_STATE_COLORS } from '../lib/purchase-state';

function usePurchaseSubtitle(purchase: CardPurchase): string {
  const { t } = useTranslation('cards');
  const { formatTimeOrDay } = useDateFormat();
  const originalAmount = useIsBalanceHidden() ? purchase.originalCurrency : formatOriginalAmount(purchase);
  const time = formatTimeOrDay(purchase.createdAt);

  if (purchase.declineReason) return t(`declineReasons.${purchase.declineReason}`);
  if (!originalAmount) return time;
  return `${originalAmount} · ${purchase.status === 'authorized' ? t('purchase.estimated') : time}`;
}

function PurchaseAmount({ purchase }: { purchase: CardPurchase }) {
  const { t } = useTranslation('cards');
  const state = getPurchaseState(purchase);
  const isCharged = purchase.status === 'authorized' || purchase.status === 'settled';

  return (
    <>
      <Amount cents={isCharged ? -purchase.amountCents : purchase.amountCents} />
      {state !== 'settled' && (
        <Text variant="caption" weight="semibold" color={PURCHASE_STATE_COLORS[state]} className="text-right">
          {t(`purchaseStates.${state}`)}
        </Text>
      )}
    </>
  );
}

interface PurchaseRowProps {
  purchase: CardPurchase;
  fix: DeclineFix | null;
  onPress: () => void;
}

export function PurchaseRow({ purchase, fix, onPress }: PurchaseRowProps) {
  const subtitle = usePurchaseSubtitle(purchase);

  return (
    <View className="border-b border-border">
      <ListRow
        title={purchase.merchantName}
        subtitle={subtitle}
        icon={getPurchaseIcon(purchase)}
        detail={<PurchaseAmount purchase={purchase} />}
        hasDivider={false}
        onPress={onPress}
      />
      {fix && (
        <Touchable className="-mt-3 ml-14 min-h-11 flex-row items-center gap-0.5 self-start" onPress={fix.onPress}>
          <Text variant="caption" weight="bold" color="primary">
            {fix.label}
          </Text>
          <Icon icon={ChevronRight} color="primary" size={15} />
        </Touchable>
      )}
    </View>
  );
}
