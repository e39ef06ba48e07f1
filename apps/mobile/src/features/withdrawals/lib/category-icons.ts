import Clover from 'lucide-react-native/icons/clover';
import Fuel from 'lucide-react-native/icons/fuel';
import Landmark from 'lucide-react-native/icons/landmark';
import Pill from 'lucide-react-native/icons/pill';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';

import type { CashPointCategory } from '@/services/cash-points/cash-point';
import type { IconComponent } from '@/shared/components/ui';

export const CATEGORY_ICONS: Record<CashPointCategory, IconComponent> = {
  atm: Landmark,
  lottery: Clover,
  supermarket: ShoppingBasket,
  pharmacy: Pill,
  fuel_station: Fuel,
};
