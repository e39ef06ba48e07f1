import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type StepFrame, StepScreen } from '@/shared/components/step-screen';
import { Button, FormTextField } from '@/shared/components/ui';
import { formatCpf, formatDateInput } from '@/shared/lib/masks';
import { NewPinEntry } from '@/shared/pin';

import type { ApplicationValues, IdentityValues } from '../lib/schemas';

interface FieldsStepProps extends StepFrame {
  name: 'personalData' | 'address' | 'recoveryCpf';
  onContinue: () => void;
  children: ReactNode;
}

export function FieldsStep({ name, onContinue, children, ...frame }: FieldsStepProps) {
  const { t } = useTranslation(['auth', 'common']);

  return (
    <StepScreen
      {...frame}
      heading={t(`${name}.heading`)}
      description={t(`${name}.description`)}
      footer={<Button label={t('common:actions.continue')} onPress={onContinue} />}
    >
      {children}
    </StepScreen>
  );
}

export function CpfField() {
  const { t } = useTranslation('auth');
  const { control } = useFormContext<IdentityValues>();

  return (
    <FormTextField
      control={control}
      name="cpf"
      label={t('personalData.cpf')}
      placeholder="000.000.000-00"
      mask={formatCpf}
      inputMode="numeric"
    />
  );
}

export function PersonalDataFields() {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<ApplicationValues>();

  return (
    <View className="gap-4">
      <FormTextField
        control={control}
        name="name"
        label={t('personalData.name')}
        maxLength={100}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('cpf')}
      />
      <CpfField />
      <FormTextField
        control={control}
        name="birthDate"
        label={t('personalData.birthDate')}
        placeholder={t('personalData.birthDatePlaceholder')}
        mask={formatDateInput}
        inputMode="numeric"
      />
    </View>
  );
}

interface NewPinStepProps extends StepFrame {
  birthDate?: string;
  onSubmit: (pin: string) => Promise<void>;
}

export function NewPinStep({ birthDate, onSubmit, ...frame }: NewPinStepProps) {
  const { t } = useTranslation('auth');

  return (
    <StepScreen {...frame} heading={t('newPin.heading')} description={t('newPin.description')}>
      <NewPinEntry birthDate={birthDate} onSubmit={onSubmit} />
    </StepScreen>
  );
}
