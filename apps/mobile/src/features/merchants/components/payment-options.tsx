import { router } from 'expo-router';
import Barcode from 'lucide-react-native/icons/barcode';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ImageIcon from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '@/shared/components/ui';

interface PaymentOptionsProps {
  onPickImage: () => void;
  onPaste: () => void;
  onType: () => void;
  /** Disables every option but the directory. */
  disabledReason: string | undefined;
}

/** The ways to pay that need no camera. */
export function PaymentOptions({ onPickImage, onPaste, onType, disabledReason }: PaymentOptionsProps) {
  const { t } = useTranslation('merchants');
  const options = [
    { icon: ImageIcon, label: t('options.gallery'), onPress: onPickImage, disabledReason },
    { icon: ClipboardPaste, label: t('options.paste'), onPress: onPaste, disabledReason },
    { icon: Keyboard, label: t('options.type'), onPress: onType, disabledReason },
    { icon: Barcode, label: t('options.bill'), onPress: () => router.push('/bills'), disabledReason },
    { icon: Store, label: t('options.directory'), onPress: () => router.push('/merchants') },
  ];

  return (
    <View className="flex-row flex-wrap justify-around gap-y-3">
      {options.map((option) => (
        <ActionTile key={option.label} {...option} />
      ))}
    </View>
  );
}
