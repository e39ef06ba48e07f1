import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateTopics } from '@/shared/api';
import { EmptyState, IconButton, OfflineBanner, PaginatedList, SectionHeader } from '@/shared/components/ui';

import { type RequestFilter, useOpenRequests } from '../api/queries';
import { PortfolioCard } from './portfolio-card';
import { countActiveFilters, RequestFilterSheet } from './request-filter-sheet';
import { RequestRow } from './request-row';

export function GiveTab({ onAsk }: { onAsk: () => void }) {
  const { t } = useTranslation('support');
  const [filter, setFilter] = useState<RequestFilter>({});
  const [isFilterOpen, setFilterOpen] = useState(false);
  const requests = useOpenRequests(filter);
  const filterCount = countActiveFilters(filter);

  const filterButton = (
    <IconButton
      icon={SlidersHorizontal}
      label={t('filter.open')}
      badgeCount={filterCount}
      className="-mr-2.5"
      onPress={() => setFilterOpen(true)}
    />
  );
  const emptyState =
    filterCount > 0
      ? { title: t('give.noMatch'), action: { label: t('filter.clear'), onPress: () => setFilter({}) } }
      : { title: t('give.empty'), action: { label: t('ask.title'), onPress: onAsk } };

  return (
    <>
      <PaginatedList
        query={requests}
        onRefresh={() => invalidateTopics(['support'])}
        header={
          <>
            <OfflineBanner query={requests} className="mb-3" />
            <PortfolioCard />
            <SectionHeader title={t('give.openRequests')} trailing={filterButton} className="-mb-2 mt-2" />
          </>
        }
        renderItem={(request) => <RequestRow request={request} />}
        empty={<EmptyState icon={HeartHandshake} isCompact {...emptyState} />}
      />
      <RequestFilterSheet
        isOpen={isFilterOpen}
        filter={filter}
        onChange={setFilter}
        onClose={() => setFilterOpen(false)}
      />
    </>
  );
}
