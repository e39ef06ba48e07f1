import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/shared/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps extends TextInputProps {
  /** Also names the field for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ className, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();

  return (
    <View className={clsx('min-h-11 flex-row items-center gap-2 rounded-full bg-muted pl-3.5', className)}>
      <Icon icon={Search} color="mutedText" size={18} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={80}
        maxFontSizeMultiplier={1.3}
        placeholderTextColor={colors.mutedText}
        selectionColor={colors.primary}
        className="min-h-11 min-w-0 flex-1 py-2 pr-2 font-medium text-[15px] text-text outline-none"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon={X} label={t('clearSearch')} onPress={() => inputProps.onChangeText('')} />
      )}
    </View>
  );
}
