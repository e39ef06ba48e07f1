import { ScrollView, View } from 'react-native';

import { Chip } from '@/shared/components/ui';
import { formatCompactMoney } from '@/shared/lib/money';

interface PresetAmountsProps {
  amountsCents: number[];
  selectedCents: number;
  isSingleRow: boolean;
  onSelect: (amountCents: number) => void;
}

export function PresetAmounts({ amountsCents, selectedCents, isSingleRow, onSelect }: PresetAmountsProps) {
  const chips = amountsCents.map((amountCents) => (
    <Chip
      key={amountCents}
      label={formatCompactMoney(amountCents)}
      isSelected={amountCents === selectedCents}
      className={isSingleRow ? 'px-1' : 'min-w-[33%] px-1'}
      onPress={() => onSelect(amountCents)}
    />
  ));

  if (!isSingleRow) return <View className="-mx-1 mb-1 flex-row flex-wrap justify-center">{chips}</View>;
  return (
    <View className="-mx-5">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="px-4">
        {chips}
      </ScrollView>
    </View>
  );
}
