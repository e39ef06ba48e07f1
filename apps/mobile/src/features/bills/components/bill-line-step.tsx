import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApiError } from '@/shared/api';
import { Banner, Button, Screen, showToast, TextField } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import { countLineDigits, extractBoletoLine } from '../lib/boleto-line';

/** Fits a pasted email, in which the line can follow several paragraphs. */
const MAX_TEXT_LENGTH = 5_000;

interface BillLineStepProps {
  line: string;
  error: ApiError | null;
  isLookingUp: boolean;
  onChange: (line: string) => void;
  onSubmit: (line: string) => void;
}

/** A refusal that is about the bill or the service, and not about how the line was typed. */
function LookupNotice({ error }: { error: ApiError }) {
  const { t } = useTranslation('bills');
  const transactionId = error.getStringDetail('transactionId');
  if (!transactionId) return <Banner tone={error.isRefusal ? 'warning' : 'danger'} message={error.message} />;

  return (
    <Banner
      tone="primary"
      title={error.message}
      message={t('line.showReceipt')}
      onPress={() => router.push(`/receipt/${transactionId}`)}
    />
  );
}

export function BillLineStep({ line, error, isLookingUp, onChange, onSubmit }: BillLineStepProps) {
  const { t } = useTranslation(['bills', 'common']);
  const restriction = useMoneyRestriction();
  const { digitCount, lineLength } = countLineDigits(line);
  const isLineError = error?.code.startsWith('boleto_') ?? false;

  function changeLine(text: string): void {
    const newLine = extractBoletoLine(text);
    const newCount = countLineDigits(newLine);
    onChange(newLine);
    if (!restriction && newCount.digitCount === newCount.lineLength) onSubmit(newLine);
  }

  async function pasteLine(): Promise<void> {
    const pastedLine = extractBoletoLine((await getStringAsync()).slice(0, MAX_TEXT_LENGTH));
    if (pastedLine === '') return showToast(t('line.nothingToPaste'));
    onChange(pastedLine);
    if (!restriction) onSubmit(pastedLine);
  }

  return (
    <Screen
      title={t('title')}
      className="gap-4"
      footer={
        <Button
          label={t('common:actions.continue')}
          isLoading={isLookingUp}
          disabledReason={restriction?.message ?? (digitCount === 0 ? t('line.required') : null)}
          onPress={() => onSubmit(line)}
        />
      }
    >
      {restriction && <Banner message={restriction.message} />}
      <TextField
        label={t('line.label')}
        value={line}
        hint={digitCount === 0 ? t('line.hint') : t('line.digitCount', { digitCount, lineLength })}
        error={isLineError ? error?.message : null}
        inputMode="numeric"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={line === ''}
        multiline
        maxLength={MAX_TEXT_LENGTH}
        style={{ fontSize: 19, lineHeight: 28, minHeight: 108 }}
        onChangeText={changeLine}
      />
      {error && !isLineError && <LookupNotice error={error} />}
      <View className="flex-row gap-2.5">
        <Button
          label={t('common:actions.paste')}
          icon={ClipboardPaste}
          variant="secondary"
          className="flex-1"
          onPress={pasteLine}
        />
        <Button
          label={t('line.scan')}
          icon={ScanBarcode}
          variant="secondary"
          className="flex-1"
          onPress={() => router.dismissTo('/pay')}
        />
      </View>
    </Screen>
  );
}
