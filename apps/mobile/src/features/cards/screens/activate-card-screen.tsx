import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '@/shared/api';
import { openCard, type PaymentCard } from '@/shared/cards';
import { Button, Screen, showToast, TextField } from '@/shared/components/ui';
import { playHaptic } from '@/shared/lib/haptics';
import { extractDigits } from '@/shared/lib/masks';
import { PinSheet } from '@/shared/pin';
import { useMoneyRestriction } from '@/shared/session';

import { useActivateCard } from '../api/mutations';
import { CardFace } from '../components/card-face';
import { CardRoute } from '../components/card-route';
import { useCardAccount } from '../hooks/use-card-account';

const DIGIT_COUNT = 4;

function ActivationForm({ card }: { card: PaymentCard }) {
  const { t } = useTranslation(['cards', 'common']);
  const account = useCardAccount(card);
  const restriction = useMoneyRestriction();
  const activate = useActivateCard(card.id);
  const [last4, setLast4] = useState('');
  const [digitsError, setDigitsError] = useState<string | null>(null);
  const [isPinRequested, setIsPinRequested] = useState(false);

  function requestPin(): void {
    if (last4.length < DIGIT_COUNT) return setDigitsError(t('activation.incomplete'));
    Keyboard.dismiss();
    setIsPinRequested(true);
  }

  async function submitPin(pin: string): Promise<void> {
    try {
      await activate.mutateAsync({ last4, pin });
      playHaptic('success');
      showToast(t('activation.done'), { kind: 'success' });
      openCard(card.id);
    } catch (error) {
      if (!hasErrorCode(error, 'wrong_last_digits')) throw error;
      setDigitsError(error.message);
    }
    setIsPinRequested(false);
  }

  return (
    <Screen
      title={t('activation.action')}
      className="gap-5"
      footer={
        <Button label={t('common:actions.continue')} disabledReason={restriction?.message} onPress={requestPin} />
      }
    >
      <CardFace card={{ ...card, last4: last4.padEnd(DIGIT_COUNT, '•') }} account={account} />
      <TextField
        label={t('activation.digits')}
        hint={t('activation.hint')}
        error={digitsError}
        value={last4}
        mask={(text) => extractDigits(text).slice(0, DIGIT_COUNT)}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        onChangeText={(digits) => {
          setLast4(digits);
          setDigitsError(null);
        }}
        onSubmitEditing={requestPin}
      />
      <PinSheet
        isOpen={isPinRequested}
        title={t('activation.action')}
        onClose={() => setIsPinRequested(false)}
        onSubmit={submitPin}
      />
    </Screen>
  );
}

export function ActivateCardScreen() {
  const { t } = useTranslation('cards');
  return <CardRoute title={t('activation.action')}>{(card) => <ActivationForm card={card} />}</CardRoute>;
}
