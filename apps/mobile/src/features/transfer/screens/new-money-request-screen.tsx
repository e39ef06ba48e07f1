import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, ListRow, Screen, SearchField, SectionHeader, showToast } from '@/shared/components/ui';
import { useBackInterception } from '@/shared/lib/use-back-interception';
import { type AmountEntry, AmountScreen } from '@/shared/payment';

import type { Contact } from '../api/contact-queries';
import { type MoneyRequest, useCreateMoneyRequest } from '../api/money-request-queries';
import { ContactList } from '../components/contact-list';
import { useMaximumLimitCheck } from '../hooks/use-limit-check';

function RequestAmountStep({ contact }: { contact: Contact }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'requests' });
  const checkMaximum = useMaximumLimitCheck();
  const creation = useCreateMoneyRequest();

  function showSentRequest({ id }: MoneyRequest): void {
    showToast(t('sent'), { kind: 'success' });
    router.replace(`/transfer/requests/${id}`);
  }

  function submitRequest({ amountCents, note }: AmountEntry): void {
    creation.mutate({ contactId: contact.id, amountCents, note }, { onSuccess: showSentRequest });
  }

  return (
    <AmountScreen
      title={t('new')}
      header={
        <ListRow
          title={contact.displayName}
          subtitle={t('validity')}
          leading={<Avatar name={contact.displayName} tone="primary" />}
        />
      }
      source="none"
      hasNote
      validateAmount={checkMaximum}
      ignoredRestrictions={['pinLocked']}
      submitLabel={t('submit')}
      isSubmitting={creation.isPending}
      onSubmit={submitRequest}
    >
      {creation.error && <Banner tone="danger" message={creation.error.message} className="mb-2" />}
    </AmountScreen>
  );
}

export function NewMoneyRequestScreen() {
  const { t } = useTranslation('transfer', { keyPrefix: 'requests' });
  const [search, setSearch] = useState('');
  const [contact, setContact] = useState<Contact>();
  useBackInterception(contact !== undefined, () => setContact(undefined));

  if (contact) return <RequestAmountStep contact={contact} />;
  return (
    <Screen title={t('new')} layout="list">
      <SearchField placeholder={t('search')} value={search} className="mx-5 mb-2 mt-1" onChangeText={setSearch} />
      <ContactList search={search.trim()} header={<SectionHeader title={t('chooseContact')} />} onSelect={setContact} />
    </Screen>
  );
}
