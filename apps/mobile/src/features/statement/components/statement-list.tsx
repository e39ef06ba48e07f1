import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidateTopics } from '@/shared/api';
import { Button, DayHeading, EmptyState, OfflineBanner, PaginatedList } from '@/shared/components/ui';
import { TransactionRow } from '@/shared/transactions';

import { useStatement } from '../api/queries';
import { isFiltered, type StatementFilters } from '../lib/filters';
import { SummaryChart } from './summary-chart';

interface StatementListProps {
  filters: StatementFilters;
  onClearFilters: () => void;
  onShowAllPeriods: () => void;
}

function EmptyStatement({ filters, onClearFilters, onShowAllPeriods }: StatementListProps) {
  const { t } = useTranslation('statement');

  if (isFiltered(filters)) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('empty.noMatchTitle')}
        description={t('empty.noMatchDescription')}
        action={{ label: t('filters.clear'), onPress: onClearFilters }}
      />
    );
  }
  if (filters.period !== 'all') {
    const action = { label: t('showEarlier'), onPress: onShowAllPeriods };
    return <EmptyState icon={ReceiptText} title={t('empty.periodTitle')} action={action} />;
  }
  return <EmptyState icon={ReceiptText} title={t('empty.title')} description={t('empty.description')} />;
}

export function StatementList(props: StatementListProps) {
  const { filters, onShowAllPeriods } = props;
  const { t } = useTranslation('statement');
  const statement = useStatement(filters);
  const hasPeriod = filters.period !== 'all';

  return (
    <PaginatedList
      query={statement}
      onRefresh={() => invalidateTopics(['transactions'])}
      header={
        <View className="gap-3 pt-1">
          <OfflineBanner query={statement} />
          {hasPeriod && <SummaryChart filters={filters} />}
        </View>
      }
      renderItem={(transaction, previousTransaction) => (
        <View>
          <DayHeading date={transaction.createdAt} previousDate={previousTransaction?.createdAt} />
          <TransactionRow transaction={transaction} isGroupedByDay />
        </View>
      )}
      empty={<EmptyStatement {...props} />}
      end={hasPeriod && <Button label={t('showEarlier')} variant="text" className="mt-2" onPress={onShowAllPeriods} />}
    />
  );
}
