import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type PaymentCard, useCardName } from '@/shared/cards';
import { ConfirmationSheet, ListRow, Sheet, showToast } from '@/shared/components/ui';
import { useOfflineReason } from '@/shared/lib/use-offline-reason';
import { useMoneyRestriction } from '@/shared/session';

import { useCancelCard, useReplaceCard } from '../api/mutations';
import { DeliveryTimeline } from './delivery-timeline';

interface CardSheetProps {
  card: PaymentCard;
  onClose: () => void;
}

function CancelSheet({ card, onClose }: CardSheetProps) {
  const { t } = useTranslation('cards');
  const cancel = useCancelCard(card.id);

  function finish(): void {
    onClose();
    showToast(t('cancel.done'), { kind: 'success' });
  }

  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      title={t('cancel.title', { card: useCardName()(card) })}
      description={t('cancel.description')}
      confirmLabel={t('cancel.action')}
      cancelLabel={t('options.keep')}
      isLoading={cancel.isPending}
      error={cancel.error?.message}
      onConfirm={() => cancel.mutate(undefined, { onSuccess: finish })}
      onClose={onClose}
    />
  );
}

function ReplaceVirtualSheet({ card, onClose }: CardSheetProps) {
  const { t } = useTranslation('cards');
  const replace = useReplaceCard(card.id);

  function showReplacement({ id }: PaymentCard): void {
    onClose();
    router.setParams({ cardId: id });
    showToast(t('replace.virtualDone'), { kind: 'success' });
  }

  return (
    <ConfirmationSheet
      isOpen
      title={t('replace.virtualTitle')}
      description={t('replace.virtualDescription')}
      confirmLabel={t('replace.virtual')}
      cancelLabel={t('options.keep')}
      isLoading={replace.isPending}
      error={replace.error?.message}
      onConfirm={() => replace.mutate({}, { onSuccess: showReplacement })}
      onClose={onClose}
    />
  );
}

export function CardOptionsSheet({ card, onClose }: CardSheetProps) {
  const { t } = useTranslation('cards');
  const cardName = useCardName()(card);
  const replaceRestriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const offlineReason = useOfflineReason();
  const [step, setStep] = useState<'menu' | 'replace' | 'cancel'>('menu');

  function startReplacement(): void {
    if (card.kind === 'virtual') return setStep('replace');
    onClose();
    router.push(`/cards/${card.id}/replace`);
  }

  if (step === 'cancel') return <CancelSheet card={card} onClose={onClose} />;
  if (step === 'replace') return <ReplaceVirtualSheet card={card} onClose={onClose} />;
  return (
    <Sheet isOpen title={cardName} onClose={onClose}>
      {card.kind === 'physical' && card.activatedAt && (
        <View className="border-b border-border pb-4">
          <DeliveryTimeline card={card} />
        </View>
      )}
      <ListRow
        icon={RefreshCw}
        title={t(`replace.${card.kind}`)}
        subtitle={t(`replace.hints.${card.kind}`)}
        disabledReason={replaceRestriction?.message}
        onPress={startReplacement}
      />
      <ListRow
        icon={Trash2}
        tone="danger"
        title={t('cancel.action')}
        hasDivider={false}
        disabledReason={offlineReason}
        onPress={() => setStep('cancel')}
      />
    </Sheet>
  );
}
