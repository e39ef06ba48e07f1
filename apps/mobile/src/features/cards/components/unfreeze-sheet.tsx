import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/components/ui';
import { PinSheet } from '@/shared/pin';

import { useUnfreezeCard } from '../api/mutations';

export function UnfreezeSheet({ cardId, onClose }: { cardId: string; onClose: () => void }) {
  const { t } = useTranslation('cards');
  const unfreeze = useUnfreezeCard(cardId);

  async function submitPin(pin: string): Promise<void> {
    await unfreeze.mutateAsync(pin);
    onClose();
    showToast(t('unfreeze.done'), { kind: 'success' });
  }

  return <PinSheet isOpen title={t('unfreeze.title')} onClose={onClose} onSubmit={submitPin} />;
}
