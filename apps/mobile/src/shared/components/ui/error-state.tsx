import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useIsOnline } from '@/shared/api';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation('ui');
  const isOnline = useIsOnline();

  return (
    <EmptyState
      icon={isOnline ? CloudOff : WifiOff}
      title={t(isOnline ? 'error.title' : 'error.offlineTitle')}
      description={isOnline ? getErrorMessage(error) : t('error.offlineDescription')}
      action={{ label: t('retry'), variant: 'secondary', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
