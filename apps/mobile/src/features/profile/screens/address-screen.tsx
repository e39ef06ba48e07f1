import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AddressFields, addressSchema, type AddressValues, toAddressValues } from '@/shared/address';
import { api, useApiMutation } from '@/shared/api';
import { Banner, Button, Screen, showToast } from '@/shared/components/ui';
import { UnsavedChangesGuard } from '@/shared/components/unsaved-changes-guard';
import { useOfflineReason } from '@/shared/lib/use-offline-reason';
import { setCurrentUser, useCurrentUser } from '@/shared/session';

const formSchema = z.object({ address: addressSchema });

export function AddressScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const offlineReason = useOfflineReason();
  const defaultValues = { address: toAddressValues(useCurrentUser().address) };
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues });

  const update = useApiMutation({
    mutationFn: (address: AddressValues, idempotencyKey) => api.patch('/me', { body: { address }, idempotencyKey }),
    onSuccess(user) {
      setCurrentUser(user);
      showToast(t('personalData.addressSaved'), { kind: 'success' });
      router.dismissTo('/profile/personal-data');
    },
  });

  const saveButton = (
    <Button
      label={t('common:actions.save')}
      isLoading={update.isPending}
      disabledReason={offlineReason}
      onPress={() => void form.handleSubmit(({ address }) => update.mutate(address))()}
    />
  );

  return (
    <Screen title={t('personalData.address')} className="gap-4" footer={saveButton}>
      {update.error && <Banner tone="danger" message={update.error.message} />}
      <FormProvider {...form}>
        <AddressFields />
      </FormProvider>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
