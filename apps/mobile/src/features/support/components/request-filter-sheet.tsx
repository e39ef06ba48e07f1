import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, OptionList, SectionHeader, Sheet } from '@/shared/components/ui';

import type { RequestFilter } from '../api/queries';

const SORTS = ['ending_soon', 'newest', 'almost_funded', 'highest_rate'] as const;
const RATE_KINDS = ['with_return', 'solidarity'] as const;
const MAXIMUM_INSTALLMENT_COUNTS = [6, 12];

export function countActiveFilters({ rateKind, maximumInstallmentCount, isFromContacts }: RequestFilter): number {
  return [rateKind, maximumInstallmentCount, isFromContacts].filter(Boolean).length;
}

interface RequestFilterSheetProps {
  isOpen: boolean;
  filter: RequestFilter;
  onChange: (filter: RequestFilter) => void;
  onClose: () => void;
}

export function RequestFilterSheet({ filter, onChange, ...sheetProps }: RequestFilterSheetProps) {
  const { t } = useTranslation('support');

  function renderChip<Name extends keyof RequestFilter>(label: string, name: Name, value: RequestFilter[Name]) {
    const isSelected = filter[name] === value;
    const toggleValue = () => onChange({ ...filter, [name]: isSelected ? undefined : value });
    return <Chip key={label} label={label} isSelected={isSelected} onPress={toggleValue} />;
  }

  return (
    <Sheet {...sheetProps} footer={<Button label={t('filter.apply')} onPress={sheetProps.onClose} />}>
      <SectionHeader title={t('filter.sortTitle')} />
      <OptionList
        label={t('filter.sortTitle')}
        options={SORTS.map((value) => ({ value, label: t(`filter.sort.${value}`) }))}
        value={filter.sort ?? 'ending_soon'}
        onChange={(sort) => onChange({ ...filter, sort })}
      />
      <SectionHeader title={t('filter.showTitle')} className="mt-2" />
      <View className="flex-row flex-wrap gap-x-2">
        {renderChip(t('filter.contacts'), 'isFromContacts', true)}
        {RATE_KINDS.map((rateKind) => renderChip(t(`filter.rateKind.${rateKind}`), 'rateKind', rateKind))}
        {MAXIMUM_INSTALLMENT_COUNTS.map((maximum) =>
          renderChip(t('filter.maximumInstallments', { maximum }), 'maximumInstallmentCount', maximum),
        )}
      </View>
    </Sheet>
  );
}
