import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, Text } from '@/shared/components/ui';

import type { Merchant } from '../api/types';
import { CATEGORY_ICONS } from '../categories';
import { AccreditationBadge } from './accreditation-badge';

/** Who receives the payment, as the server knows them. The badge moves below the name when they do not fit a line. */
export function PayeeRow({ merchant }: { merchant: Merchant }) {
  const { t } = useTranslation('merchants');

  return (
    <View accessible className="flex-row items-center gap-3 border-b border-border py-2.5">
      <IconCircle icon={CATEGORY_ICONS[merchant.category]} tone="primary" />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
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
