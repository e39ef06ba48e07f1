import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { QrCode } from '@/shared/components/ui';
import { SCREEN_PADDING } from '@/shared/theme';

const MIN_SIZE = 160;

/** Takes the height that its siblings leave, so that a banner shrinks the code instead of pushing it off screen. */
export function ExpandingQrCode({ brCode }: { brCode: string }) {
  const { t } = useTranslation('receive');
  const maxSize = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const [size, setSize] = useState(MIN_SIZE);

  return (
    <View
      className="w-full grow"
      style={{ minHeight: MIN_SIZE, maxHeight: maxSize }}
      onLayout={({ nativeEvent }) => setSize(Math.floor(nativeEvent.layout.height))}
    >
      <View className="absolute inset-0 items-center justify-center">
        <QrCode value={brCode} label={t('code.label')} size={size} />
      </View>
    </View>
  );
}
