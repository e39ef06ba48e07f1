import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { AddressFields, toAddressValues } from '@/shared/address';
import { DiscardSheet } from '@/shared/components/discard-sheet';
import { formatNumericDate, parseNumericDate } from '@/shared/lib/dates';
import { formatCpf } from '@/shared/lib/masks';
import type { User } from '@/shared/session';

import { type FormStep, useFormSteps } from '../hooks/use-form-steps';
import { applicationSchema, type ApplicationValues } from '../lib/schemas';
import { FieldsStep, NewPinStep, PersonalDataFields } from './form-steps';
import { PhotoStep } from './photo-step';

type StepName = 'personalData' | 'address' | 'documentPhoto' | 'selfie' | 'pin';

const STEPS: FormStep<ApplicationValues, StepName>[] = [
  { name: 'personalData', fields: ['name', 'cpf', 'birthDate'] },
  { name: 'address', fields: ['address'] },
  { name: 'documentPhoto', fields: ['documentPhoto'] },
  { name: 'selfie', fields: ['selfie'] },
  { name: 'pin', fields: [] },
];

function buildDefaultValues(user: User | undefined): ApplicationValues {
  return {
    name: user?.name ?? '',
    cpf: formatCpf(user?.cpf ?? ''),
    birthDate: user ? formatNumericDate(user.birthDate) : '',
    address: toAddressValues(user?.address),
    documentPhoto: null,
    selfie: null,
  };
}

function buildMultipartFields(values: ApplicationValues, pin: string) {
  const { name, cpf, birthDate, address, documentPhoto, selfie } = applicationSchema.parse(values);
  const photos = { documentPhoto: documentPhoto.file, selfie: selfie.file };
  return { name, cpf, birthDate: parseNumericDate(birthDate), pin, ...address, ...photos };
}

export type ApplicationFields = ReturnType<typeof buildMultipartFields>;

interface ApplicationFormProps {
  title: string;
  /** Fills the form in for a resubmission. */
  user?: User;
  /** Replaces the current step, while the form keeps its data. */
  interruption?: ReactNode;
  onSubmit: (fields: ApplicationFields) => Promise<void>;
  onDiscard: () => void;
}

/** The steps of a registration: personal data, address, document, selfie and PIN. */
export function ApplicationForm({ title, user, interruption, onSubmit, onDiscard }: ApplicationFormProps) {
  const form = useForm({
    resolver: zodResolver(applicationSchema),
    defaultValues: buildDefaultValues(user),
    mode: 'onTouched',
  });
  const { stepName, progress, advanceStep, showFieldRefusal, discardSheet } = useFormSteps(form, STEPS, !interruption);
  if (interruption) return interruption;

  const stepProps = { title, progress, onContinue: advanceStep };
  const submitPin = (pin: string) => onSubmit(buildMultipartFields(form.getValues(), pin)).catch(showFieldRefusal);

  return (
    <FormProvider {...form}>
      {stepName === 'personalData' && (
        <FieldsStep name={stepName} {...stepProps}>
          <PersonalDataFields />
        </FieldsStep>
      )}
      {stepName === 'address' && (
        <FieldsStep name={stepName} {...stepProps}>
          <AddressFields />
        </FieldsStep>
      )}
      {(stepName === 'documentPhoto' || stepName === 'selfie') && (
        <PhotoStep key={stepName} name={stepName} {...stepProps} />
      )}
      {stepName === 'pin' && (
        <NewPinStep
          title={title}
          progress={progress}
          birthDate={parseNumericDate(form.getValues('birthDate')) ?? undefined}
          onSubmit={submitPin}
        />
      )}
      <DiscardSheet {...discardSheet} onDiscard={onDiscard} />
    </FormProvider>
  );
}
