import { clsx } from 'clsx';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAddress } from '@/shared/address';
import type { PaymentCard } from '@/shared/cards';
import { Button, DetailRow, Icon, Text } from '@/shared/components/ui';
import { useDateFormat } from '@/shared/lib/use-date-format';
import { useMoneyRestriction } from '@/shared/session';

interface StepProps {
  title: string;
  description?: string | null;
  completedAt: string | null;
  isLast?: boolean;
}

function Step({ title, description, completedAt, isLast = false }: StepProps) {
  const { formatRelativeDay } = useDateFormat();

  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center rounded-full',
            completedAt ? 'bg-primary' : 'border-2 border-border',
          )}
        >
          {completedAt && <Icon icon={Check} color="onPrimary" size={14} />}
        </View>
        {!isLast && (
          <View className={clsx('my-1 w-0.5 flex-1 rounded-full', completedAt ? 'bg-primary' : 'bg-border')} />
        )}
      </View>
      <View className={clsx('flex-1', !isLast && 'min-h-14 pb-4')}>
        <Text variant="label" color={completedAt ? 'text' : 'mutedText'}>
          {title}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {completedAt && <Text variant="caption">{formatRelativeDay(completedAt)}</Text>}
    </View>
  );
}

export function DeliveryTimeline({ card }: { card: PaymentCard }) {
  const { t } = useTranslation('cards');
  const restriction = useMoneyRestriction();
  const { createdAt, shippedAt, activatedAt, deliveryAddress, trackingCode } = card;
  const isOnItsWay = card.status === 'shipped';

  return (
    <View className="gap-3 pt-2">
      {isOnItsWay && (
        <Button
          label={t('activation.action')}
          disabledReason={restriction?.message}
          className="mb-2"
          onPress={() => router.push(`/cards/${card.id}/activate`)}
        />
      )}
      <View role="list" aria-label={t('delivery.title')}>
        <Step
          title={t('delivery.requested')}
          description={deliveryAddress && formatAddress(deliveryAddress)}
          completedAt={createdAt}
        />
        <Step
          title={t('delivery.shipped')}
          description={shippedAt ? null : t('delivery.shippedHint')}
          completedAt={shippedAt}
        />
        <Step
          title={t('delivery.activated')}
          description={activatedAt ? null : t('delivery.activatedHint')}
          completedAt={activatedAt}
          isLast
        />
      </View>
      {isOnItsWay && trackingCode && (
        <DetailRow label={t('delivery.tracking')} value={trackingCode} copyText={trackingCode} hasDivider={false} />
      )}
    </View>
  );
}
