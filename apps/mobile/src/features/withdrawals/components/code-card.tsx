import { clsx } from 'clsx';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, ProgressBar, Text } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';
import { formatCountdown, useCountdown } from '@/shared/lib/use-countdown';

import type { ActiveCode } from '../api/active-code-storage';

const WARNING_THRESHOLD_SECONDS = 5 * 60;
const SECOND_GROUP_INDEX = 3;

function CodeDigits({ code }: { code: string }) {
  const { t } = useTranslation('withdrawals');
  const digits = [...code];

  return (
    <View
      accessible
      role="img"
      aria-label={t('code.digitsLabel', { digits: digits.join(' ') })}
      className="my-4 flex-row justify-center gap-1.5"
    >
      {digits.map((digit, index) => (
        <View
          key={index}
          className={clsx(
            'h-16 max-w-12 flex-1 items-center justify-center rounded-field bg-muted',
            index === SECOND_GROUP_INDEX && 'ml-2.5',
          )}
        >
          <Text variant="display" isTabular maxFontSizeMultiplier={1.2}>
            {digit}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Countdown({ activeCode }: { activeCode: ActiveCode }) {
  const { t } = useTranslation('withdrawals');
  const remainingSeconds = useCountdown(activeCode.deadline);
  const isEnding = remainingSeconds <= WARNING_THRESHOLD_SECONDS;

  return (
    <>
      <ProgressBar
        progress={remainingSeconds / activeCode.lifetimeSeconds}
        label={t('code.remainingTime')}
        color={isEnding ? 'accent' : 'primary'}
      />
      <View accessible role="timer" className="mt-2.5 flex-row flex-wrap items-center justify-center gap-1.5">
        <Icon icon={Timer} color={isEnding ? 'warning' : 'mutedText'} size={16} />
        <Text variant="caption">{t('code.validFor')}</Text>
        <Text variant="caption" weight="bold" color={isEnding ? 'warning' : 'text'} isTabular>
          {formatCountdown(remainingSeconds)}
        </Text>
      </View>
    </>
  );
}

export function CodeCard({ activeCode }: { activeCode: ActiveCode }) {
  const { t } = useTranslation('withdrawals');

  return (
    <Card>
      <View className="px-0.5 py-1.5">
        <Text variant="caption" className="text-center">
          {t('code.caption')}
        </Text>
        <Text variant="title" isTabular className="mt-0.5 text-center">
          {formatMoney(activeCode.amountCents)}
        </Text>
        <CodeDigits code={activeCode.code} />
        <Countdown activeCode={activeCode} />
      </View>
    </Card>
  );
}
