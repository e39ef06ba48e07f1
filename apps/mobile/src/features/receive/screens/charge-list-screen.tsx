import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip, EmptyState, IconButton, OfflineBanner, PaginatedList, Screen } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import { type ChargeStatus, useCharges } from '../api/charges';
import { ChargeRow } from '../components/charge-row';

const FILTERS = [undefined, 'open', 'paid', 'expired', 'cancelled'] as const;

export function ChargeListScreen() {
  const { t } = useTranslation('receive');
  const [status, setStatus] = useState<ChargeStatus>();
  const query = useCharges(status);
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });

  const createAction = {
    label: t('charges.create'),
    disabledReason: restriction?.message,
    onPress: () => router.push('/receive/charges/new'),
  };

  if (status === undefined && query.items?.length === 0) {
    return (
      <Screen title={t('charges.title')} onRefresh={query.refetch}>
        <OfflineBanner query={query} />
        <EmptyState
          icon={ReceiptText}
          title={t('charges.empty.all')}
          description={t('charges.emptyHint')}
          action={createAction}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('charges.title')} layout="list" actions={<IconButton icon={Plus} {...createAction} />}>
      <View className="pb-1">
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-5">
          {FILTERS.map((filter) => (
            <Chip
              key={filter ?? 'all'}
              label={t(`charges.filters.${filter ?? 'all'}`)}
              isSelected={filter === status}
              onPress={() => setStatus(filter)}
            />
          ))}
        </ScrollView>
      </View>
      <PaginatedList
        query={query}
        header={<OfflineBanner query={query} className="my-1" />}
        renderItem={(charge) => <ChargeRow charge={charge} />}
        empty={<EmptyState icon={ReceiptText} title={t(`charges.empty.${status ?? 'all'}`)} action={createAction} />}
      />
    </Screen>
  );
}
