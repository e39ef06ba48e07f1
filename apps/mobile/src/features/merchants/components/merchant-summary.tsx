import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, DetailRow, IconCircle, SectionHeader, Text } from '@/shared/components/ui';

import type { MerchantDetail } from '../api/types';
import { CATEGORY_ICONS } from '../lib/categories';
import { AccreditationBadge } from './accreditation-badge';
import { MerchantQrCard } from './merchant-qr-card';

/** Everything on a merchant's screen above the list of payments. */
export function MerchantSummary({ detail }: { detail: MerchantDetail }) {
  const { t } = useTranslation('merchants');
  const { merchant, paymentCount, totalCents } = detail;

  return (
    <View className="gap-4 pt-1">
      <View className="flex-row items-center gap-4">
        <IconCircle icon={CATEGORY_ICONS[merchant.category]} tone="primary" size={64} />
        <View className="flex-1 gap-1">
          <Text variant="title" role="heading">
            {merchant.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text color="mutedText">{t(`categories.${merchant.category}`)}</Text>
            <AccreditationBadge isAccredited={merchant.isAccredited} />
          </View>
        </View>
      </View>

      <View>
        <DetailRow label={t('merchant.cnpj')} value={merchant.formattedCnpj} />
        <DetailRow label={t('merchant.address')} value={`${merchant.address}\n${merchant.city}, ${merchant.state}`} />
      </View>
      {merchant.isAccredited && <MerchantQrCard detail={detail} />}

      <View>
        <SectionHeader title={t('payments.title')} />
        {paymentCount > 0 && (
          <View
            accessible
            className="mb-1 flex-row flex-wrap items-center justify-between gap-x-3 rounded-field bg-muted px-3.5 py-3"
          >
            <Text color="mutedText">{t('payments.total', { count: paymentCount })}</Text>
            <Amount cents={totalCents} variant="heading" />
          </View>
        )}
      </View>
    </View>
  );
}
