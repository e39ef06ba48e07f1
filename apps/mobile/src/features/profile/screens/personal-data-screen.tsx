import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAddress } from '@/shared/address';
import { DetailRow, ListRow, Screen } from '@/shared/components/ui';
import { formatNumericDate } from '@/shared/lib/dates';
import { formatCpf, formatPhone } from '@/shared/lib/masks';
import { useCurrentUser } from '@/shared/session';

export function PersonalDataScreen() {
  const { t } = useTranslation('profile', { keyPrefix: 'personalData' });
  const user = useCurrentUser();

  return (
    <Screen title={t('title')} className="gap-4">
      <View>
        <DetailRow label={t('name')} value={user.name} />
        <DetailRow label={t('cpf')} value={formatCpf(user.cpf)} copyText={user.cpf} />
        <DetailRow label={t('birthDate')} value={formatNumericDate(user.birthDate)} />
        <DetailRow label={t('phone')} value={formatPhone(user.phone)} />
        <DetailRow label={t('createdAt')} value={formatNumericDate(user.createdAt)} />
      </View>
      <View>
        <ListRow
          icon={MapPin}
          title={t('address')}
          subtitle={formatAddress(user.address)}
          onPress={() => router.push('/profile/address')}
        />
        <ListRow
          icon={Smartphone}
          title={t('changePhone')}
          subtitle={t('changePhoneHint')}
          onPress={() => router.push('/recovery')}
        />
        <ListRow
          icon={MessageCircle}
          title={t('correct')}
          subtitle={t('correctHint')}
          hasDivider={false}
          onPress={() => router.push('/chat/new')}
        />
      </View>
    </Screen>
  );
}
