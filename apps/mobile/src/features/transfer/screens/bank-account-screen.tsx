import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ApiError, useApiMutation } from '@/shared/api';
import { DiscardSheet } from '@/shared/components/discard-sheet';
import { Banner, Button, ListRow, Screen, Text } from '@/shared/components/ui';
import { useBackInterception } from '@/shared/lib/use-back-interception';
import { useMoneyRestriction } from '@/shared/session';

import { type Institution, lookUpRecipient, type Recipient } from '../api/recipient-queries';
import { BankAccountFields } from '../components/bank-account-fields';
import { InstitutionPicker } from '../components/institution-picker';
import { RecipientPayment } from '../components/recipient-payment';
import { bankAccountSchema, EMPTY_BANK_ACCOUNT } from '../lib/bank-account-schema';

const isTaxIdError = (error: ApiError) => error.code.startsWith('tax_id_');

/** Three steps on one route, so that going back keeps what was typed: institution, account, payment. */
export function BankAccountScreen() {
  const { t } = useTranslation(['transfer', 'common']);
  const restriction = useMoneyRestriction();
  const [institution, setInstitution] = useState<Institution>();
  const [recipient, setRecipient] = useState<Recipient>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm({ resolver: zodResolver(bankAccountSchema), defaultValues: EMPTY_BANK_ACCOUNT });

  const lookup = useApiMutation({
    mutationFn: lookUpRecipient,
    onSuccess: setRecipient,
    onError(error) {
      setRecipient(undefined);
      if (isTaxIdError(error)) form.setError('taxId', { message: error.message });
    },
  });

  useBackInterception(institution !== undefined || form.formState.isDirty, () => {
    if (recipient) setRecipient(undefined);
    else if (institution) setInstitution(undefined);
    else setIsConfirmingDiscard(true);
  });

  if (!institution) {
    return (
      <>
        <InstitutionPicker onSelect={setInstitution} />
        <DiscardSheet
          isOpen={isConfirmingDiscard}
          onClose={() => setIsConfirmingDiscard(false)}
          onDiscard={() => router.dismissTo('/transfer')}
        />
      </>
    );
  }

  const submitLookup = () =>
    void form.handleSubmit((values) => lookup.mutate({ bankAccount: { ...values, ispb: institution.ispb } }))();
  if (recipient) return <RecipientPayment recipient={recipient} onExpired={submitLookup} />;

  const continueButton = (
    <Button
      label={t('common:actions.continue')}
      isLoading={lookup.isPending}
      disabledReason={restriction?.message}
      onPress={submitLookup}
    />
  );

  return (
    <Screen title={t('bankAccount.title')} className="gap-4" footer={continueButton}>
      <ListRow
        icon={Landmark}
        tone="primary"
        title={institution.name}
        subtitle={institution.code}
        detail={
          <Text variant="label" color="primary">
            {t('bankAccount.change')}
          </Text>
        }
        onPress={() => setInstitution(undefined)}
      />
      <BankAccountFields control={form.control} />
      {lookup.error && !isTaxIdError(lookup.error) && <Banner tone="danger" message={lookup.error.message} />}
    </Screen>
  );
}
