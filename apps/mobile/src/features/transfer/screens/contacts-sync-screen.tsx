import { useQuery } from '@tanstack/react-query';
import BookUser from 'lucide-react-native/icons/book-user';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { type PermissionState, useServices } from '@/services';
import type { Schemas } from '@/shared/api';
import { Banner, Button, EmptyState, ListRow, ProgressBar, QueryView, Screen } from '@/shared/components/ui';
import { useDateFormat } from '@/shared/lib/use-date-format';
import { useMoneyRestriction } from '@/shared/session';

import { contactSyncQuery } from '../api/contact-queries';
import { DisableSyncButton } from '../components/disable-sync-button';
import { useContactSync, useIsSyncingContacts } from '../hooks/use-contact-sync';

const FACT_ICONS = { sent: Upload, discarded: EyeOff, reversible: Trash };
const FACT_NAMES = ['sent', 'discarded', 'reversible'] as const;

function SyncExplanation({ status }: { status: Schemas['ContactSyncResponse'] }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'sync' });
  const { formatDateTime } = useDateFormat();
  const { syncedAt, contactCount } = status;

  return (
    <View>
      <EmptyState
        isCompact
        icon={BookUser}
        title={syncedAt ? t('found', { count: contactCount }) : t('heading')}
        description={syncedAt ? t('syncedAt', { time: formatDateTime(syncedAt) }) : t('description')}
      />
      {FACT_NAMES.map((name) => (
        <ListRow key={name} icon={FACT_ICONS[name]} title={t(`${name}.title`)} subtitle={t(`${name}.description`)} />
      ))}
    </View>
  );
}

export function ContactsSyncScreen() {
  const { t } = useTranslation(['transfer', 'common']);
  const { contacts } = useServices();
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const statusQuery = useQuery(contactSyncQuery);
  const sync = useContactSync();
  const isSyncing = useIsSyncingContacts();
  const [permission, setPermission] = useState<PermissionState>('undetermined');
  const isEnabled = Boolean(statusQuery.data?.syncedAt);

  async function startSync(): Promise<void> {
    const requestedPermission = await contacts.requestPermission();
    setPermission(requestedPermission);
    if (requestedPermission === 'granted') sync.mutate();
  }

  const footer = (
    <>
      {sync.isPending && <ProgressBar progress={sync.progress} label={t('sync.running')} className="mb-3" />}
      {sync.error && <Banner tone="danger" message={sync.error.message} className="mb-2" />}
      {(permission === 'denied' || permission === 'blocked') && <Banner message={t('sync.denied')} className="mb-2" />}
      <Button
        label={t(isEnabled ? 'sync.refresh' : 'sync.enable')}
        variant={isEnabled ? 'secondary' : 'primary'}
        isLoading={isSyncing}
        disabledReason={restriction?.message}
        onPress={() => void startSync()}
      />
      {permission === 'blocked' && (
        <Button label={t('common:actions.openSettings')} variant="text" onPress={() => void Linking.openSettings()} />
      )}
      {/* The next batch of a running sync would turn it back on. */}
      {isEnabled && !isSyncing && <DisableSyncButton />}
    </>
  );

  return (
    <Screen title={t('sync.title')} footer={statusQuery.data && footer}>
      <QueryView query={statusQuery}>{(status) => <SyncExplanation status={status} />}</QueryView>
    </Screen>
  );
}
