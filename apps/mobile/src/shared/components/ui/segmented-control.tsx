import { clsx } from 'clsx';
import { View } from 'react-native';

import { playHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>) {
  // In the dark theme `surface` is darker than the track.
  const selectedClass = useTheme().scheme === 'dark' ? 'bg-border' : 'bg-surface';
  // A third of a narrow window can be less than one word, so three segments take the width of their labels.
  const widthClass = options.length > 2 ? 'grow' : 'flex-1';

  const selectValue = (nextValue: Value) => {
    playHaptic('selection');
    onChange(nextValue);
  };

  return (
    <View role="tablist" className={clsx('flex-row rounded-full bg-muted p-1', className)}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            isRepeatable
            className={clsx(
              'min-h-9 justify-center rounded-full px-2',
              widthClass,
              isSelected ? selectedClass : 'bg-transparent',
            )}
            onPress={() => selectValue(option.value)}
          >
            <Text
              variant="label"
              color={isSelected ? 'text' : 'mutedText'}
              maxFontSizeMultiplier={1.2}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
