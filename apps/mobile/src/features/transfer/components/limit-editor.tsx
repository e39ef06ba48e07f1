import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/shared/api';
import { ListRow, showToast, Text } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';
import { type AmountEntry, AmountScreen } from '@/shared/payment';
import { PinSheet } from '@/shared/pin';

import { type Limit, useChangeLimit } from '../api/limit-queries';
import { useMaximumLimitCheck } from '../hooks/use-limit-check';
import { LIMIT_ICONS } from './limit-card';

interface LimitEditorProps {
  limit: Limit;
  onDone: () => void;
}

export function LimitEditor({ limit, onDone }: LimitEditorProps) {
  const { t } = useTranslation('transfer', { keyPrefix: 'limits' });
  const checkMaximum = useMaximumLimitCheck();
  const change = useChangeLimit();
  const [increasedCents, setIncreasedCents] = useState<number>();

  async function saveLimit(limitCents: number, pin?: string): Promise<void> {
    await change.mutateAsync({ period: limit.period, limitCents, pin });
    showToast(t(pin ? 'increaseRequested' : 'saved'), { kind: 'success' });
    onDone();
  }

  function submitAmount({ amountCents }: AmountEntry): void {
    if (amountCents > limit.limitCents) return setIncreasedCents(amountCents);
    saveLimit(amountCents).catch((error: unknown) => showToast(getErrorMessage(error), { kind: 'error' }));
  }

  return (
    <>
      <AmountScreen
        title={t('editTitle')}
        header={
          <ListRow
            icon={LIMIT_ICONS[limit.period]}
            tone="primary"
            title={t(`${limit.period}.title`)}
            subtitle={t('current', { amount: formatMoney(limit.limitCents) })}
          />
        }
        source="none"
        ignoredRestrictions={['pinLocked']}
        isSubmitting={change.isPending}
        validateAmount={checkMaximum}
        onSubmit={submitAmount}
      >
        <Text variant="caption" className="mb-2 text-center">
          {t('changeRule')}
        </Text>
      </AmountScreen>
      {increasedCents !== undefined && (
        <PinSheet
          isOpen
          title={t('increaseTitle', { amount: formatMoney(increasedCents) })}
          description={t('increaseDescription')}
          onClose={() => setIncreasedCents(undefined)}
          onSubmit={(pin) => saveLimit(increasedCents, pin)}
        />
      )}
    </>
  );
}
