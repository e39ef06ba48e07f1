import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gauge from 'lucide-react-native/icons/gauge';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';

import type { IconComponent } from '@/shared/components/ui';

import type { Notification } from '../api/queries';

interface Subject {
  icon: IconComponent;
  /** Opened when the notification has no `subjectId`, or the subject has no screen of its own. */
  route: string;
  /** Followed by the `subjectId`. */
  detailRoutePrefix?: string;
}

export const SUBJECTS: Record<Notification['subjectType'], Subject> = {
  transaction: { icon: ReceiptText, route: '/statement', detailRoutePrefix: '/receipt/' },
  account: { icon: Wallet, route: '/', detailRoutePrefix: '/accounts/' },
  money_request: { icon: HandCoins, route: '/transfer', detailRoutePrefix: '/transfer/requests/' },
  card: { icon: CreditCard, route: '/cards', detailRoutePrefix: '/cards?cardId=' },
  support_request: { icon: HeartHandshake, route: '/support', detailRoutePrefix: '/support/requests/' },
  support_share: { icon: HeartHandshake, route: '/support', detailRoutePrefix: '/support/shares/' },
  chat_thread: { icon: MessageCircle, route: '/chat', detailRoutePrefix: '/chat/' },
  withdrawal_code: { icon: Banknote, route: '/withdraw/history' },
  devices: { icon: Smartphone, route: '/profile/devices' },
  profile: { icon: UserRound, route: '/profile' },
  limits: { icon: Gauge, route: '/limits' },
};

export function getSubjectRoute({ subjectType, subjectId }: Notification): string {
  const { route, detailRoutePrefix } = SUBJECTS[subjectType];
  return detailRoutePrefix && subjectId ? detailRoutePrefix + subjectId : route;
}
