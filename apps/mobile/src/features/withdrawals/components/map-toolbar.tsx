import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CASH_POINT_CATEGORIES, type CashPointCategory } from '@/services/cash-points/cash-point';
import { Chip, IconButton, navigateBack } from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

import type { CashPointFilter } from '../lib/cash-point-filter';
import { CATEGORY_ICONS } from '../lib/category-icons';

export const MAP_TOOLBAR_HEIGHT = 56;

interface MapToolbarProps {
  filter: CashPointFilter;
  onFilterChange: (filter: CashPointFilter) => void;
}

/** Fades the map out at the top, which keeps the status bar legible. */
export function StatusBarScrim() {
  const { background } = useTheme().colors;
  const { top } = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={[background, `${background}cc`, `${background}00`]}
      style={{ position: 'absolute', left: 0, right: 0, height: top + MAP_TOOLBAR_HEIGHT, pointerEvents: 'none' }}
    />
  );
}

export function MapToolbar({ filter, onFilterChange }: MapToolbarProps) {
  const { t } = useTranslation(['withdrawals', 'common']);
  const { top } = useSafeAreaInsets();

  function toggleCategory(category: CashPointCategory): void {
    const otherCategories = filter.categories.filter((selectedCategory) => selectedCategory !== category);
    const wasSelected = filter.categories.includes(category);
    onFilterChange({ ...filter, categories: wasSelected ? otherCategories : [...otherCategories, category] });
  }

  return (
    <View className="absolute inset-x-0 z-10 flex-row items-center pl-4" style={{ top, height: MAP_TOOLBAR_HEIGHT }}>
      <IconButton icon={ChevronLeft} label={t('common:actions.back')} variant="surface" onPress={navigateBack} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 pl-2 pr-4">
        {(['isOpenNow', 'isAlwaysOpen'] as const).map((name) => (
          <Chip
            key={name}
            label={t(`filters.${name}`)}
            variant="surface"
            isSelected={filter[name]}
            onPress={() => onFilterChange({ ...filter, [name]: !filter[name] })}
          />
        ))}
        {CASH_POINT_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`categories.${category}`)}
            icon={CATEGORY_ICONS[category]}
            variant="surface"
            isSelected={filter.categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
