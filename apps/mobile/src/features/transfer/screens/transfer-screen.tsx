import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, IconButton, ListRow, Screen, SearchField, SectionHeader } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import { contactSyncQuery } from '../api/contact-queries';
import { useAwaitingMoneyRequests } from '../api/money-request-queries';
import { ContactList } from '../components/contact-list';
import { MoneyRequestRow } from '../components/money-request-row';
import { RecentRecipients } from '../components/recent-recipients';
import { TransferShortcuts } from '../components/transfer-shortcuts';
import { useDailyContactSync } from '../hooks/use-contact-sync';
import { classifyRecipientText, MAX_RECIPIENT_TEXT_LENGTH } from '../lib/recipient-text';

const VISIBLE_REQUEST_COUNT = 2;
const MAX_SEARCH_LENGTH = 80;

const openLookup = (code: string) => router.push({ pathname: '/transfer/pix', params: { code } });

function Overview({ onPaste }: { onPaste: (text: string) => void }) {
  const { t } = useTranslation('transfer');
  const restriction = useMoneyRestriction();
  const awaitingRequests = useAwaitingMoneyRequests().data?.items ?? [];
  const isSyncOff = useQuery(contactSyncQuery).data?.syncedAt === null;
  const syncAction = { label: t('contacts.sync'), onPress: () => router.push('/transfer/contacts-sync') };

  return (
    <View>
      {restriction && restriction.reason !== 'offline' && <Banner message={restriction.message} className="mb-3" />}
      <TransferShortcuts onPaste={onPaste} />
      {awaitingRequests.length > 0 && <SectionHeader title={t('requests.awaiting')} className="mt-3" />}
      {awaitingRequests.slice(0, VISIBLE_REQUEST_COUNT).map((moneyRequest) => (
        <MoneyRequestRow key={moneyRequest.id} moneyRequest={moneyRequest} />
      ))}
      <RecentRecipients disabledReason={restriction?.message} />
      <SectionHeader title={t('contacts.title')} action={isSyncOff ? syncAction : undefined} className="mt-3" />
    </View>
  );
}

function HeaderActions() {
  const { t } = useTranslation('transfer');
  const awaitingCount = useAwaitingMoneyRequests().data?.items.length;

  return (
    <>
      <IconButton
        icon={Inbox}
        label={t('requests.title')}
        badgeCount={awaitingCount}
        onPress={() => router.push('/transfer/requests')}
      />
      <IconButton icon={Gauge} label={t('limits.title')} onPress={() => router.push('/limits')} />
    </>
  );
}

export function TransferScreen() {
  const { t } = useTranslation('transfer');
  const disabledReason = useMoneyRestriction()?.message;
  const [typedText, setTypedText] = useState('');
  useDailyContactSync();

  const text = typedText.trim();
  const textKind = classifyRecipientText(text);

  function acceptPastedText(pastedText: string): void {
    if (classifyRecipientText(pastedText) === 'name') setTypedText(pastedText);
    else openLookup(pastedText);
  }

  function renderHeader() {
    if (text === '') return <Overview onPaste={acceptPastedText} />;
    if (textKind === 'name') return undefined;
    return (
      <ListRow
        icon={textKind === 'code' ? QrCode : KeyRound}
        tone="primary"
        title={t(`lookup.${textKind}`)}
        subtitle={text}
        subtitleLineCount={1}
        disabledReason={disabledReason}
        onPress={() => openLookup(text)}
      />
    );
  }

  return (
    <Screen title={t('title')} layout="list" actions={<HeaderActions />}>
      <SearchField
        placeholder={t('search')}
        value={typedText}
        maxLength={MAX_RECIPIENT_TEXT_LENGTH}
        className="mx-5 mb-3 mt-1"
        onChangeText={setTypedText}
        onSubmitEditing={() => textKind !== 'name' && !disabledReason && openLookup(text)}
      />
      <ContactList
        search={text.slice(0, MAX_SEARCH_LENGTH)}
        header={renderHeader()}
        noMatch={textKind === 'name' ? undefined : <View />}
        disabledReason={disabledReason}
        onSelect={({ id }) => router.push({ pathname: '/transfer/send', params: { contactId: id } })}
      />
    </Screen>
  );
}
