import { clsx } from 'clsx';
import { Switch, View } from 'react-native';

import { brandColors, useTheme } from '@/shared/theme';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'hasDivider'> {
  value: boolean;
  onChange: (value: boolean) => void;
  /** Disables the switch and replaces the subtitle. */
  disabledReason?: string | null;
}

export function SwitchRow({ value, onChange, disabledReason, subtitle, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      subtitle={disabledReason ?? subtitle}
      trailing={
        <View className={clsx(disabledReason && 'opacity-40')}>
          <Switch
            aria-label={rowProps.title}
            value={value}
            disabled={Boolean(disabledReason)}
            onValueChange={onChange}
            trackColor={{ false: colors.mutedText, true: colors.primary }}
            thumbColor={brandColors.onGradient}
          />
        </View>
      }
    />
  );
}
