import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Avatar, SectionHeader, Text, Touchable, useIsTextLarge } from '@/shared/components/ui';
import { getFirstName } from '@/shared/lib/names';

import { useRecentRecipients } from '../api/recipient-queries';

export function RecentRecipients({ disabledReason }: { disabledReason?: string }) {
  const { t } = useTranslation('transfer');
  const recipients = useRecentRecipients().data?.items ?? [];
  const widthClass = useIsTextLarge() ? 'w-32' : 'w-20';
  if (recipients.length === 0) return null;

  return (
    <View className="mt-3">
      <SectionHeader title={t('recent')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-5"
        contentContainerClassName="px-3"
      >
        {recipients.map(({ id, kind, name, institution }) => (
          <Touchable
            key={id}
            aria-label={`${name}, ${institution}`}
            disabledReason={disabledReason}
            onPress={() => router.push({ pathname: '/transfer/send', params: { recentRecipientId: id } })}
          >
            <View className={clsx('items-center px-1', widthClass, disabledReason && 'opacity-40')}>
              <Avatar name={name} size={56} tone={kind === 'user' ? 'primary' : 'neutral'} />
              <Text variant="caption" weight="semibold" color="text" numberOfLines={1} className="mt-1.5">
                {getFirstName(name)}
              </Text>
              <Text variant="micro" weight="medium" color="mutedText" numberOfLines={1}>
                {institution}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
