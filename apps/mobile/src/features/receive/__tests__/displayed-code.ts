import { screen } from '@testing-library/react-native';
import QRCodeSvg from 'react-native-qrcode-svg';

export const REUSABLE_CODE = '000201-reusable-code';

/** The text of the topmost QR code, which has no accessible form. */
export function getDisplayedCode(): string | undefined {
  return screen.UNSAFE_queryAllByType(QRCodeSvg).at(-1)?.props.value;
}
