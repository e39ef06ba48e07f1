import CameraOff from 'lucide-react-native/icons/camera-off';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { EmptyState, type EmptyStateProps, Screen } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import { CodeEntrySheet } from '../components/code-entry-sheet';
import { CodeStatus } from '../components/code-status';
import { LiveScanner } from '../components/live-scanner';
import { PaymentOptions } from '../components/payment-options';
import { useCameraPermission } from '../hooks/use-camera-permission';
import { usePaymentCode } from '../hooks/use-payment-code';

export function ScannerScreen() {
  const { t } = useTranslation(['merchants', 'common']);
  const restriction = useMoneyRestriction();
  const { permission, requestPermission } = useCameraPermission({ shouldAsk: !restriction });
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const paymentCode = usePaymentCode({ onResolved: () => setIsTyping(false) });

  function toggleCodeEntry(isOpen: boolean): void {
    paymentCode.clearRefusal();
    setIsTyping(isOpen);
  }

  /** Why the camera cannot be shown, or null when it can. */
  function getCameraNotice(): EmptyStateProps | null {
    if (restriction) {
      const icon = restriction.reason === 'offline' ? WifiOff : Lock;
      return { icon, title: t('scanner.restrictedTitle'), description: restriction.message };
    }
    if (permission === 'denied' || permission === 'blocked') {
      const action =
        permission === 'denied'
          ? { label: t('camera.allow'), onPress: requestPermission }
          : { label: t('common:actions.openSettings'), onPress: () => void Linking.openSettings() };
      return { icon: CameraOff, title: t('camera.deniedTitle'), description: t('camera.deniedDescription'), action };
    }
    if (!isCameraUnavailable) return null;
    return {
      icon: CameraOff,
      title: t('camera.unavailableTitle'),
      description: t('camera.unavailableDescription'),
      action: { label: t('common:actions.retry'), onPress: () => setIsCameraUnavailable(false) },
    };
  }

  const cameraNotice = getCameraNotice();
  // While the sheet is open, it shows the progress and the refusal beside its field.
  const status = isTyping
    ? { isResolving: false, refusal: null }
    : { isResolving: paymentCode.isResolving, refusal: paymentCode.refusal };
  const options = (
    <PaymentOptions
      disabledReason={restriction?.message}
      onPickImage={() => void paymentCode.submitGalleryImage()}
      onPaste={() => void paymentCode.submitClipboard()}
      onType={() => toggleCodeEntry(true)}
    />
  );

  return (
    <>
      {cameraNotice ? (
        <Screen title={t('scanner.title')} footer={options}>
          <CodeStatus {...status} />
          <EmptyState {...cameraNotice} />
        </Screen>
      ) : (
        <LiveScanner
          {...status}
          hasPermission={permission === 'granted'}
          options={options}
          onScan={(text) => !isTyping && paymentCode.submitFrame(text)}
          onUnavailable={() => setIsCameraUnavailable(true)}
        />
      )}
      <CodeEntrySheet
        isOpen={isTyping}
        isSubmitting={paymentCode.isResolving}
        error={paymentCode.refusal?.message}
        onEdit={paymentCode.clearRefusal}
        onSubmit={(text) => void paymentCode.submitText(text)}
        onClose={() => toggleCodeEntry(false)}
      />
    </>
  );
}
