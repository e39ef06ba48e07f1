import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile, showToast } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import { MAX_RECIPIENT_TEXT_LENGTH } from '../lib/recipient-text';

export function TransferShortcuts({ onPaste }: { onPaste: (text: string) => void }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'shortcuts' });
  const paymentReason = useMoneyRestriction()?.message;
  const requestReason = useMoneyRestriction({ ignore: ['pinLocked'] })?.message;

  async function pasteText(): Promise<void> {
    const text = (await getStringAsync()).trim().slice(0, MAX_RECIPIENT_TEXT_LENGTH);
    if (text === '') showToast(t('nothingToPaste'));
    else onPaste(text);
  }

  const shortcuts = [
    { label: t('paste'), icon: ClipboardPaste, onPress: () => void pasteText() },
    { label: t('scan'), icon: ScanLine, onPress: () => router.push('/pay') },
    { label: t('bankAccount'), icon: Landmark, onPress: () => router.push('/transfer/bank-account') },
  ];

  return (
    <View className="-mx-2 flex-row pt-1">
      {shortcuts.map((shortcut) => (
        <ActionTile key={shortcut.label} {...shortcut} disabledReason={paymentReason} className="flex-1" />
      ))}
      <ActionTile
        label={t('request')}
        icon={HandCoins}
        disabledReason={requestReason}
        className="flex-1"
        onPress={() => router.push('/transfer/requests/new')}
      />
    </View>
  );
}
