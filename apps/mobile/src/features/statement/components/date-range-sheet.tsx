import { zodResolver } from '@hookform/resolvers/zod';
import { clsx } from 'clsx';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FormTextField, Sheet, useIsTextLarge } from '@/shared/components/ui';
import { formatNumericDate, getToday } from '@/shared/lib/dates';
import { formatDateInput } from '@/shared/lib/masks';

import { createDateRangeSchema } from '../lib/date-range-schema';
import type { DateRange } from '../lib/filters';

interface DateRangeSheetProps {
  range: DateRange | undefined;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, onApply, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation('statement');
  const isTextLarge = useIsTextLarge();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createDateRangeSchema(t)),
    defaultValues: {
      startDate: range ? formatNumericDate(range.startDate) : '',
      endDate: formatNumericDate(range?.endDate ?? getToday()),
    },
  });

  return (
    <Sheet
      isOpen
      title={t('dateRange.title')}
      onClose={onClose}
      footer={<Button label={t('filters.apply')} onPress={handleSubmit(onApply)} />}
    >
      <View className={clsx('gap-3', !isTextLarge && 'flex-row')}>
        {(['startDate', 'endDate'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`dateRange.${name}`)}
            placeholder={t('dateRange.placeholder')}
            inputMode="numeric"
            mask={formatDateInput}
            className={clsx(!isTextLarge && 'flex-1')}
          />
        ))}
      </View>
    </Sheet>
  );
}
