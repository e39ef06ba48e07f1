import ImageIcon from 'lucide-react-native/icons/image';
import Share2 from 'lucide-react-native/icons/share-2';
import Type from 'lucide-react-native/icons/type';
import { type Ref, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/services';
import { BrandMark, Button, IconButton, LargeAmount, QrCode, Sheet, showToast, Text } from '@/shared/components/ui';
import { useCurrentUser } from '@/shared/session';
import { ThemeScope } from '@/shared/theme';

interface SharedCode {
  brCode: string;
  amountCents?: number | null;
  caption?: string | null;
}

/** The shared image. It is always light, because it is also printed. */
function CodePoster({ brCode, amountCents, caption, ref }: SharedCode & { ref: Ref<View> }) {
  const { t } = useTranslation('receive');
  const { name } = useCurrentUser();
  return (
    <ThemeScope scheme="light" className="overflow-hidden rounded-card border border-border">
      <View ref={ref} collapsable={false} className="items-center bg-surface px-4 py-5">
        <View className="flex-row items-center gap-2">
          <BrandMark size={22} />
          <Text variant="heading" color="primary">
            {t('share.posterTitle')}
          </Text>
        </View>
        <QrCode value={brCode} label={t('code.label')} />
        {amountCents ? <LargeAmount cents={amountCents} size="small" /> : null}
        <Text variant="heading" className="text-center">
          {name}
        </Text>
        {caption ? (
          <Text variant="caption" className="text-center">
            {caption}
          </Text>
        ) : null}
      </View>
    </ThemeScope>
  );
}

export function ShareCodeButton(code: SharedCode) {
  const { t } = useTranslation(['receive', 'common']);
  const { sharing } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const posterRef = useRef<View>(null);
  const reportFailure = () => showToast(t('share.failed'), { kind: 'error' });

  const actions = (
    <View className="gap-2">
      <Button
        label={t('share.image')}
        icon={ImageIcon}
        onPress={() => void sharing.shareViewAsImage(posterRef).catch(reportFailure)}
      />
      {/* The code goes alone, because the payer copies the whole message into a bank's app. */}
      <Button
        label={t('share.text')}
        icon={Type}
        variant="secondary"
        onPress={() => void sharing.shareText(code.brCode).catch(reportFailure)}
      />
    </View>
  );

  return (
    <>
      <IconButton icon={Share2} label={t('common:actions.share')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} footer={actions}>
        <CodePoster ref={posterRef} {...code} />
      </Sheet>
    </>
  );
}
