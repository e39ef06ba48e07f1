import { View } from 'react-native';

import { Avatar, Text } from '@/shared/components/ui';

import type { SupportRequest } from '../api/queries';
import { ContactMark } from './request-row';

export function RequesterHeader({ request: { requester, purpose } }: { request: SupportRequest }) {
  return (
    <View className="flex-row items-center gap-3 py-1">
      <Avatar name={requester.firstName} tone="primary" size={52} />
      <View className="flex-1">
        <Text variant="heading">{purpose}</Text>
        <Text variant="caption">{`${requester.firstName} · ${requester.state}`}</Text>
        {requester.isContact && <ContactMark />}
      </View>
    </View>
  );
}
