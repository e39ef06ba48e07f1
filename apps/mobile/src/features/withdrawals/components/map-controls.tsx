import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconButton, Text } from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

import { useMapSheetHeights } from './map-sheet';

/** The attribution and the location button, which sit on the map just above the sheet. */
export function MapControls({ isLocating, onLocate }: { isLocating: boolean; onLocate: () => void }) {
  const { t } = useTranslation('withdrawals');
  const { colors } = useTheme();

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 items-end"
      style={{ bottom: useMapSheetHeights().collapsedHeight + 6 }}
    >
      {isLocating ? (
        <View className="h-11 w-11 justify-center rounded-full border border-border bg-surface">
          <ActivityIndicator color={colors.primary} aria-label={t('location.locating')} />
        </View>
      ) : (
        <IconButton icon={LocateFixed} label={t('location.action')} variant="surface" onPress={onLocate} />
      )}
      <View className="self-start rounded-full bg-surface px-2 py-0.5 opacity-90">
        <Text variant="micro" weight="medium" color="mutedText" maxFontSizeMultiplier={1.2}>
          {t('map.attribution')}
        </Text>
      </View>
    </View>
  );
}
