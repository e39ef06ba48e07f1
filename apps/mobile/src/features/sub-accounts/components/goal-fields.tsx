import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, FormAmountField, FormTextField } from '@/shared/components/ui';
import { formatNumericDate, parseNumericDate } from '@/shared/lib/dates';
import { formatDateInput } from '@/shared/lib/masks';
import { formatMoney } from '@/shared/lib/money';

import { getDateInMonths, calculateGoalPlan } from '../lib/goal-plan';
import type { SubAccountValues } from '../lib/sub-account-schema';

const SUGGESTED_MONTH_COUNTS = [6, 12, 24] as const;

export function GoalFields({ form, balanceCents }: { form: UseFormReturn<SubAccountValues>; balanceCents: number }) {
  const { t } = useTranslation('subAccounts');
  const [goalCents, goalDate] = useWatch({ control: form.control, name: ['goalCents', 'goalDate'] });
  const plan = calculateGoalPlan({ balanceCents, goalCents, goalDate: parseNumericDate(goalDate) });

  return (
    <>
      <FormAmountField control={form.control} name="goalCents" label={t('form.goalAmount')} />
      <View className="gap-1">
        <FormTextField
          control={form.control}
          name="goalDate"
          label={t('form.goalDate')}
          placeholder={t('form.datePlaceholder')}
          hint={plan.kind === 'monthly' ? t('form.monthlyHint', { amount: formatMoney(plan.monthlyCents) }) : undefined}
          mask={formatDateInput}
          inputMode="numeric"
        />
        <View className="flex-row flex-wrap gap-x-2">
          {SUGGESTED_MONTH_COUNTS.map((monthCount) => {
            const suggestedDate = formatNumericDate(getDateInMonths(monthCount));
            const nextDate = goalDate === suggestedDate ? '' : suggestedDate;
            return (
              <Chip
                key={monthCount}
                label={t(`form.terms.${monthCount}`)}
                isSelected={goalDate === suggestedDate}
                onPress={() => form.setValue('goalDate', nextDate, { shouldDirty: true, shouldValidate: true })}
              />
            );
          })}
        </View>
      </View>
    </>
  );
}
