import Bus from 'lucide-react-native/icons/bus';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Fuel from 'lucide-react-native/icons/fuel';
import Globe from 'lucide-react-native/icons/globe';
import Pill from 'lucide-react-native/icons/pill';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Utensils from 'lucide-react-native/icons/utensils';

import type { IconComponent } from '@/shared/components/ui';

import type { CardPurchase } from '../api/queries';

/** Keyed by the first three digits of the merchant category code (ISO 18245). */
const CATEGORY_ICONS: Record<string, IconComponent> = {
  '411': Bus,
  '412': Bus,
  '541': ShoppingBasket,
  '554': Fuel,
  '581': Utensils,
  '591': Pill,
  '783': Clapperboard,
};

export function getPurchaseIcon({ originalCurrency, merchantCategoryCode }: CardPurchase): IconComponent {
  return originalCurrency ? Globe : (CATEGORY_ICONS[merchantCategoryCode.slice(0, 3)] ?? ShoppingBag);
}
