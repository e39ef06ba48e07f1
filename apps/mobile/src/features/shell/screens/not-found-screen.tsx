import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/shared/components/ui';

export function NotFoundScreen() {
  const { t } = useTranslation('shell');

  return (
    <Screen navigation="close">
      <EmptyState
        icon={Unlink}
        title={t('notFound.title')}
        description={t('notFound.description')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
