import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

const NAVIGATION_ICONS = { back: ChevronLeft, close: X };

export interface ScreenHeaderProps {
  title?: string;
  /** A tab has a larger title and no back button. */
  isTab?: boolean;
  navigation?: 'back' | 'close' | 'none';
  /** Replaces the default of going back. */
  onBack?: () => void;
  /** Goes before the title, for example an Avatar. */
  leading?: ReactNode;
  /** IconButtons at the right edge. */
  actions?: ReactNode;
}

/** Goes back, or to Home when the screen was opened by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({
  title,
  isTab = false,
  navigation = isTab ? 'none' : 'back',
  onBack = navigateBack,
  leading,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation('ui');

  return (
    <View className="h-14 flex-row items-center px-5">
      {navigation !== 'none' && (
        <IconButton icon={NAVIGATION_ICONS[navigation]} label={t(navigation)} className="-ml-3" onPress={onBack} />
      )}
      {leading ? <View className="mr-3">{leading}</View> : null}
      <View className="flex-1">
        {title ? (
          <Text
            variant={isTab && !leading ? 'title' : 'heading'}
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions ? <View className="-mr-2 flex-row items-center gap-1">{actions}</View> : null}
    </View>
  );
}
