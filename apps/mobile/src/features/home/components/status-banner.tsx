import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/ui';
import { useCurrentUser, useMoneyRestriction } from '@/shared/session';

/** Explains why the account cannot move money, when it cannot. */
export function StatusBanner() {
  const { t } = useTranslation('home');
  const { status, rejectReason, blockReason } = useCurrentUser();
  const restriction = useMoneyRestriction({ ignore: ['offline'] });
  const openRegistrationStatus = () => router.push('/registration/status');

  switch (status) {
    case 'pending_review':
      return (
        <Banner
          icon={Hourglass}
          title={t('status.pending.title')}
          message={t('status.pending.message')}
          onPress={openRegistrationStatus}
        />
      );
    case 'rejected':
      return (
        <Banner
          tone="danger"
          title={t('status.rejected.title')}
          message={rejectReason ?? t('status.rejected.message')}
          onPress={openRegistrationStatus}
        />
      );
    case 'blocked':
      return (
        <Banner
          tone="danger"
          icon={Lock}
          title={t('status.blocked.title')}
          message={blockReason ?? t('status.blocked.message')}
          onPress={() => router.navigate('/chat')}
        />
      );
    default:
      return restriction && <Banner icon={Lock} message={restriction.message} />;
  }
}
