import { useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { toApiError } from '@/shared/api';
import { useBackInterception } from '@/shared/lib/use-back-interception';

export interface FormStep<Values extends FieldValues, Name extends string> {
  name: Name;
  fields: Path<Values>[];
}

/** Moves through `steps` of one form. Going back from the first step asks before discarding it. */
export function useFormSteps<Values extends FieldValues, Name extends string>(
  form: Pick<UseFormReturn<Values>, 'trigger' | 'setError' | 'formState'>,
  steps: readonly FormStep<Values, Name>[],
  isActive: boolean,
) {
  const [stepIndex, setStepIndex] = useState(0);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty } = form.formState;
  const step = steps[stepIndex];

  useBackInterception(isActive && (stepIndex > 0 || isDirty), () =>
    stepIndex > 0 ? setStepIndex(stepIndex - 1) : setIsConfirmingDiscard(true),
  );

  async function advanceStep(): Promise<void> {
    if (!(await form.trigger(step?.fields, { shouldFocus: true }))) return;
    Keyboard.dismiss();
    setStepIndex(stepIndex + 1);
  }

  /** Returns to the field that the server refused. Any other error is thrown again. */
  function showFieldRefusal(cause: unknown): void {
    const error = toApiError(cause);
    const refusedName = error.getStringDetail('field');
    const field = steps.flatMap(({ fields }) => fields).find((name) => name === refusedName);
    if (!field) throw error;
    form.setError(field, { message: error.message });
    setStepIndex(steps.findIndex(({ fields }) => fields.includes(field)));
  }

  return {
    stepName: step?.name,
    progress: (stepIndex + 1) / steps.length,
    advanceStep: () => void advanceStep(),
    showFieldRefusal,
    discardSheet: { isOpen: isConfirmingDiscard, onClose: () => setIsConfirmingDiscard(false) },
  };
}
