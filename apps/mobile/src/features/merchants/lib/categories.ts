import Car from 'lucide-react-native/icons/car';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';

import type { IconComponent } from '@/shared/components/ui';

import type { MerchantCategory } from '../api/types';

export const CATEGORY_ICONS: Record<MerchantCategory, IconComponent> = {
  restaurant: Utensils,
  grocery: ShoppingBasket,
  health: HeartPulse,
  beauty: Scissors,
  services: Wrench,
  transport: Car,
  retail: ShoppingBag,
  education: GraduationCap,
  pets: PawPrint,
  leisure: Ticket,
};

export const CATEGORIES = Object.keys(CATEGORY_ICONS) as MerchantCategory[];
