import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { CashPoint } from '@/services/cash-points/cash-point';
import type { MapMarker } from '@/services/map/map-service';
import { Icon } from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

import { CATEGORY_ICONS } from '../lib/category-icons';

/** A circle of radius 21 that tapers to the bottom centre of a 48 by 60 box. */
const PIN_PATH = 'M24 57.5C19 51 3 39 3 24a21 21 0 1 1 42 0c0 15-16 27-21 33.5Z';

function SelectedPin({ cashPoint }: { cashPoint: CashPoint }) {
  const { colors } = useTheme();

  return (
    <View className="h-[60px] w-12">
      <Svg width={48} height={60}>
        <Path d={PIN_PATH} fill={colors.text} stroke={colors.surface} strokeWidth={3} strokeLinejoin="round" />
      </Svg>
      <View className="absolute h-12 w-12 items-center justify-center">
        <Icon icon={CATEGORY_ICONS[cashPoint.category]} color="background" size={22} />
      </View>
    </View>
  );
}

export function buildSelectedMarker(cashPoint: CashPoint): MapMarker {
  return { id: cashPoint.id, coordinates: cashPoint, element: <SelectedPin cashPoint={cashPoint} /> };
}
