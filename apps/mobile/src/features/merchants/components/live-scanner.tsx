import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/services';
import { IconButton, ScreenHeader, Text, useBottomMargin } from '@/shared/components/ui';
import { useSessionStore } from '@/shared/session';
import { ThemeScope } from '@/shared/theme';

import { CodeStatus, type CodeStatusProps } from './code-status';
import { Viewfinder } from './viewfinder';

interface LiveScannerProps extends CodeStatusProps {
  hasPermission: boolean;
  onScan: (text: string) => void;
  onUnavailable: () => void;
  /** The other ways to pay, in a panel below the picture. */
  options: ReactNode;
}

export function LiveScanner({ hasPermission, onScan, onUnavailable, options, ...status }: LiveScannerProps) {
  const { t } = useTranslation('merchants');
  const { ScannerView } = useServices().camera;
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const isFocused = useIsFocused();
  const isAppLocked = useSessionStore((session) => session.isAppLocked);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [frameArea, setFrameArea] = useState({ x: 0, y: 0, width: 0, height: 0 });

  const isVisible = isFocused && !isAppLocked;
  const idleCornerColor = status.refusal && !status.refusal.transactionId ? 'danger' : 'text';
  const torchButton = (
    <IconButton
      icon={isTorchOn ? FlashlightOff : Flashlight}
      label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
      variant={isTorchOn ? 'primary' : 'plain'}
      isRepeatable
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <View className="flex-1 bg-surface">
      {isVisible && <StatusBar style="light" />}
      {/* The picture is dimmed in both themes, and continues behind the panel's rounded corners. */}
      <ThemeScope scheme="dark" className="-mb-7 flex-1 bg-background pb-7">
        {isVisible && hasPermission && (
          <ScannerView isTorchOn={isTorchOn} onScan={onScan} onUnavailable={onUnavailable} />
        )}
        <Viewfinder area={frameArea} cornerColor={status.isResolving ? 'primary' : idleCornerColor} />
        <View style={{ paddingTop: insets.top }}>
          <ScreenHeader title={t('scanner.title')} actions={hasPermission && torchButton} />
        </View>
        <View className="flex-1" onLayout={(event) => setFrameArea(event.nativeEvent.layout)} />
        <View className="min-h-28 justify-center px-5 pb-4">
          {status.isResolving || status.refusal ? (
            <CodeStatus {...status} />
          ) : (
            <View className="items-center gap-1">
              <Text variant="heading" className="text-center">
                {t('scanner.hint')}
              </Text>
              <Text variant="caption" color="text" className="max-w-[280px] text-center opacity-80">
                {t('scanner.barcodeHint')}
              </Text>
            </View>
          )}
        </View>
      </ThemeScope>
      <View className="rounded-t-sheet bg-surface px-3 pt-5" style={{ paddingBottom: bottomMargin }}>
        {options}
      </View>
    </View>
  );
}
