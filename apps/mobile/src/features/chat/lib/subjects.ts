import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Receipt from 'lucide-react-native/icons/receipt';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { IconComponent } from '@/shared/components/ui';
import type { User } from '@/shared/session';

import type { ChatSubject } from '../api/types';

export const SUBJECT_ICONS: Record<ChatSubject, IconComponent> = {
  transaction: Receipt,
  cash_not_dispensed: Banknote,
  registration: IdCard,
  blocked_account: Lock,
  pix: Send,
  withdrawal: Banknote,
  card: CreditCard,
  peer_support: HeartHandshake,
  security: ShieldCheck,
  other: MessageCircle,
};

export function isChatSubject(text: string | undefined): text is ChatSubject {
  return text !== undefined && Object.keys(SUBJECT_ICONS).includes(text);
}

export function listCommonSubjects(userStatus: User['status']): ChatSubject[] {
  if (userStatus === 'approved') return ['pix', 'withdrawal', 'card', 'peer_support', 'security', 'other'];
  return [userStatus === 'blocked' ? 'blocked_account' : 'registration', 'security', 'other'];
}
