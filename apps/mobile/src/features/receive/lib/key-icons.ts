import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { IconComponent } from '@/shared/components/ui';

import type { PixKey } from '../api/keys';

export const KEY_ICONS: Record<PixKey['type'], IconComponent> = {
  cpf: IdCard,
  cnpj: IdCard,
  phone: Smartphone,
  email: Mail,
  evp: Shuffle,
};
