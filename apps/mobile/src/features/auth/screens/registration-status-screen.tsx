import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidateTopics } from '@/shared/api';
import { Banner, Button, ListRow, Screen } from '@/shared/components/ui';
import { getFirstName } from '@/shared/lib/names';
import { useCurrentUser } from '@/shared/session';

import { StatusMessage } from '../components/status-message';

const openHome = () => router.dismissTo('/');
const openChat = () => router.dismissTo('/chat');

const STATUS_VIEWS = {
  pending_review: { icon: Hourglass, onPress: openHome, hasChatLink: true },
  approved: { icon: PartyPopper, onPress: openHome, hasChatLink: false },
  rejected: { icon: FilePenLine, onPress: () => router.push('/registration/resubmission'), hasChatLink: true },
  blocked: { icon: ShieldAlert, onPress: openChat, hasChatLink: false },
};

function ReviewTimeline() {
  const { t } = useTranslation('auth');

  return (
    <View>
      <ListRow icon={Check} tone="success" {...t('status.timeline.sent', { returnObjects: true })} />
      <ListRow icon={Hourglass} tone="warning" {...t('status.timeline.review', { returnObjects: true })} />
      <ListRow icon={Wallet} hasDivider={false} {...t('status.timeline.ready', { returnObjects: true })} />
    </View>
  );
}

/** The waiting screen. It follows the user's status as an operator decides. */
export function RegistrationStatusScreen() {
  const { t } = useTranslation('auth');
  const user = useCurrentUser();
  const status = user.status === 'closed' ? 'blocked' : user.status;
  const { icon, onPress, hasChatLink } = STATUS_VIEWS[status];
  const reason = (status === 'rejected' && user.rejectReason) || (status === 'blocked' && user.blockReason);

  return (
    <Screen
      navigation="close"
      onRefresh={() => invalidateTopics(['me'])}
      footer={
        <>
          <Button label={t(`status.${status}.action`)} onPress={onPress} />
          {hasChatLink && <Button label={t('status.openChat')} variant="text" onPress={openChat} />}
        </>
      }
    >
      <StatusMessage
        icon={icon}
        heading={t(`status.${status}.heading`, { name: getFirstName(user.name) })}
        description={t(`status.${status}.description`)}
      >
        {status === 'pending_review' && <ReviewTimeline />}
        {reason ? <Banner title={t('status.reason')} message={reason} /> : null}
      </StatusMessage>
    </Screen>
  );
}
