import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AddressFields, addressSchema, toAddressValues } from '@/shared/address';
import { CardRow, openCard, type PaymentCard } from '@/shared/cards';
import { Banner, Button, Screen, SectionHeader, showToast } from '@/shared/components/ui';
import { UnsavedChangesGuard } from '@/shared/components/unsaved-changes-guard';
import { useCurrentUser, useMoneyRestriction } from '@/shared/session';

import { useReplaceCard } from '../api/mutations';
import { CardRoute } from '../components/card-route';
import { useCardAccount } from '../hooks/use-card-account';

const replacementSchema = z.object({ address: addressSchema });

function ReplacementForm({ card }: { card: PaymentCard }) {
  const { t } = useTranslation('cards');
  const user = useCurrentUser();
  const account = useCardAccount(card);
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const replace = useReplaceCard(card.id);
  const form = useForm({
    resolver: zodResolver(replacementSchema),
    defaultValues: { address: toAddressValues(card.deliveryAddress ?? user.address) },
  });

  // A refetch can remove the old card, and with it this form, before the response arrives; the promise still resolves.
  const submit = form.handleSubmit(({ address }) =>
    replace.mutateAsync({ deliveryAddress: address }).then(
      (replacement) => {
        showToast(t('order.done.physical'), { kind: 'success' });
        openCard(replacement.id);
      },
      (error: Error) => showToast(error.message, { kind: 'error' }),
    ),
  );

  const submitButton = (
    <Button
      label={t('replace.physical')}
      isLoading={replace.isPending}
      disabledReason={restriction?.message}
      onPress={() => void submit()}
    />
  );

  return (
    <Screen title={t('replace.physicalTitle')} footer={submitButton}>
      <CardRow card={card} accountKind={account?.kind ?? 'main'} />
      <Banner message={t('replace.physicalDescription')} className="mt-4" />
      <SectionHeader title={t('order.address')} className="mt-3" />
      <FormProvider {...form}>
        <AddressFields />
      </FormProvider>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}

export function ReplaceCardScreen() {
  const { t } = useTranslation('cards');
  return <CardRoute title={t('replace.physicalTitle')}>{(card) => <ReplacementForm card={card} />}</CardRoute>;
}
