import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/shared/components/ui';

import { BOUNDED_PERIODS, type DateRange, type Period } from '../lib/filters';
import { usePeriodLabel } from '../hooks/use-period-label';
import { DateRangeSheet } from './date-range-sheet';

const PRESET_PERIODS = [...BOUNDED_PERIODS, 'all'] as const;

export function PeriodChips({ period, onChange }: { period: Period; onChange: (period: Period) => void }) {
  const { t } = useTranslation('statement');
  const getPeriodLabel = usePeriodLabel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const range = typeof period === 'string' ? undefined : period;
  const openSheet = () => setIsSheetOpen(true);

  const applyRange = (nextRange: DateRange) => {
    setIsSheetOpen(false);
    onChange(nextRange);
  };

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName="gap-2 px-5"
      >
        {range && <Chip label={getPeriodLabel(range)} icon={CalendarDays} isSelected onPress={openSheet} />}
        {PRESET_PERIODS.map((preset) => (
          <Chip
            key={preset}
            label={getPeriodLabel(preset)}
            isSelected={preset === period}
            onPress={() => onChange(preset)}
          />
        ))}
        {!range && <Chip label={t('periods.custom')} icon={CalendarDays} onPress={openSheet} />}
      </ScrollView>
      {isSheetOpen && <DateRangeSheet range={range} onApply={applyRange} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
