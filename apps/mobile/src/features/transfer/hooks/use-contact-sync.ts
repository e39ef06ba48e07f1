import { useIsMutating, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/services';
import { api, queryClient, useApiMutation } from '@/shared/api';

import { contactSyncQuery } from '../api/contact-queries';
import { splitIntoBatches } from '../lib/address-book';

const RESYNC_INTERVAL_MS = 24 * 60 * 60 * 1000;
const SYNC_MUTATION_KEY = ['contacts', 'sync'];

/** Uploads the address book one batch at a time, which leaves the screen free between requests. */
export function useContactSync() {
  const { contacts } = useServices();
  const [progress, setProgress] = useState(0);

  async function uploadAddressBook(): Promise<void> {
    setProgress(0);
    const syncId = randomUUID();
    const batches = splitIntoBatches(await contacts.listContacts());
    for (const [index, entries] of batches.entries()) {
      const isLastBatch = index === batches.length - 1;
      const status = await api.post('/contacts/sync', { body: { syncId, entries, isLastBatch } });
      setProgress((index + 1) / batches.length);
      if (isLastBatch) queryClient.setQueryData(contactSyncQuery.queryKey, status);
    }
  }

  const sync = useApiMutation({
    mutationKey: SYNC_MUTATION_KEY,
    mutationFn: uploadAddressBook,
    invalidates: ['contacts'],
  });
  return { ...sync, progress };
}

/** Includes the daily sync that another screen started. */
export function useIsSyncingContacts(): boolean {
  return useIsMutating({ mutationKey: SYNC_MUTATION_KEY }) > 0;
}

/** While sync is on, finds the contacts who joined since yesterday. It never asks for the permission. */
export function useDailyContactSync(): void {
  const { contacts } = useServices();
  const { mutate: syncContacts } = useContactSync();
  // A cached status could turn sync back on after another device turned it off.
  const { data, isFetchedAfterMount, isSuccess } = useQuery({ ...contactSyncQuery, staleTime: 0 });
  const syncedAt = isFetchedAfterMount && isSuccess ? data.syncedAt : null;
  const hasStarted = useRef(false);

  useEffect(() => {
    if (hasStarted.current || !syncedAt || Date.now() - Date.parse(syncedAt) < RESYNC_INTERVAL_MS) return;
    hasStarted.current = true;
    void contacts.getPermission().then((permission) => permission === 'granted' && syncContacts());
  }, [contacts, syncContacts, syncedAt]);
}
