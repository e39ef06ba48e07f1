import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Keypad, PinDots, Text } from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

import { usePinInput } from './use-pin-input';

export interface PinPadProps {
  prompt?: string;
  /** Shown until the user types again. */
  error?: string | null;
  /** Moves the keypad to the bottom of the screen and centres the dots above it. */
  isFullHeight?: boolean;
  onComplete: (pin: string) => Promise<void>;
}

export function PinPad({ prompt, error, isFullHeight = false, onComplete }: PinPadProps) {
  const { t } = useTranslation('pin');
  const { colors } = useTheme();
  const { digitCount, isSubmitting, appendDigit, removeDigit } = usePinInput(onComplete);
  const hasError = Boolean(error) && digitCount === 0;

  return (
    <View className={clsx(isFullHeight && 'grow')}>
      <View className={clsx('justify-center gap-1', isFullHeight && 'grow py-3')}>
        {prompt ? (
          <Text variant="label" className="text-center">
            {prompt}
          </Text>
        ) : null}
        <PinDots filledCount={digitCount} hasError={hasError} />
        <View className="min-h-5 justify-center">
          {isSubmitting && <ActivityIndicator aria-label={t('checking')} color={colors.primary} />}
          {hasError && (
            <Text variant="caption" color="danger" role="alert" aria-live="assertive" className="text-center">
              {error}
            </Text>
          )}
        </View>
      </View>
      <View testID="pin-keypad">
        <Keypad onDigit={appendDigit} onBackspace={removeDigit} isDisabled={isSubmitting} />
      </View>
    </View>
  );
}
