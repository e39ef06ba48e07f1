import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ACCOUNT_ICONS } from '@/shared/accounts';
import { Icon, Text, Touchable } from '@/shared/components/ui';
import { playHaptic } from '@/shared/lib/haptics';

import { SUB_ACCOUNT_KINDS, type SubAccount } from '../lib/sub-account-schema';

interface KindSelectorProps {
  value: SubAccount['kind'];
  onChange: (kind: SubAccount['kind']) => void;
}

export function KindSelector({ value, onChange }: KindSelectorProps) {
  const { t } = useTranslation('subAccounts');

  function selectKind(kind: SubAccount['kind']): void {
    playHaptic('selection');
    onChange(kind);
  }

  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label={t('form.kind')} className="flex-row gap-2">
        {SUB_ACCOUNT_KINDS.map((kind) => (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={kind === value}
            className={clsx(
              'flex-1 items-center gap-1.5 rounded-field border-[1.5px] px-1 py-3.5',
              kind === value ? 'border-primary bg-primary-soft' : 'border-border bg-surface',
            )}
            onPress={() => selectKind(kind)}
          >
            <Icon icon={ACCOUNT_ICONS[kind]} color={kind === value ? 'primary' : 'mutedText'} size={24} />
            <Text variant="label" color={kind === value ? 'primary' : 'text'} maxFontSizeMultiplier={1.3}>
              {t(`kinds.${kind}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <Text variant="caption">{t(`form.kindHints.${value}`)}</Text>
    </View>
  );
}
