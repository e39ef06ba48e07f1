import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showToast, Touchable } from '@/shared/components/ui';
import { playHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme';

import { useSetFavorite } from '../api/queries';

export function FavoriteButton({ code, isFavorite: isSavedFavorite }: { code: string; isFavorite: boolean }) {
  const { t } = useTranslation('merchants');
  const { colors } = useTheme();
  const setFavorite = useSetFavorite(code);
  const isFavorite = setFavorite.isPending ? setFavorite.variables : isSavedFavorite;

  function toggleFavorite(): void {
    if (setFavorite.isPending) return;
    playHaptic('selection');
    setFavorite.mutate(!isFavorite, { onError: (error) => showToast(error.message, { kind: 'error' }) });
  }

  return (
    <Touchable aria-label={t(isFavorite ? 'merchant.removeFavorite' : 'merchant.addFavorite')} onPress={toggleFavorite}>
      <View className="h-11 w-11 items-center justify-center">
        <Star
          aria-hidden
          size={22}
          color={isFavorite ? colors.warning : colors.text}
          fill={isFavorite ? colors.accent : 'none'}
        />
      </View>
    </Touchable>
  );
}
