import { clsx } from 'clsx';
import { View } from 'react-native';

import { playHaptic } from '@/shared/lib/haptics';

import type { IconComponent } from './icon';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  disabledReason?: string | null;
}

interface OptionListProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

function RadioIndicator({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={clsx(
        'h-[22px] w-[22px] items-center justify-center rounded-full border-2',
        isChecked ? 'border-primary' : 'border-muted-text',
      )}
    >
      {isChecked && <View className="h-3 w-3 rounded-full bg-primary" />}
    </View>
  );
}

export function OptionList<Value extends string | number>({ label, options, value, onChange }: OptionListProps<Value>) {
  const selectValue = (nextValue: Value) => {
    playHaptic('selection');
    onChange(nextValue);
  };

  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          disabledReason={option.disabledReason}
          className={clsx(option.disabledReason && 'opacity-40')}
          onPress={() => selectValue(option.value)}
        >
          <ListRow
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            hasDivider={index < options.length - 1}
            trailing={<RadioIndicator isChecked={option.value === value} />}
          />
        </Touchable>
      ))}
    </View>
  );
}
