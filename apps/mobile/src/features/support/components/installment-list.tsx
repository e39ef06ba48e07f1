import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Badge, IconCircle, SectionHeader, Text } from '@/shared/components/ui';
import { useDateFormat } from '@/shared/lib/use-date-format';

import type { SupportInstallment } from '../api/queries';

function InstallmentRow({ installment }: { installment: SupportInstallment }) {
  const { t } = useTranslation('support');
  const { formatDate } = useDateFormat();
  const { number, dueDate, amountCents, paidAt, lateAt } = installment;

  return (
    <View role="listitem" accessible className="min-h-12 flex-row items-center gap-3 border-b border-border py-2">
      {paidAt ? (
        <IconCircle icon={Check} tone="success" size={32} />
      ) : (
        <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-muted">
          <Text variant="caption" weight="bold" isTabular>
            {number}
          </Text>
        </View>
      )}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text color={paidAt ? 'mutedText' : 'text'}>
          {paidAt ? t('schedule.paidOn', { date: formatDate(paidAt) }) : formatDate(dueDate)}
        </Text>
        {lateAt && !paidAt ? <Badge label={t('schedule.late')} tone="danger" /> : null}
      </View>
      <Amount cents={amountCents} variant="label" color={paidAt ? 'mutedText' : 'text'} />
    </View>
  );
}

interface InstallmentListProps {
  schedule: SupportInstallment[];
  /** The dates count from the credit, so they are an estimate until the request is funded. */
  isEstimate?: boolean;
}

export function InstallmentList({ schedule, isEstimate = false }: InstallmentListProps) {
  const { t } = useTranslation('support');
  return (
    <View>
      <SectionHeader title={t('schedule.title')} />
      {isEstimate && <Text variant="caption">{t('schedule.estimate')}</Text>}
      <View role="list">
        {schedule.map((installment) => (
          <InstallmentRow key={installment.number} installment={installment} />
        ))}
      </View>
    </View>
  );
}
