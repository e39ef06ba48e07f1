import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner, QueryView, Screen, Skeleton, SkeletonGroup, Text } from '@/shared/components/ui';
import { useBackInterception } from '@/shared/lib/use-back-interception';

import { type Limit, limitListQuery } from '../api/limit-queries';
import { LimitCard } from '../components/limit-card';
import { LimitEditor } from '../components/limit-editor';

function LimitsSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-52 rounded-card" />
      <Skeleton className="h-52 rounded-card" />
    </SkeletonGroup>
  );
}

export function LimitsScreen() {
  const { t } = useTranslation('transfer', { keyPrefix: 'limits' });
  const query = useQuery(limitListQuery);
  const [editedPeriod, setEditedPeriod] = useState<Limit['period']>();
  const closeEditor = () => setEditedPeriod(undefined);
  useBackInterception(editedPeriod !== undefined, closeEditor);

  const editedLimit = query.data?.items.find(({ period }) => period === editedPeriod);
  if (editedLimit) return <LimitEditor limit={editedLimit} onDone={closeEditor} />;

  return (
    <Screen title={t('title')} className="gap-3" onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <QueryView query={query} skeleton={<LimitsSkeleton />}>
        {({ items }) => (
          <>
            {items.map((limit) => (
              <LimitCard key={limit.period} limit={limit} onEdit={() => setEditedPeriod(limit.period)} />
            ))}
            <Text variant="caption" className="px-1">
              {t('scope')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
