import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/shared/components/ui';

import type { MerchantCategory } from '../api/types';
import { CATEGORIES, CATEGORY_ICONS } from '../lib/categories';

interface CategoryChipsProps {
  /** Undefined selects every category. */
  value: MerchantCategory | undefined;
  onChange: (category: MerchantCategory | undefined) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation('merchants');

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-5"
    >
      <Chip label={t('directory.allCategories')} isSelected={!value} onPress={() => onChange(undefined)} />
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          icon={CATEGORY_ICONS[category]}
          label={t(`categories.${category}`)}
          isSelected={category === value}
          onPress={() => onChange(category === value ? undefined : category)}
        />
      ))}
    </ScrollView>
  );
}
