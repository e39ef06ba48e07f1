import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, ListRow, OfflineBanner, QueryView, Screen, SectionHeader, Text } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import { type PixKey, type PixKeyList, type PixKeyOption, usePixKeys } from '../api/keys';
import { AddKeySheet, KeyActionsSheet } from '../components/key-sheets';
import { RestrictedState } from '../components/missing-key-state';
import { useReceivingRestriction } from '../hooks/use-receiving-restriction';
import { KEY_ICONS } from '../lib/key-icons';

function KeyRow({ pixKey, onPress }: { pixKey: PixKey; onPress: () => void }) {
  const { t } = useTranslation('receive');
  const defaultBadge = pixKey.isDefault ? <Badge label={t('keys.default')} /> : undefined;
  return (
    <ListRow
      icon={KEY_ICONS[pixKey.type]}
      tone="primary"
      title={t(`keys.types.${pixKey.type}`)}
      subtitle={pixKey.displayValue}
      detail={pixKey.isActive ? defaultBadge : <Badge label={t('keys.registering')} tone="warning" />}
      onPress={onPress}
    />
  );
}

function RegisteredKeys({ keyList: { items, maximumCount } }: { keyList: PixKeyList }) {
  const { t } = useTranslation('receive');
  const [selectedKey, setSelectedKey] = useState<PixKey | null>(null);

  return (
    <View>
      <SectionHeader
        title={t('keys.registered')}
        trailing={<Text variant="caption">{t('keys.count', { keyCount: items.length, maximumCount })}</Text>}
      />
      {items.length === 0 && <Text color="mutedText">{t('noKey.hint')}</Text>}
      {items.map((pixKey) => (
        <KeyRow key={pixKey.id} pixKey={pixKey} onPress={() => setSelectedKey(pixKey)} />
      ))}
      {selectedKey && <KeyActionsSheet pixKey={selectedKey} onClose={() => setSelectedKey(null)} />}
    </View>
  );
}

function KeyOptions({ keyList: { items, options, maximumCount } }: { keyList: PixKeyList }) {
  const { t } = useTranslation('receive');
  const [selectedOption, setSelectedOption] = useState<PixKeyOption | null>(null);
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const limitMessage = items.length >= maximumCount ? t('keys.limitReached', { maximumCount }) : undefined;

  function renderOption(option: PixKeyOption) {
    const needsEmail = option.type === 'email' && option.displayValue === null;
    return (
      <ListRow
        key={option.type}
        icon={KEY_ICONS[option.type]}
        title={t(`keys.types.${option.type}`)}
        subtitle={option.displayValue ?? t(needsEmail ? 'keys.emailHint' : 'keys.randomHint')}
        trailing={needsEmail ? undefined : <Icon icon={Plus} color="primary" />}
        disabledReason={restriction?.message ?? limitMessage}
        onPress={() => (needsEmail ? router.push('/profile/email') : setSelectedOption(option))}
      />
    );
  }

  return (
    <View>
      <SectionHeader title={t('keys.add')} />
      {options.map(renderOption)}
      {selectedOption && <AddKeySheet option={selectedOption} onClose={() => setSelectedOption(null)} />}
    </View>
  );
}

export function KeysScreen() {
  const { t } = useTranslation('receive');
  const query = usePixKeys();
  const restriction = useReceivingRestriction();

  return (
    <Screen title={t('keys.title')} className="gap-4" onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      {restriction ? (
        <RestrictedState message={restriction.message} />
      ) : (
        <QueryView query={query}>
          {(keyList) => (
            <>
              <RegisteredKeys keyList={keyList} />
              <KeyOptions keyList={keyList} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
