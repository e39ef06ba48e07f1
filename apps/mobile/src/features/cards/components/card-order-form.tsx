import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Account } from '@/shared/accounts';
import { AddressFields, toAddressValues } from '@/shared/address';
import { HolderNameField, openCard, type PaymentCard, suggestHolderName, useCards } from '@/shared/cards';
import { Banner, Button, Screen, SectionHeader, SegmentedControl, showToast, Text } from '@/shared/components/ui';
import { UnsavedChangesGuard } from '@/shared/components/unsaved-changes-guard';
import { playHaptic } from '@/shared/lib/haptics';
import { SourceAccountRow } from '@/shared/payment';
import { useCurrentUser, useMoneyRestriction } from '@/shared/session';

import { useCreateCard } from '../api/mutations';
import { cardOrderSchema, type CardOrderValues } from '../lib/card-order-schema';
import { CardFace } from './card-face';

const CARD_KINDS = ['virtual', 'physical'] as const;

interface CardOrderFormProps {
  accounts: Account[];
  initialAccount: Account;
  initialKind: PaymentCard['kind'];
}

export function CardOrderForm({ accounts, initialAccount, initialKind }: CardOrderFormProps) {
  const { t } = useTranslation(['cards', 'cardNames']);
  const user = useCurrentUser();
  const { data: cards } = useCards();
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const createCard = useCreateCard();

  const form = useForm<CardOrderValues>({
    resolver: zodResolver(cardOrderSchema),
    defaultValues: {
      kind: initialKind,
      accountId: initialAccount.id,
      holderName: suggestHolderName(initialAccount, user.name),
      address: toAddressValues(user.address),
    },
  });
  const [kind, accountId, holderName] = useWatch({ control: form.control, name: ['kind', 'accountId', 'holderName'] });
  const account = accounts.find(({ id }) => id === accountId) ?? initialAccount;
  const isSubmitting = createCard.isPending || createCard.isSuccess;
  const hasPhysicalCard = cards?.some((card) => card.kind === 'physical' && card.accountId === accountId);
  const conflict = kind === 'physical' && hasPhysicalCard && !isSubmitting ? t('order.physicalExists') : null;

  function showCard(card: PaymentCard): void {
    playHaptic('success');
    showToast(t(`order.done.${card.kind}`), { kind: 'success' });
    openCard(card.id);
  }

  const submit = form.handleSubmit((values) => {
    const deliveryAddress = values.kind === 'physical' ? values.address : undefined;
    createCard.mutate({ kind, accountId, holderName: values.holderName, deliveryAddress }, { onSuccess: showCard });
  });

  const footer = (
    <>
      {createCard.error && <Banner tone="danger" message={createCard.error.message} className="mb-2" />}
      <Button
        label={t(`order.submit.${kind}`)}
        isLoading={isSubmitting}
        disabledReason={restriction?.message ?? conflict}
        onPress={() => void submit()}
      />
    </>
  );

  return (
    <Screen title={t('order.title')} className="gap-4" footer={footer}>
      <SegmentedControl
        options={CARD_KINDS.map((value) => ({ value, label: t(`cardNames:kinds.${value}`) }))}
        value={kind}
        onChange={(value) => form.setValue('kind', value)}
      />
      <CardFace card={{ kind, status: 'active', last4: null, holderName }} account={account} />
      <View>
        <Text variant="caption" weight="semibold" color="text">
          {t('order.account')}
        </Text>
        <SourceAccountRow
          title={t('order.account')}
          accounts={accounts}
          accountId={accountId}
          onChange={(selectedId) => form.setValue('accountId', selectedId)}
        />
      </View>
      {conflict && <Banner message={conflict} />}
      <HolderNameField control={form.control} name="holderName" account={account} />
      {kind === 'physical' && (
        <View>
          <SectionHeader title={t('order.address')} />
          <FormProvider {...form}>
            <AddressFields />
          </FormProvider>
        </View>
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSubmitting} />
    </Screen>
  );
}
