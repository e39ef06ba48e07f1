import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useServices } from '@/services';
import type { CashPoint } from '@/services/cash-points/cash-point';
import {
  Badge,
  Banner,
  Icon,
  IconButton,
  IconCircle,
  type IconComponent,
  Text,
  useCopyToClipboard,
} from '@/shared/components/ui';
import { useDateFormat } from '@/shared/lib/use-date-format';

import { useCashPointActivity } from '../api/withdrawal-queries';
import { useCashPointFormat } from '../hooks/use-cash-point-format';
import { getOpeningStatus, type LocalTimeLookup } from '../lib/opening-hours';
import { CATEGORY_ICONS } from '../lib/category-icons';

interface FactRowProps {
  icon: IconComponent;
  title: string;
  caption?: string;
  trailing?: ReactNode;
}

interface CashPointHeadingProps {
  cashPoint: CashPoint;
  distanceMeters: number;
  isDistanceFromUser: boolean;
  onClose: () => void;
}

function FactRow({ icon, title, caption, trailing }: FactRowProps) {
  return (
    <View className="min-h-12 flex-row items-center gap-3 border-t border-border py-2">
      <View className="w-11 items-center">
        <Icon icon={icon} color="mutedText" />
      </View>
      <View accessible className="flex-1">
        <Text>{title}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}

function ActivityRow({ cashPointId }: { cashPointId: string }) {
  const { t } = useTranslation('withdrawals');
  const { formatRelativeDay } = useDateFormat();
  const { data: activity } = useCashPointActivity(cashPointId);
  if (!activity) return null;
  if (!activity.lastWithdrawalDate) return <FactRow icon={BadgeCheck} title={t('point.noWithdrawal')} />;

  const day = <Text variant="label">{formatRelativeDay(activity.lastWithdrawalDate)}</Text>;
  return <FactRow icon={BadgeCheck} title={t('point.lastWithdrawal')} trailing={day} />;
}

export function CashPointHeading({ cashPoint, distanceMeters, isDistanceFromUser, onClose }: CashPointHeadingProps) {
  const { t } = useTranslation('withdrawals');
  const { formatDistance } = useCashPointFormat();
  const distance = t(isDistanceFromUser ? 'distance.fromUser' : 'distance.fromCenter', {
    distance: formatDistance(distanceMeters),
  });

  return (
    <View className="flex-row items-center gap-3 pb-3">
      <IconCircle icon={CATEGORY_ICONS[cashPoint.category]} tone="primary" />
      <View className="flex-1" aria-live="polite">
        <Text variant="heading" role="heading" numberOfLines={2}>
          {cashPoint.name}
        </Text>
        <Text variant="caption">{`${t(`categories.${cashPoint.category}`)} · ${distance}`}</Text>
      </View>
      <IconButton icon={X} label={t('point.close')} variant="neutral" onPress={onClose} />
    </View>
  );
}

export function CashPointDetails({ cashPoint, getLocalTime }: { cashPoint: CashPoint; getLocalTime: LocalTimeLookup }) {
  const { t } = useTranslation('withdrawals');
  const { isSample } = useServices().cashPoints;
  const copyToClipboard = useCopyToClipboard();
  const { address, city, state, opensAt, closesAt } = cashPoint;
  const status = getOpeningStatus(cashPoint, getLocalTime);
  const isClosed = status === 'closed';

  const copyAddress = () => void copyToClipboard(`${address}, ${city} - ${state}`, t('point.addressCopied'));

  return (
    <ScrollView contentContainerClassName="px-5">
      {isSample && <Banner message={t('sample.warning')} className="mb-2.5" />}
      <FactRow
        icon={MapPin}
        title={address}
        caption={`${city}, ${state}`}
        trailing={<IconButton icon={Copy} label={t('point.copyAddress')} onPress={copyAddress} />}
      />
      <FactRow
        icon={Clock}
        title={status === 'alwaysOpen' ? t('opening.alwaysOpen') : t('point.hours', { opensAt, closesAt })}
        caption={t('point.hoursCaption')}
        trailing={<Badge label={t(isClosed ? 'point.closed' : 'point.open')} tone={isClosed ? 'danger' : 'success'} />}
      />
      <ActivityRow cashPointId={cashPoint.id} />
    </ScrollView>
  );
}
