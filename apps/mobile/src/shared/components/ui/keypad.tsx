import { clsx } from 'clsx';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { playHaptic } from '@/shared/lib/haptics';

import { Icon } from './icon';
import { Text } from './text';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];
const SHORT_WINDOW_HEIGHT = 700;

interface KeyProps {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Key({ label, isDisabled, onPress, children }: KeyProps) {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  const handlePress = () => {
    playHaptic('selection');
    onPress();
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={clsx(
        'w-1/3 items-center justify-center rounded-field active:bg-muted',
        isShortWindow ? 'h-11' : 'h-14',
      )}
      onPress={handlePress}
    >
      {children}
    </Pressable>
  );
}

interface KeypadProps {
  onDigit: (digit: string) => void;
  onBackspace: () => void;
  isDisabled?: boolean;
  /** Fills the empty position to the left of zero. */
  accessory?: ReactNode;
}

export function Keypad({ onDigit, onBackspace, isDisabled = false, accessory }: KeypadProps) {
  const { t } = useTranslation('ui');

  const renderDigit = (digit: string) => (
    <Key key={digit} label={digit} isDisabled={isDisabled} onPress={() => onDigit(digit)}>
      <Text variant="title" weight="semibold" maxFontSizeMultiplier={1.4}>
        {digit}
      </Text>
    </Key>
  );

  return (
    <View className={clsx('flex-row flex-wrap', isDisabled && 'opacity-40')}>
      {DIGITS.map(renderDigit)}
      <View className="w-1/3 items-center justify-center">{accessory}</View>
      {renderDigit('0')}
      <Key label={t('backspace')} isDisabled={isDisabled} onPress={onBackspace}>
        <Icon icon={Delete} size={24} />
      </Key>
    </View>
  );
}
