import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/services';
import { EmptyState } from '@/shared/components/ui';
import { ThemeProvider } from '@/shared/theme';

/** Replaces the root layout after a rendering error, so it relies on none of its providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(['shell', 'common']);
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.reportError(error);
    void hideAsync();
  }, [crashReporter, error]);

  return (
    <ThemeProvider>
      <View className="flex-1 px-5">
        <EmptyState
          icon={TriangleAlert}
          title={t('crash.title')}
          description={t('crash.description')}
          action={{ label: t('common:actions.retry'), onPress: () => void retry() }}
        />
      </View>
    </ThemeProvider>
  );
}
