import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccountName, useAccounts } from '@/shared/accounts';
import { Button, Chip, SegmentedControl, Sheet, Text } from '@/shared/components/ui';

import { CATEGORIES, type Category, type StatementFilters } from '../lib/filters';

export type SheetFilters = Pick<StatementFilters, 'categories' | 'direction' | 'accountId'>;

export const NO_SHEET_FILTERS: SheetFilters = { categories: [] };
const DIRECTIONS = ['all', 'in', 'out'] as const;

function ChipGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="mt-4 gap-1">
      <Text variant="caption" weight="semibold">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}

interface FilterSheetProps {
  filters: SheetFilters;
  onApply: (filters: SheetFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation('statement');
  const { data: accounts = [] } = useAccounts();
  const getAccountName = useAccountName();
  const [draft, setDraft] = useState(filters);

  const toggleCategory = (category: Category) => {
    const categories = CATEGORIES.filter((name) => (name === category) !== draft.categories.includes(name));
    setDraft({ ...draft, categories });
  };

  return (
    <Sheet
      isOpen
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('filters.apply')} onPress={() => onApply(draft)} />
          <Button label={t('filters.clear')} variant="text" onPress={() => onApply(NO_SHEET_FILTERS)} />
        </>
      }
    >
      <SegmentedControl
        options={DIRECTIONS.map((value) => ({ value, label: t(`directions.${value}`) }))}
        value={draft.direction ?? 'all'}
        onChange={(value) => setDraft({ ...draft, direction: value === 'all' ? undefined : value })}
      />
      <ChipGroup title={t('filters.type')}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`categories.${category}`)}
            isSelected={draft.categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('filters.account')}>
        {[undefined, ...accounts].map((account) => (
          <Chip
            key={account?.id ?? 'all'}
            label={account ? getAccountName(account) : t('filters.allAccounts')}
            isSelected={draft.accountId === account?.id}
            className="max-w-full"
            onPress={() => setDraft({ ...draft, accountId: account?.id })}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
