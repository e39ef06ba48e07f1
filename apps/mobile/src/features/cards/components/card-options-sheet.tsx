import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type PaymentCard, useCardName } from '@/shared/cards';
import {
  Banner,
  Button,
  type ButtonProps,
  DOUBLE_TAP_INTERVAL_MS,
  ListRow,
  Sheet,
  showToast,
  Text,
} from '@/shared/components/ui';
import { useOfflineReason } from '@/shared/lib/use-offline-reason';
import { useMoneyRestriction } from '@/shared/session';

import { useCancelCard, useReplaceCard } from '../api/mutations';
import { DeliveryTimeline } from './delivery-timeline';

type Step = 'menu' | 'replace' | 'cancel';

interface StepProps {
  card: PaymentCard;
  onClose: () => void;
}

interface ConfirmationProps extends ButtonProps {
  description: string;
  error: Error | null;
  onPress: () => void;
  onClose: () => void;
}

function Confirmation({ description, error, onPress, onClose, ...buttonProps }: ConfirmationProps) {
  const { t } = useTranslation('cards');
  const [mountTime] = useState(() => Date.now());

  // The button appears where the menu's row was, so a double tap on that row would confirm an irreversible action.
  function confirmUnlessDoubleTap(): void {
    if (Math.abs(Date.now() - mountTime) >= DOUBLE_TAP_INTERVAL_MS) onPress();
  }

  return (
    <View className="gap-1">
      <Text color="mutedText">{description}</Text>
      {error && <Banner tone="danger" message={error.message} className="mt-2" />}
      <Button className="mt-3" onPress={confirmUnlessDoubleTap} {...buttonProps} />
      <Button label={t('options.keep')} variant="text" onPress={onClose} />
    </View>
  );
}

function CancelStep({ card, onClose }: StepProps) {
  const { t } = useTranslation('cards');
  const cancel = useCancelCard(card.id);

  function confirmCancellation(): void {
    onClose();
    showToast(t('cancel.done'), { kind: 'success' });
  }

  return (
    <Confirmation
      description={t('cancel.description')}
      label={t('cancel.action')}
      variant="danger"
      isLoading={cancel.isPending}
      error={cancel.error}
      onPress={() => cancel.mutate(undefined, { onSuccess: confirmCancellation })}
      onClose={onClose}
    />
  );
}

function ReplaceVirtualStep({ card, onClose }: StepProps) {
  const { t } = useTranslation('cards');
  const replace = useReplaceCard(card.id);

  function showReplacement({ id }: PaymentCard): void {
    onClose();
    router.setParams({ cardId: id });
    showToast(t('replace.virtualDone'), { kind: 'success' });
  }

  return (
    <Confirmation
      description={t('replace.virtualDescription')}
      label={t('replace.virtual')}
      isLoading={replace.isPending}
      error={replace.error}
      onPress={() => replace.mutate({}, { onSuccess: showReplacement })}
      onClose={onClose}
    />
  );
}

function MenuStep({ card, onClose, onSelect }: StepProps & { onSelect: (step: Step) => void }) {
  const { t } = useTranslation('cards');
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const offlineReason = useOfflineReason();

  function startReplacement(): void {
    if (card.kind === 'virtual') return onSelect('replace');
    onClose();
    router.push(`/cards/${card.id}/replace`);
  }

  return (
    <>
      {card.kind === 'physical' && card.activatedAt && (
        <View className="border-b border-border pb-4">
          <DeliveryTimeline card={card} />
        </View>
      )}
      <ListRow
        icon={RefreshCw}
        title={t(`replace.${card.kind}`)}
        subtitle={t(`replace.hints.${card.kind}`)}
        disabledReason={restriction?.message}
        onPress={startReplacement}
      />
      <ListRow
        icon={Trash2}
        tone="danger"
        title={t('cancel.action')}
        hasDivider={false}
        disabledReason={offlineReason}
        onPress={() => onSelect('cancel')}
      />
    </>
  );
}

/** The steps share one sheet, because iOS may not present a modal while it dismisses another. */
export function CardOptionsSheet(props: StepProps) {
  const { t } = useTranslation('cards');
  const cardName = useCardName()(props.card);
  const [step, setStep] = useState<Step>('menu');
  const titles = { menu: cardName, replace: t('replace.virtualTitle'), cancel: t('cancel.title', { card: cardName }) };

  return (
    <Sheet isOpen title={titles[step]} onClose={props.onClose}>
      {step === 'menu' && <MenuStep {...props} onSelect={setStep} />}
      {step === 'replace' && <ReplaceVirtualStep {...props} />}
      {step === 'cancel' && <CancelStep {...props} />}
    </Sheet>
  );
}
