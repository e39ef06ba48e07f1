import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner, Text } from '@/shared/components/ui';
import { type AmountEntry, AmountScreen } from '@/shared/payment';

import { storeCharge, useCreateCharge } from '../api/charges';

export function NewChargeScreen() {
  const { t } = useTranslation('receive');
  const initialValues = useLocalSearchParams<{ amountCents?: string; description?: string }>();
  const createCharge = useCreateCharge();

  function submitCharge({ amountCents, note }: AmountEntry): void {
    createCharge.mutate(
      { amountCents: amountCents || null, description: note ?? null },
      {
        onSuccess: (charge) => {
          storeCharge(charge);
          router.replace(`/receive/charges/${charge.id}`);
        },
      },
    );
  }

  return (
    <AmountScreen
      title={t('newCharge.title')}
      source="none"
      isAmountOptional
      hasNote
      initialAmountCents={Number(/^\d{1,9}$/.exec(initialValues.amountCents ?? '')?.[0] ?? 0)}
      initialNote={initialValues.description}
      ignoredRestrictions={['pinLocked']}
      submitLabel={t('charges.create')}
      isSubmitting={createCharge.isPending}
      onSubmit={submitCharge}
    >
      {createCharge.error ? (
        <Banner tone="danger" message={createCharge.error.message} className="mb-2" />
      ) : (
        <Text variant="caption" className="mb-3 text-center">
          {t('newCharge.hint')}
        </Text>
      )}
    </AmountScreen>
  );
}
