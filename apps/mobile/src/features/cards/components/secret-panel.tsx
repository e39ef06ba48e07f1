import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePreventScreenCapture } from '@/services';
import type { Schemas } from '@/shared/api';
import { Card, Icon, ProgressBar, Text, Touchable, useCopyToClipboard } from '@/shared/components/ui';
import { applyMask } from '@/shared/lib/masks';
import { useCountdown } from '@/shared/lib/use-countdown';

import { type RevealedSecret, SECRET_VISIBILITY_SECONDS } from '../hooks/use-card-secrets';

// The font's single space is too narrow to separate groups of digits.
const NUMBER_MASK = '####  ####  ####  ####  ###';

interface CopyFieldProps {
  label: string;
  value: string;
  displayedValue?: string;
}

function CopyField({ label, value, displayedValue = value }: CopyFieldProps) {
  const copyToClipboard = useCopyToClipboard();

  return (
    <Touchable className="py-1.5" onPress={() => void copyToClipboard(value)}>
      <Text variant="caption">{label}</Text>
      <View className="flex-row items-center gap-2.5">
        <Text variant="heading" isTabular className="shrink">
          {displayedValue}
        </Text>
        <Icon icon={Copy} color="primary" size={16} />
      </View>
    </Touchable>
  );
}

function CredentialFields({ number, expiryMonth, expiryYear, cvc }: Schemas['CardCredentialsResponse']) {
  const { t } = useTranslation('cards');
  const expiry = `${String(expiryMonth).padStart(2, '0')}/${String(expiryYear).slice(-2)}`;

  return (
    <View className="py-1.5">
      <CopyField label={t('secrets.number')} value={number} displayedValue={applyMask(number, NUMBER_MASK)} />
      <View className="flex-row flex-wrap gap-x-10">
        <CopyField label={t('secrets.expiry')} value={expiry} />
        <CopyField label={t('secrets.cvc')} value={cvc} />
      </View>
    </View>
  );
}

/** Part of the screen rather than a sheet: Android protects the screen's window, and a sheet has its own. */
export function SecretPanel({ secret: { value, hideAt } }: { secret: RevealedSecret }) {
  const { t } = useTranslation('cards');
  const remainingSeconds = useCountdown(hideAt);
  const countdown = t('secrets.countdown', { seconds: remainingSeconds });
  usePreventScreenCapture();

  return (
    <Card className="pt-1">
      {'chipPin' in value ? (
        <View accessible className="items-center py-3">
          <Text variant="caption">{t('secrets.chipPinUse')}</Text>
          <Text variant="amount" isTabular style={{ letterSpacing: 8 }}>
            {value.chipPin}
          </Text>
        </View>
      ) : (
        <CredentialFields {...value} />
      )}
      <ProgressBar progress={remainingSeconds / SECRET_VISIBILITY_SECONDS} label={countdown} className="mt-1" />
      <Text variant="caption" isTabular className="mt-2 text-center">
        {countdown}
      </Text>
    </Card>
  );
}
