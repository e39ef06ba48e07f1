import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Badge, Banner, Button, Card, IconCircle, ProgressBar, showToast, Text } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { formatMoney } from '@/shared/lib/money';
import { useDateFormat } from '@/shared/lib/use-date-format';
import { useMoneyRestriction } from '@/shared/session';

import { type Limit, useChangeLimit } from '../api/limit-queries';

export const LIMIT_ICONS = { day: Sun, night: Moon };

function PendingIncrease({ limit, disabledReason }: { limit: Limit; disabledReason?: string }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'limits' });
  const { formatDateTime } = useDateFormat();
  const formatAmount = useMaskedMoneyFormat(formatMoney);
  const change = useChangeLimit();
  const { period, limitCents, pendingLimitCents, pendingEffectiveAt } = limit;
  if (pendingLimitCents === null || pendingEffectiveAt === null) return null;

  const cancelIncrease = () =>
    change.mutate({ period, limitCents }, { onError: ({ message }) => showToast(message, { kind: 'error' }) });

  return (
    <View>
      <Banner
        icon={Clock}
        message={t('pending', { amount: formatAmount(pendingLimitCents), time: formatDateTime(pendingEffectiveAt) })}
      />
      <Button
        label={t('cancelIncrease')}
        variant="dangerText"
        isLoading={change.isPending}
        disabledReason={disabledReason}
        onPress={cancelIncrease}
      />
    </View>
  );
}

export function LimitCard({ limit, onEdit }: { limit: Limit; onEdit: () => void }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'limits' });
  const formatAmount = useMaskedMoneyFormat(formatMoney);
  const disabledReason = useMoneyRestriction({ ignore: ['pinLocked'] })?.message;
  const { period, limitCents, usedCents, remainingCents, isActive } = limit;
  const usage = t('usage', { used: formatAmount(usedCents), limit: formatAmount(limitCents) });

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={LIMIT_ICONS[period]} tone="primary" />
        <View className="flex-1">
          <Text variant="label" role="heading">
            {t(`${period}.title`)}
          </Text>
          <Text variant="caption">{t(`${period}.description`)}</Text>
        </View>
        {period === 'night' && isActive && <Badge label={t('active')} />}
      </View>
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Amount cents={remainingCents} variant="title" />
          <Text color="mutedText">{t('remaining')}</Text>
        </View>
        <ProgressBar
          progress={usedCents / limitCents}
          label={usage}
          color={remainingCents > 0 ? 'primary' : 'danger'}
        />
        <Text variant="caption">{usage}</Text>
      </View>
      <PendingIncrease limit={limit} disabledReason={disabledReason} />
      <Button
        label={t(`${period}.change`)}
        variant="secondary"
        isCompact
        disabledReason={disabledReason}
        onPress={onEdit}
      />
    </Card>
  );
}
