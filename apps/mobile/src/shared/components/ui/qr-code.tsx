import { View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';

import { colorsByScheme, radii } from '@/shared/theme';

// Scanners need dark modules on white, in dark mode too.
const { text: MODULE_COLOR, surface: BACKGROUND_COLOR } = colorsByScheme.light;

interface QrCodeProps {
  value: string;
  label: string;
  /** The outer size, quiet zone included. */
  size?: number;
}

export function QrCode({ value, label, size = 232 }: QrCodeProps) {
  const quietZone = Math.round(size / 16);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        width: size,
        height: size,
        padding: quietZone,
        borderRadius: Math.min(quietZone, radii.field),
        backgroundColor: BACKGROUND_COLOR,
      }}
    >
      <QRCodeSvg value={value} size={size - 2 * quietZone} color={MODULE_COLOR} backgroundColor={BACKGROUND_COLOR} />
    </View>
  );
}
