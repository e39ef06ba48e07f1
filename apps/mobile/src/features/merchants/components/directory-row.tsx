import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, SectionHeader } from '@/shared/components/ui';

import type { DirectoryEntry } from '../api/types';
import { CATEGORY_ICONS } from '../lib/categories';

interface DirectoryRowProps {
  entry: DirectoryEntry;
  previousEntry: DirectoryEntry | undefined;
}

export function DirectoryRow({ entry: { merchant, section }, previousEntry }: DirectoryRowProps) {
  const { t } = useTranslation('merchants');
  // A list without favorites or recent merchants needs no heading.
  const hasHeading = section !== (previousEntry?.section ?? 'other');

  return (
    <View>
      {hasHeading && <SectionHeader title={t(`directory.sections.${section}`)} className={previousEntry && 'mt-3'} />}
      <ListRow
        title={merchant.name}
        subtitle={`${t(`categories.${merchant.category}`)} · ${merchant.city}, ${merchant.state}`}
        icon={CATEGORY_ICONS[merchant.category]}
        tone={section === 'favorite' ? 'primary' : 'neutral'}
        onPress={() => router.push(`/merchants/${merchant.code}`)}
      />
    </View>
  );
}
