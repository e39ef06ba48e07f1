import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Sheet, Text, Touchable } from '@/shared/components/ui';
import { isToday, toCalendarDate } from '@/shared/lib/dates';
import { formatMoney } from '@/shared/lib/money';

import type { PixActivity } from '../api/payments';
import { PaymentRow } from './payment-row';

const UNKNOWN_TOTAL = '—';

function TodayPayments({ activity }: { activity: PixActivity | undefined }) {
  const { t } = useTranslation('receive');
  if (!activity) return <Text color="mutedText">{t('pointOfSale.todayUnknown')}</Text>;

  const today = toCalendarDate(activity.serverTime);
  const payments = activity.recentPayments.filter(({ settledAt }) => toCalendarDate(settledAt) === today);
  return (
    <>
      {payments.map((payment) => (
        <PaymentRow key={payment.transactionId} payment={payment} hasReceiptLink={false} />
      ))}
      {activity.todayCount === 0 && <Text color="mutedText">{t('pointOfSale.todayEmpty')}</Text>}
      {activity.todayCount > payments.length && (
        <Text variant="caption" className="mt-3 text-center">
          {t('pointOfSale.todayTruncated')}
        </Text>
      )}
    </>
  );
}

/** Today's total and count. A tap lists the payments. */
export function TodayTotal(props: { activity: PixActivity | undefined; canConfirm: boolean }) {
  const { t } = useTranslation('receive');
  const [isOpen, setIsOpen] = useState(false);
  // Offline, the cache may hold another day's figures.
  const activity =
    props.activity && (props.canConfirm || isToday(props.activity.serverTime)) ? props.activity : undefined;

  return (
    <>
      <Touchable
        className="flex-row items-center gap-2 rounded-card border border-border bg-surface px-4 py-3"
        onPress={() => setIsOpen(true)}
      >
        <View className="flex-1">
          <Text variant="caption">{t('pointOfSale.today')}</Text>
          <Text variant="heading" isTabular>
            {activity ? formatMoney(activity.todayTotalCents) : UNKNOWN_TOTAL}
          </Text>
        </View>
        {activity && (
          <Text variant="label" color="mutedText" isTabular>
            {t('pointOfSale.paymentCount', { paymentCount: activity.todayCount })}
          </Text>
        )}
        <Icon icon={ChevronRight} color="mutedText" size={18} />
      </Touchable>
      <Sheet isOpen={isOpen} title={t('pointOfSale.today')} onClose={() => setIsOpen(false)}>
        <TodayPayments activity={activity} />
      </Sheet>
    </>
  );
}
