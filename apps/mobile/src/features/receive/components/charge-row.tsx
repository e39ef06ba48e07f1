import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import QrCode from 'lucide-react-native/icons/qr-code';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';

import { Amount, Badge, ListRow, Text } from '@/shared/components/ui';
import { formatTime } from '@/shared/lib/dates';
import { useDateFormat } from '@/shared/lib/use-date-format';

import { type Charge, storeListedCharge } from '../api/charges';

export const CHARGE_STATUS_STYLES = {
  open: { icon: QrCode, tone: 'primary' },
  paid: { icon: Check, tone: 'success' },
  expired: { icon: TimerOff, tone: 'neutral' },
  cancelled: { icon: Ban, tone: 'neutral' },
} as const;

export function ChargeRow({ charge }: { charge: Charge }) {
  const { t } = useTranslation('receive');
  const { formatRelativeDay } = useDateFormat();
  const { icon, tone } = CHARGE_STATUS_STYLES[charge.status];
  const color = tone === 'neutral' ? 'mutedText' : 'text';

  function openCharge(): void {
    storeListedCharge(charge);
    router.push(`/receive/charges/${charge.id}`);
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={charge.description ?? t('charges.untitled')}
      subtitle={`${formatRelativeDay(charge.createdAt)}, ${formatTime(charge.createdAt)}`}
      detail={
        <>
          {charge.amountCents ? (
            <Amount cents={charge.amountCents} color={color} />
          ) : (
            <Text variant="label" color={color}>
              {t('charges.anyAmount')}
            </Text>
          )}
          <Badge label={t(`charges.status.${charge.status}`)} tone={tone} />
        </>
      }
      onPress={openCharge}
    />
  );
}
