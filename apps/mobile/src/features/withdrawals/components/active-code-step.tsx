import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/shared/api';
import { Banner, Button, ConfirmationSheet, showToast, Text } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';

import type { ActiveCode } from '../api/active-code-storage';
import { useCancelWithdrawalCode } from '../api/withdrawal-queries';
import { CodeCard } from './code-card';
import { NearestCashPointRow } from './nearest-cash-point-row';
import { WithdrawFrame } from './withdraw-frame';

const INSTRUCTIONS = ['go', 'tell', 'debit'] as const;

function Instructions() {
  const { t } = useTranslation('withdrawals');

  return (
    <View className="gap-3.5 border-b border-border pb-5 pt-6">
      {INSTRUCTIONS.map((instruction, index) => (
        <View key={instruction} accessible className="flex-row items-center gap-3">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-primary-soft">
            <Text variant="caption" weight="bold" color="primary" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{t(`code.instructions.${instruction}`)}</Text>
        </View>
      ))}
    </View>
  );
}

function CancelCodeButton({ activeCode }: { activeCode: ActiveCode }) {
  const { t } = useTranslation('withdrawals');
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelWithdrawalCode(() => showToast(t('cancel.done'), { kind: 'success' }));
  const disabledReason = useIsOnline() ? null : t('cancel.offline');

  return (
    <>
      <Button
        label={t('cancel.action')}
        variant="dangerText"
        disabledReason={disabledReason}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('cancel.title')}
        description={t('cancel.description', { amount: formatMoney(activeCode.amountCents) })}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        isDestructive
        isLoading={cancellation.isPending}
        disabledReason={disabledReason}
        error={cancellation.error?.message}
        onConfirm={() => cancellation.mutate(activeCode.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function ActiveCodeStep({ activeCode }: { activeCode: ActiveCode }) {
  const { t } = useTranslation('withdrawals');
  const isOnline = useIsOnline();

  return (
    <WithdrawFrame
      footer={
        <>
          <Button label={t('code.showMap')} icon={MapIcon} onPress={() => router.push('/withdraw/map')} />
          <CancelCodeButton activeCode={activeCode} />
        </>
      }
    >
      {!isOnline && <Banner icon={WifiOff} message={t('code.offline')} className="mb-3" />}
      <CodeCard activeCode={activeCode} />
      <Instructions />
      <NearestCashPointRow />
      <Text variant="caption" className="mt-4 text-center">
        {t('code.fraudWarning')}
      </Text>
    </WithdrawFrame>
  );
}
