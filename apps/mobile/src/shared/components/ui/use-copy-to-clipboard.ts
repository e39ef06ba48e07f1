import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/shared/lib/haptics';

import { showToast } from './toast';

/** Returns a function that copies `text` and confirms it with a toast. */
export function useCopyToClipboard(): (text: string, confirmation?: string) => Promise<void> {
  const { t } = useTranslation('ui');

  return async (text, confirmation = t('copied')) => {
    try {
      await setStringAsync(text);
    } catch {
      showToast(t('copyFailed'), { kind: 'error' });
      return;
    }
    playHaptic('success');
    showToast(confirmation, { kind: 'success' });
  };
}
