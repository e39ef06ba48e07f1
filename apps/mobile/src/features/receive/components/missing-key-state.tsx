import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/ui';

import type { PixKeyList } from '../api/keys';
import { useReceivingRestriction } from '../hooks/use-receiving-restriction';

export function RestrictedState({ message }: { message: string }) {
  const { t } = useTranslation('receive');
  return <EmptyState icon={Lock} title={t('noKey.restricted')} description={message} />;
}

/** Explains why there is no QR code to show. */
export function MissingKeyState({ keyList }: { keyList: PixKeyList }) {
  const { t } = useTranslation('receive');
  const restriction = useReceivingRestriction();

  if (restriction) return <RestrictedState message={restriction.message} />;
  if (keyList.items.length > 0) {
    return <EmptyState icon={Hourglass} title={t('noKey.registering')} description={t('noKey.registeringHint')} />;
  }
  return (
    <EmptyState
      icon={KeyRound}
      title={t('noKey.title')}
      description={t('noKey.hint')}
      action={{ label: t('keys.add'), onPress: () => router.push('/receive/keys') }}
    />
  );
}
