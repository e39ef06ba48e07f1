import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Banner, Text } from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

import type { CodeRefusal } from '../hooks/use-payment-code';

export interface CodeStatusProps {
  isResolving: boolean;
  refusal: CodeRefusal | null;
}

/** Shows that a code is being read, or why it cannot be paid. */
export function CodeStatus({ isResolving, refusal }: CodeStatusProps) {
  const { t } = useTranslation('merchants');
  const { colors } = useTheme();

  if (isResolving) {
    return (
      <View role="status" aria-live="polite" className="flex-row items-center justify-center gap-2">
        <ActivityIndicator color={colors.primary} />
        <Text variant="label">{t('scanner.resolving')}</Text>
      </View>
    );
  }
  if (!refusal) return null;

  const { message, transactionId } = refusal;
  return transactionId ? (
    <Banner
      tone="success"
      title={message}
      message={t('checkout.openReceipt')}
      onPress={() => router.push(`/receipt/${transactionId}`)}
    />
  ) : (
    <Banner tone="danger" message={message} />
  );
}
