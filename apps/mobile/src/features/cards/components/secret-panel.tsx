import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePreventScreenCapture } from '@/services';
import type { Schemas } from '@/shared/api';
import { Card, DetailRow, ProgressBar, Text } from '@/shared/components/ui';
import { applyMask } from '@/shared/lib/masks';
import { useCountdown } from '@/shared/lib/use-countdown';

import { type RevealedSecret, SECRET_VISIBILITY_SECONDS } from '../hooks/use-card-secrets';

function CredentialRows({ number, expiryMonth, expiryYear, cvc }: Schemas['CardCredentialsResponse']) {
  const { t } = useTranslation('cards');
  const expiry = `${String(expiryMonth).padStart(2, '0')}/${String(expiryYear).slice(-2)}`;

  return (
    <>
      <DetailRow label={t('secrets.number')} value={applyMask(number, '#### #### #### #### ###')} copyText={number} />
      <DetailRow label={t('secrets.expiry')} value={expiry} copyText={expiry} />
      <DetailRow label={t('secrets.cvc')} value={cvc} copyText={cvc} hasDivider={false} />
    </>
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
        <CredentialRows {...value} />
      )}
      <ProgressBar progress={remainingSeconds / SECRET_VISIBILITY_SECONDS} label={countdown} className="mt-1" />
      <Text variant="caption" isTabular className="mt-2 text-center">
        {countdown}
      </Text>
    </Card>
  );
}
