import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import KeyRound from 'lucide-react-native/icons/key-round';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PaymentCard } from '@/shared/cards';
import { ActionTile, showToast } from '@/shared/components/ui';
import { playHaptic } from '@/shared/lib/haptics';
import { useOfflineReason } from '@/shared/lib/use-offline-reason';
import { PinSheet } from '@/shared/pin';
import { useMoneyRestriction } from '@/shared/session';

import { useFreezeCard } from '../api/mutations';
import { type SecretKind, useCardSecrets } from '../hooks/use-card-secrets';
import { SecretPanel } from './secret-panel';

interface CardControlsProps {
  card: PaymentCard;
  onUnfreeze: () => void;
}

function FreezeTile({ card, onUnfreeze }: CardControlsProps) {
  const { t } = useTranslation('cards');
  const freeze = useFreezeCard(card.id);
  const unfreezeRestriction = useMoneyRestriction();
  const offlineReason = useOfflineReason();

  function freezeCard(): void {
    freeze.mutate(undefined, {
      onSuccess: () => {
        playHaptic('success');
        showToast(t('freeze.done'), { kind: 'success' });
      },
      onError: (error) => showToast(error.message, { kind: 'error' }),
    });
  }

  return card.status === 'frozen' ? (
    <ActionTile
      icon={Sun}
      label={t('actions.unfreeze')}
      isPrimary
      disabledReason={unfreezeRestriction?.message}
      className="flex-1"
      onPress={onUnfreeze}
    />
  ) : (
    <ActionTile
      icon={Snowflake}
      label={t('actions.freeze')}
      disabledReason={freeze.isPending ? t('freeze.pending') : offlineReason}
      className="flex-1"
      onPress={freezeCard}
    />
  );
}

/** The tiles of an active or frozen card, and the secrets that they reveal. */
export function CardControls({ card, onUnfreeze }: CardControlsProps) {
  const { t } = useTranslation('cards');
  const { secret, revealSecret, hideSecret } = useCardSecrets(card.id);
  const [requestedSecret, setRequestedSecret] = useState<SecretKind | null>(null);
  const tileProps = { disabledReason: useMoneyRestriction()?.message, className: 'flex-1' };
  const orderRestriction = useMoneyRestriction({ ignore: ['pinLocked'] });

  async function submitPin(kind: SecretKind, pin: string): Promise<void> {
    await revealSecret(kind, pin);
    setRequestedSecret(null);
  }

  return (
    <View className="gap-4">
      <View className="flex-row">
        {secret ? (
          <ActionTile icon={EyeOff} label={t('actions.hide')} isPrimary className="flex-1" onPress={hideSecret} />
        ) : (
          <ActionTile
            icon={Eye}
            label={t('actions.reveal')}
            onPress={() => setRequestedSecret('credentials')}
            {...tileProps}
          />
        )}
        <FreezeTile card={card} onUnfreeze={onUnfreeze} />
        <ActionTile
          icon={Gauge}
          label={t('actions.limit')}
          onPress={() => router.push(`/cards/${card.id}/limit`)}
          {...tileProps}
        />
        {card.kind === 'physical' ? (
          <ActionTile
            icon={KeyRound}
            label={t('actions.chipPin')}
            onPress={() => setRequestedSecret('chipPin')}
            {...tileProps}
          />
        ) : (
          <ActionTile
            icon={Truck}
            label={t('actions.requestPhysical')}
            disabledReason={orderRestriction?.message}
            className="flex-1"
            onPress={() => router.push(`/cards/new?kind=physical&accountId=${card.accountId}`)}
          />
        )}
      </View>
      {secret && <SecretPanel secret={secret} />}
      {requestedSecret && (
        <PinSheet
          isOpen
          title={t(`secrets.titles.${requestedSecret}`)}
          onClose={() => setRequestedSecret(null)}
          onSubmit={(pin) => submitPin(requestedSecret, pin)}
        />
      )}
    </View>
  );
}
