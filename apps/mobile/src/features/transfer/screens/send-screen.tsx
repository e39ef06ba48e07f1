import { useLocalSearchParams } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError, hasErrorCode } from '@/shared/api';
import {
  EmptyState,
  ErrorState,
  ListRow,
  ListSkeleton,
  navigateBack,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/shared/components/ui';
import { formatCpf, formatPhone } from '@/shared/lib/masks';

import { useRecipientLookup } from '../api/recipient-queries';
import { RecipientPayment } from '../components/recipient-payment';

type KeyType = 'cpf' | 'phone';

function KeyTypeChoice({ digits, onChoose }: { digits: string; onChoose: (keyType: KeyType) => void }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'send.keyType' });

  return (
    <>
      <SectionHeader title={t('title')} />
      <Text color="mutedText" className="mb-2">
        {t('description')}
      </Text>
      <ListRow icon={IdCard} title={t('cpf')} subtitle={formatCpf(digits)} onPress={() => onChoose('cpf')} />
      <ListRow icon={Smartphone} title={t('phone')} subtitle={formatPhone(digits)} onPress={() => onChoose('phone')} />
    </>
  );
}

function LookupFailure({ error, onRetry }: { error: ApiError; onRetry: () => void }) {
  const { t } = useTranslation(['transfer', 'common']);
  if (!error.isRefusal) return <ErrorState error={error} onRetry={onRetry} />;

  return (
    <EmptyState
      icon={UserSearch}
      title={t('send.refused')}
      description={error.message}
      action={{ label: t('common:actions.back'), variant: 'secondary', onPress: navigateBack }}
    />
  );
}

function LookupSkeleton() {
  return (
    <>
      <ListSkeleton rowCount={1} />
      <SkeletonGroup className="mt-28 items-center gap-3">
        <Skeleton className="h-11 w-44 rounded-field" />
        <Skeleton className="h-3.5 w-36 rounded-full" />
      </SkeletonGroup>
    </>
  );
}

/** Takes one of `code` (a phone, Pix key or BR Code), `contactId` and `recentRecipientId`. */
export function SendScreen() {
  const { t } = useTranslation('transfer');
  const { code, contactId, recentRecipientId } = useLocalSearchParams<Record<string, string>>();
  const [keyType, setKeyType] = useState<KeyType>();
  const lookup = useRecipientLookup({ text: code, keyType, contactId, recentRecipientId });
  const repeatLookup = () => void lookup.refetch();

  if (lookup.isSuccess) return <RecipientPayment recipient={lookup.data} onExpired={repeatLookup} />;

  function renderContent() {
    if (!lookup.error || lookup.isFetching) return <LookupSkeleton />;
    if (code && hasErrorCode(lookup.error, 'pix_key_ambiguous_cpf_or_phone')) {
      return <KeyTypeChoice digits={code} onChoose={setKeyType} />;
    }
    return <LookupFailure error={lookup.error} onRetry={repeatLookup} />;
  }

  return <Screen title={t('title')}>{renderContent()}</Screen>;
}
