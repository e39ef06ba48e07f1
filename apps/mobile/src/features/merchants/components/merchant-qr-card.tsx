import Copy from 'lucide-react-native/icons/copy';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/services';
import { Button, Card, Icon, QrCode, Sheet, Text, Touchable, useCopyToClipboard } from '@/shared/components/ui';

import type { MerchantDetail } from '../api/types';

/** The merchant's code and QR code. A tap enlarges them for someone else to scan. */
export function MerchantQrCard({ detail: { merchant, paymentLink } }: { detail: MerchantDetail }) {
  const { t } = useTranslation(['merchants', 'common']);
  const { sharing } = useServices();
  const copyToClipboard = useCopyToClipboard();
  const [isOpen, setIsOpen] = useState(false);
  const qrCodeLabel = t('qrCode.label', { name: merchant.name });

  const actions = (
    <>
      <Button
        label={t('common:actions.share')}
        icon={Share2}
        onPress={() => void sharing.shareText(t('qrCode.shareMessage', { name: merchant.name, link: paymentLink }))}
      />
      <Button
        label={t('qrCode.copyCode')}
        icon={Copy}
        variant="text"
        onPress={() => void copyToClipboard(merchant.formattedCode)}
      />
    </>
  );

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)}>
        <Card className="flex-row items-center gap-3 py-3">
          <QrCode value={paymentLink} label={qrCodeLabel} size={56} />
          <View className="flex-1">
            <Text variant="label">{t('qrCode.code', { code: merchant.formattedCode })}</Text>
            <Text variant="caption">{t('qrCode.hint')}</Text>
          </View>
          <Icon icon={Maximize2} color="primary" size={18} />
        </Card>
      </Touchable>
      <Sheet isOpen={isOpen} footer={actions} onClose={() => setIsOpen(false)}>
        <View className="items-center gap-3 pt-1">
          <Text variant="heading" role="heading" className="text-center">
            {merchant.name}
          </Text>
          <QrCode value={paymentLink} label={qrCodeLabel} />
          <Text variant="display" isTabular selectable style={{ letterSpacing: 2 }}>
            {merchant.formattedCode}
          </Text>
        </View>
      </Sheet>
    </>
  );
}
