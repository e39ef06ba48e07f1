import Constants from 'expo-constants';
import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Gauge from 'lucide-react-native/icons/gauge';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidateTopics } from '@/shared/api';
import { Avatar, Banner, ListRow, type ListRowProps, Screen, SectionHeader, Text } from '@/shared/components/ui';
import { formatPhone } from '@/shared/lib/masks';
import { useCurrentUser, useMoneyRestriction } from '@/shared/session';

import { LanguageRow, ThemeRow } from '../components/preference-rows';
import { SignOutRow } from '../components/sign-out-row';

function LinkRow({ href, ...rowProps }: ListRowProps & { href: string }) {
  return <ListRow {...rowProps} onPress={() => router.push(href)} />;
}

function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

function ProfileHeader() {
  const { t } = useTranslation('profile');
  const { name, phone, status } = useCurrentUser();

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3.5">
        <Avatar name={name} tone="primary" size={60} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text color="mutedText">{formatPhone(phone)}</Text>
        </View>
      </View>
      {status !== 'approved' && status !== 'closed' && (
        <Banner
          tone={status === 'pending_review' ? 'warning' : 'danger'}
          message={t(`status.${status}`)}
          onPress={() => router.push('/registration/status')}
        />
      )}
    </View>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation('profile');
  const { email } = useCurrentUser();
  const disabledReason = useMoneyRestriction({ ignore: ['offline', 'pinLocked'] })?.message;

  return (
    <Screen isTab title={t('title')} className="gap-4" onRefresh={() => invalidateTopics(['me'])}>
      <ProfileHeader />
      <Section title={t('sections.account')}>
        <LinkRow href="/profile/personal-data" icon={IdCard} title={t('personalData.title')} />
        <LinkRow href="/profile/email" icon={Mail} title={t('email.title')} subtitle={email ?? t('email.notSet')} />
        <LinkRow href="/receive/keys" icon={KeyRound} title={t('pixKeys')} disabledReason={disabledReason} />
        <LinkRow href="/transfer/contacts-sync" icon={BookUser} title={t('contacts')} disabledReason={disabledReason} />
      </Section>
      <Section title={t('sections.security')}>
        <LinkRow href="/profile/pin" icon={LockKeyhole} title={t('changePin.title')} />
        <LinkRow href="/limits" icon={Gauge} title={t('limits')} disabledReason={disabledReason} />
        <LinkRow href="/profile/devices" icon={MonitorSmartphone} title={t('devices.title')} />
      </Section>
      <Section title={t('sections.preferences')}>
        <ThemeRow />
        <LanguageRow />
      </Section>
      <Section title={t('sections.more')}>
        <LinkRow href="/profile/licenses" icon={ScrollText} title={t('licenses.title')} />
        <LinkRow href="/profile/closure" icon={UserRoundX} title={t('closure.title')} />
        <SignOutRow />
      </Section>
      <Text variant="caption" className="text-center">
        Ciranda {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
