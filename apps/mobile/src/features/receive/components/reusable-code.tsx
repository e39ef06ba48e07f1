import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Text, Touchable, useCopyToClipboard, useIsTextLarge } from '@/shared/components/ui';
import { useCurrentUser, useMoneyRestriction } from '@/shared/session';

import type { ActiveKey } from '../api/keys';
import { CodeCard } from './code-card';
import { CopyCodeButton } from './copy-code-button';

export function ReusableCode({ pixKey, canConfirm }: { pixKey: ActiveKey; canConfirm: boolean }) {
  const { t } = useTranslation('receive');
  const { name } = useCurrentUser();
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const copyToClipboard = useCopyToClipboard();
  const isTextLarge = useIsTextLarge();

  return (
    <View className="gap-3">
      <CodeCard brCode={pixKey.brCode} canConfirm={canConfirm}>
        <Text variant="heading" className="text-center">
          {name}
        </Text>
        <Touchable
          aria-label={t('keys.copyNamed', { key: pixKey.displayValue })}
          className="-mb-1 -mt-2.5 min-h-11 max-w-full flex-row items-center gap-1.5 py-2.5"
          onPress={() => void copyToClipboard(pixKey.value, t('keys.copied'))}
        >
          <Text
            variant="caption"
            numberOfLines={isTextLarge ? 2 : 1}
            ellipsizeMode="middle"
            className="shrink text-center"
          >
            {t('code.key', { key: pixKey.displayValue })}
          </Text>
          <View>
            <Icon icon={Copy} color="primary" size={15} />
          </View>
        </Touchable>
      </CodeCard>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label={t('home.setAmount')}
          icon={Plus}
          className="grow"
          disabledReason={restriction?.message}
          onPress={() => router.push('/receive/charges/new')}
        />
        <CopyCodeButton brCode={pixKey.brCode} variant="secondary" className="grow" />
      </View>
    </View>
  );
}
