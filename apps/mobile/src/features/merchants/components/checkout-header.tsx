import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailRow, IconCircle, Text } from '@/shared/components/ui';

import type { Checkout, Merchant } from '../api/types';
import { CATEGORY_ICONS } from '../lib/categories';
import { AccreditationBadge } from './accreditation-badge';

/** Who receives the payment, as the server knows them. The badge moves below the name when they do not fit a line. */
function PayeeRow({ merchant }: { merchant: Merchant }) {
  const { t } = useTranslation('merchants');

  return (
    <View accessible className="flex-row items-center gap-3 border-b border-border py-2.5">
      <IconCircle icon={CATEGORY_ICONS[merchant.category]} tone="primary" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <Text variant="label" numberOfLines={2} className="shrink">
            {merchant.name}
          </Text>
          <AccreditationBadge isAccredited={merchant.isAccredited} />
        </View>
        <Text variant="caption">
          {t(`categories.${merchant.category}`)} · {t('merchant.cnpj')} {merchant.formattedCnpj}
        </Text>
      </View>
    </View>
  );
}

export function CheckoutHeader({ checkout: { merchant, amountCents, orderReference } }: { checkout: Checkout }) {
  const { t } = useTranslation('merchants');

  return (
    <View>
      <PayeeRow merchant={merchant} />
      {orderReference !== null && <DetailRow label={t('checkout.order')} value={orderReference} />}
      {amountCents !== null && <DetailRow label={t('checkout.amount')} value={t('checkout.fixedAmount')} />}
    </View>
  );
}
