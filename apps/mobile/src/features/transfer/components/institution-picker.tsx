import { FlashList } from '@shopify/flash-list';
import Landmark from 'lucide-react-native/icons/landmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, QueryFallback, Screen, SearchField, useBottomInset } from '@/shared/components/ui';
import { SCREEN_PADDING } from '@/shared/theme';

import { type Institution, useInstitutions } from '../api/recipient-queries';

interface InstitutionPickerProps {
  onSelect: (institution: Institution) => void;
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function InstitutionList({ search, onSelect }: InstitutionPickerProps & { search: string }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'bankAccount' });
  const query = useInstitutions();
  const bottomInset = useBottomInset();
  const searchText = normalizeForSearch(search.trim());
  const institutions = query.data?.items.filter(({ name, code }) =>
    normalizeForSearch(`${code ?? ''} ${name}`).includes(searchText),
  );
  const noMatch = <EmptyState isCompact icon={SearchX} title={t('noMatch')} description={t('noMatchDescription')} />;

  return (
    <FlashList
      data={institutions}
      keyExtractor={({ ispb }) => ispb}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: bottomInset }}
      ListEmptyComponent={institutions ? noMatch : <QueryFallback query={query} />}
      renderItem={({ item }) => (
        <ListRow icon={Landmark} title={item.name} subtitle={item.code} onPress={() => onSelect(item)} />
      )}
    />
  );
}

export function InstitutionPicker({ onSelect }: InstitutionPickerProps) {
  const { t } = useTranslation('transfer', { keyPrefix: 'bankAccount' });
  const [search, setSearch] = useState('');

  return (
    <Screen title={t('chooseInstitution')} layout="list">
      <SearchField placeholder={t('search')} value={search} className="mx-5 mb-2 mt-1" onChangeText={setSearch} />
      <InstitutionList search={search} onSelect={onSelect} />
    </Screen>
  );
}
