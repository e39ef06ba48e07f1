import { clsx } from 'clsx';
import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';

import type { ColorToken } from '@/shared/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useCopyToClipboard } from './use-copy-to-clipboard';
import { useIsTextLarge } from './use-is-text-large';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorToken;
  /** Makes a tap on the row copy this text. */
  copyText?: string;
  hasDivider?: boolean;
}

export function DetailRow({ label, value, valueColor, copyText, hasDivider = true }: DetailRowProps) {
  const copyToClipboard = useCopyToClipboard();
  const isTextLarge = useIsTextLarge();

  const content = (
    <View
      accessible={!copyText}
      className={clsx('min-h-11 flex-row items-center gap-3 py-2.5', hasDivider && 'border-b border-border')}
    >
      <View className={clsx('flex-1', !isTextLarge && 'flex-row items-center gap-3')}>
        <Text color="mutedText" className={clsx(!isTextLarge && 'max-w-[55%]')}>
          {label}
        </Text>
        <Text variant="label" color={valueColor} className={clsx(!isTextLarge && 'min-w-0 flex-1 text-right')}>
          {value}
        </Text>
      </View>
      {copyText ? <Icon icon={Copy} color="primary" size={16} /> : null}
    </View>
  );

  if (!copyText) return content;
  return <Touchable onPress={() => void copyToClipboard(copyText)}>{content}</Touchable>;
}
