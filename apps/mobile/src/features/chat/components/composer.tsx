import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton, Text } from '@/shared/components/ui';
import { playHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme';

import { useDraft } from '../hooks/use-draft';

const MAX_MESSAGE_LENGTH = 2_000;
const COUNTER_THRESHOLD = 200;

interface ComposerProps {
  draftKey: string;
  onSend: (text: string) => void;
}

function CharacterCounter({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation('chat');
  if (remainingCount > COUNTER_THRESHOLD) return null;

  const isTooLong = remainingCount < 0;
  return (
    <Text variant="caption" color={isTooLong ? 'danger' : 'mutedText'} aria-live="polite" className="px-4">
      {t(isTooLong ? 'composer.excess' : 'composer.remaining', { count: Math.abs(remainingCount) })}
    </Text>
  );
}

export function Composer({ draftKey, onSend }: ComposerProps) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const [draft, setDraft] = useDraft(draftKey);
  const text = draft.trim();
  // Counts code points, as the server does. A `maxLength` would cut pasted text without saying so.
  const remainingCount = MAX_MESSAGE_LENGTH - [...text].length;
  const tooLongReason = remainingCount < 0 ? t('composer.tooLongReason') : null;

  function sendDraft(): void {
    playHaptic('selection');
    setDraft('');
    onSend(text);
  }

  return (
    <>
      <CharacterCounter remainingCount={remainingCount} />
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          placeholderTextColor={colors.mutedText}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={2}
          value={draft}
          onChangeText={setDraft}
          className="max-h-36 min-h-11 flex-1 rounded-[22px] bg-muted px-4 py-2.5 font-medium text-[16px] text-text outline-none"
        />
        <IconButton
          isRepeatable
          icon={ArrowUp}
          variant="primary"
          label={t('composer.send')}
          disabledReason={text ? tooLongReason : t('composer.emptyReason')}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}
