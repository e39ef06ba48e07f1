import { clsx } from 'clsx';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ActionTile } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

const MIN_SINGLE_ROW_WIDTH = 355;

export function QuickActions() {
  const { t } = useTranslation('home');
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  const paymentRestriction = useMoneyRestriction();
  // The Pix QR code and an active withdrawal code stay usable offline and during a PIN lock.
  const accountRestriction = useMoneyRestriction({ ignore: ['offline', 'pinLocked'] });

  const actions = [
    { name: 'receive', icon: QrCode, restriction: accountRestriction },
    { name: 'pay', icon: ScanLine, restriction: paymentRestriction },
    { name: 'transfer', icon: Send, restriction: paymentRestriction },
    { name: 'withdraw', icon: Banknote, restriction: accountRestriction },
    { name: 'support', icon: HeartHandshake, restriction: null },
    { name: 'cards', icon: CreditCard, restriction: null },
  ] as const;

  return (
    <View className={clsx('flex-row justify-between gap-y-3', !isSingleRow && 'flex-wrap')}>
      {actions.map(({ name, icon, restriction }) => (
        <ActionTile
          key={name}
          icon={icon}
          label={t(`actions.${name}`)}
          isPrimary={name === 'receive'}
          disabledReason={restriction?.message}
          maxFontSizeMultiplier={1.6}
          className={clsx(!isSingleRow && 'w-1/3')}
          onPress={() => router.navigate(`/${name}`)}
        />
      ))}
    </View>
  );
}
