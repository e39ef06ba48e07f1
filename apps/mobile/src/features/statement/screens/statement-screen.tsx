import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccountName, useAccounts } from '@/shared/accounts';
import { useIsOnline } from '@/shared/api';
import { IconButton, Screen, SearchField } from '@/shared/components/ui';
import { useDebouncedValue } from '@/shared/lib/use-debounced-value';

import { ExportSheet } from '../components/export-sheet';
import { FilterSheet, NO_SHEET_FILTERS, type SheetFilters } from '../components/filter-sheet';
import { PeriodChips } from '../components/period-chips';
import { StatementList } from '../components/statement-list';
import { countSheetFilters, type Period, type StatementFilters } from '../lib/filters';

function useStatementTitle(accountId: string | undefined): string {
  const { t } = useTranslation('statement');
  const getAccountName = useAccountName();
  const account = useAccounts().data?.find(({ id }) => id === accountId);
  return account ? `${t('title')} · ${getAccountName(account)}` : t('title');
}

export function StatementScreen() {
  const { t } = useTranslation('statement');
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const [searchText, setSearchText] = useState('');
  const isOnline = useIsOnline();
  const [chosenPeriod, setChosenPeriod] = useState<Period | null>(isOnline || accountId ? null : 'all');
  const [sheetFilters, setSheetFilters] = useState<SheetFilters>({ ...NO_SHEET_FILTERS, accountId });
  const [openSheet, setOpenSheet] = useState<'filters' | 'export' | null>(null);

  const search = useDebouncedValue(searchText.trim());
  // Until the user chooses a period, a search covers the whole history.
  const period = chosenPeriod ?? (search ? 'all' : 'month');
  const filters: StatementFilters = { ...sheetFilters, period, search };
  const filterCount = countSheetFilters(filters);
  const title = useStatementTitle(filters.accountId);

  const closeSheet = () => setOpenSheet(null);
  const applySheetFilters = (nextFilters: SheetFilters) => {
    setSheetFilters(nextFilters);
    closeSheet();
  };
  const clearFilters = () => {
    setSearchText('');
    setSheetFilters(NO_SHEET_FILTERS);
  };

  return (
    <Screen
      title={title}
      layout="list"
      actions={<IconButton icon={Download} label={t('export.title')} onPress={() => setOpenSheet('export')} />}
      className="gap-2"
    >
      <View className="flex-row gap-2 px-5">
        <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} className="flex-1" />
        <IconButton
          icon={SlidersHorizontal}
          label={filterCount > 0 ? t('filters.activeLabel', { filterCount }) : t('filters.title')}
          variant={filterCount > 0 ? 'primary' : 'neutral'}
          onPress={() => setOpenSheet('filters')}
        />
      </View>
      <View>
        <PeriodChips period={period} onChange={setChosenPeriod} />
      </View>
      <StatementList filters={filters} onClearFilters={clearFilters} onShowAllPeriods={() => setChosenPeriod('all')} />
      {openSheet === 'filters' && (
        <FilterSheet filters={sheetFilters} onApply={applySheetFilters} onClose={closeSheet} />
      )}
      {openSheet === 'export' && <ExportSheet filters={filters} onClose={closeSheet} />}
    </Screen>
  );
}
