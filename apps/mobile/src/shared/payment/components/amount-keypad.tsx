import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Keypad, showToast } from '@/shared/components/ui';
import { appendAmountDigit, removeAmountDigit } from '@/shared/lib/money';
import { parseAmount } from '@/shared/lib/parse-amount';

/** The largest amount that the API accepts. */
const MAX_PAYMENT_CENTS = 999_999_999;

interface AmountKeypadProps {
  valueCents: number;
  onChange: (cents: number) => void;
}

export function AmountKeypad({ valueCents, onChange }: AmountKeypadProps) {
  const { t } = useTranslation(['payment', 'ui']);

  async function pasteAmount(): Promise<void> {
    const parsed = parseAmount(await getStringAsync().catch(() => ''));
    if ('amountCents' in parsed && parsed.amountCents <= MAX_PAYMENT_CENTS) return onChange(parsed.amountCents);

    const error = 'error' in parsed ? parsed.error : 'amount_too_large';
    showToast(error === 'empty_input' ? t('amount.nothingToPaste') : t(`ui:amountError.${error}`), { kind: 'error' });
  }

  return (
    <View testID="amount-keypad">
      <Keypad
        onDigit={(digit) => onChange(appendAmountDigit(valueCents, digit, MAX_PAYMENT_CENTS))}
        onBackspace={() => onChange(removeAmountDigit(valueCents))}
        accessory={<IconButton icon={ClipboardPaste} label={t('amount.paste')} onPress={() => void pasteAmount()} />}
      />
    </View>
  );
}
