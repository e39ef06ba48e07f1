import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, IconButton, Text } from '@/shared/components/ui';

const PRESET_COUNTS = [3, 6, 12, 24];

interface InstallmentStepperProps {
  value: number;
  maximum: number;
  onChange: (installmentCount: number) => void;
}

export function InstallmentStepper({ value, maximum, onChange }: InstallmentStepperProps) {
  const { t } = useTranslation('support');
  const rangeText = t('ask.installmentRange', { maximum });

  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Text variant="label" aria-live="polite" isTabular className="flex-1">
          {t('ask.repayIn', { count: value })}
        </Text>
        <IconButton
          icon={Minus}
          label={t('ask.fewerInstallments')}
          variant="neutral"
          isRepeatable
          disabledReason={value <= 1 ? rangeText : null}
          onPress={() => onChange(value - 1)}
        />
        <IconButton
          icon={Plus}
          label={t('ask.moreInstallments')}
          variant="neutral"
          isRepeatable
          disabledReason={value >= maximum ? rangeText : null}
          onPress={() => onChange(value + 1)}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {PRESET_COUNTS.map((count) => (
          <Chip key={count} label={`${count}x`} isSelected={count === value} onPress={() => onChange(count)} />
        ))}
      </View>
    </View>
  );
}
