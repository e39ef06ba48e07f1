import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, ListSkeleton, OfflineBanner, PaginatedList, Screen, SearchField } from '@/shared/components/ui';
import { useDebouncedValue } from '@/shared/lib/use-debounced-value';

import { useDirectory } from '../api/queries';
import type { MerchantCategory } from '../api/types';
import { CategoryChips } from '../components/category-chips';
import { DirectoryRow } from '../components/directory-row';

export function DirectoryScreen() {
  const { t } = useTranslation('merchants');
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<MerchantCategory>();
  const search = useDebouncedValue(searchText.trim());
  const query = useDirectory(search, category);

  function clearFilters(): void {
    setSearchText('');
    setCategory(undefined);
  }

  const emptyState =
    search || category ? (
      <EmptyState
        icon={SearchX}
        title={t('directory.noMatchTitle')}
        description={t('directory.noMatchDescription')}
        action={{ label: t('directory.clearFilters'), variant: 'secondary', onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon={Store}
        title={t('directory.emptyTitle')}
        description={t('directory.emptyDescription')}
        action={{ label: t('directory.scan'), onPress: () => router.dismissTo('/pay') }}
      />
    );

  return (
    <Screen title={t('directory.title')} layout="list">
      <View className="gap-2 pb-1 pt-1">
        <SearchField
          placeholder={t('directory.search')}
          value={searchText}
          onChangeText={setSearchText}
          className="mx-5"
        />
        <CategoryChips value={category} onChange={setCategory} />
        {query.data && <OfflineBanner query={query} className="mx-5" />}
      </View>
      <PaginatedList
        // A new search starts at the top of its results.
        key={`${search}:${category}`}
        query={query}
        renderItem={(entry, previousEntry) => <DirectoryRow entry={entry} previousEntry={previousEntry} />}
        skeleton={<ListSkeleton rowCount={8} />}
        empty={emptyState}
      />
    </Screen>
  );
}
