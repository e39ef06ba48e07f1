import { useQuery } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas, useApiMutation } from '@/shared/api';
import {
  Badge,
  ConfirmationSheet,
  ListRow,
  ListSkeleton,
  OfflineBanner,
  QueryView,
  Screen,
  showToast,
  Text,
} from '@/shared/components/ui';
import { useDateFormat } from '@/shared/lib/use-date-format';
import { useOfflineReason } from '@/shared/lib/use-offline-reason';

type Device = Schemas['DeviceResponse'];

function DeviceRow({ device, onPress }: { device: Device; onPress: () => void }) {
  const { t } = useTranslation('profile', { keyPrefix: 'devices' });
  const { formatDate, formatDateTime } = useDateFormat();

  if (device.isCurrent) {
    const subtitle = t('signedInAt', { date: formatDate(device.createdAt) });
    return (
      <ListRow
        icon={Smartphone}
        tone="primary"
        title={device.name}
        subtitle={subtitle}
        detail={<Badge label={t('current')} />}
      />
    );
  }
  const subtitle = t('lastSeenAt', { date: formatDateTime(device.lastSeenAt) });
  return <ListRow icon={Smartphone} title={device.name} subtitle={subtitle} onPress={onPress} />;
}

function DisconnectSheet({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useTranslation('profile', { keyPrefix: 'devices' });
  const offlineReason = useOfflineReason();
  const revocation = useApiMutation({
    mutationFn: () => api.delete('/me/devices/{device_id}', { path: { device_id: device.id } }),
    invalidates: ['me'],
    onSuccess() {
      onClose();
      showToast(t('disconnected'), { kind: 'success' });
    },
  });

  return (
    <ConfirmationSheet
      isOpen
      title={t('disconnectTitle', { name: device.name })}
      description={t('disconnectDescription')}
      confirmLabel={t('disconnect')}
      isDestructive
      isLoading={revocation.isPending}
      disabledReason={offlineReason}
      error={revocation.error?.message}
      onClose={onClose}
      onConfirm={() => revocation.mutate()}
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('profile', { keyPrefix: 'devices' });
  const query = useQuery({ queryKey: ['me', 'devices'], queryFn: () => api.get('/me/devices') });
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({ items }) => (
          <>
            <OfflineBanner query={query} className="mb-2" />
            {items.map((device) => (
              <DeviceRow key={device.id} device={device} onPress={() => setSelectedDevice(device)} />
            ))}
            <Text variant="caption" className="mt-4">
              {t('hint')}
            </Text>
          </>
        )}
      </QueryView>
      {selectedDevice && <DisconnectSheet device={selectedDevice} onClose={() => setSelectedDevice(null)} />}
    </Screen>
  );
}
