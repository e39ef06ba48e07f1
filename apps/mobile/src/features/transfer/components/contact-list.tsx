import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidateTopics } from '@/shared/api';
import { Avatar, EmptyState, ListRow, OfflineBanner, PaginatedList } from '@/shared/components/ui';
import { formatPhone } from '@/shared/lib/masks';
import { useDebouncedValue } from '@/shared/lib/use-debounced-value';

import { type Contact, useContacts } from '../api/contact-queries';

interface ContactListProps {
  search: string;
  header?: ReactElement;
  /** Replaces the text that says that the search found nobody. */
  noMatch?: ReactElement;
  disabledReason?: string;
  onSelect: (contact: Contact) => void;
}

function EmptyContacts({ isSearching }: { isSearching: boolean }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'contacts' });
  if (isSearching) {
    return <EmptyState isCompact icon={SearchX} title={t('noMatch.title')} description={t('noMatch.description')} />;
  }
  return (
    <EmptyState
      isCompact
      icon={Users}
      title={t('empty.title')}
      description={t('empty.description')}
      action={{ label: t('empty.action'), onPress: () => router.push('/transfer/contacts-sync') }}
    />
  );
}

export function ContactList({ search, header, noMatch, disabledReason, onSelect }: ContactListProps) {
  const { t } = useTranslation('transfer', { keyPrefix: 'contacts' });
  const debouncedSearch = useDebouncedValue(search);
  // Clearing the field shows the whole list at once.
  const activeSearch = search === '' ? '' : debouncedSearch;
  const contacts = useContacts(activeSearch);

  return (
    <PaginatedList
      query={contacts}
      extraData={disabledReason}
      header={
        <View>
          <OfflineBanner query={contacts} className="mb-3" />
          {header}
        </View>
      }
      empty={noMatch ?? <EmptyContacts isSearching={activeSearch !== ''} />}
      onRefresh={() => invalidateTopics(['contacts'])}
      renderItem={(contact) => (
        <ListRow
          title={contact.displayName}
          subtitle={contact.phone ? formatPhone(contact.phone) : t('cirandaAccount')}
          leading={<Avatar name={contact.displayName} />}
          disabledReason={disabledReason}
          onPress={() => onSelect(contact)}
        />
      )}
    />
  );
}
