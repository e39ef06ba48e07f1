import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/shared/api';
import { Button, Icon, Text } from '@/shared/components/ui';
import { formatTime } from '@/shared/lib/dates';

import type { ConversationMessage } from '../lib/conversation-messages';
import { removeMessage, retryMessage } from '../lib/outbox-store';

interface MessageProps {
  message: ConversationMessage;
}

function AgentBubble({ message }: MessageProps) {
  const { t } = useTranslation('chat');

  return (
    <View className="max-w-[85%] gap-0.5 self-start rounded-[20px] rounded-bl-md bg-muted px-3.5 py-2.5">
      <Text variant="caption" weight="semibold" color="primary">
        {t('message.agent', { name: message.agentName })}
      </Text>
      <Text selectable>{message.text}</Text>
      <Text variant="micro" weight="medium" color="mutedText" className="self-end">
        {formatTime(message.createdAt)}
      </Text>
    </View>
  );
}

function RefusalActions({ message }: MessageProps) {
  const { t } = useTranslation('chat');

  return (
    <View className="items-end gap-1.5 pb-3">
      <Text variant="caption" color="danger" role="alert" className="text-right">
        {t('message.refused')}. {message.refusalMessage}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-1">
        <Button
          isCompact
          variant="dangerText"
          label={t('message.delete')}
          onPress={() => removeMessage(message.clientMessageId)}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('message.retry')}
          onPress={() => retryMessage(message.clientMessageId)}
        />
      </View>
    </View>
  );
}

function UserBubble({ message }: MessageProps) {
  const { t } = useTranslation('chat');
  const isOnline = useIsOnline();
  const isSent = message.status === 'sent';
  const unsentLabel = t(isOnline ? 'message.sending' : 'message.queued');
  const detailColor = isSent ? 'onPrimary' : 'mutedText';

  return (
    <View className="max-w-[85%] items-end gap-1 self-end">
      <View
        className={clsx(
          'max-w-full gap-0.5 rounded-[20px] rounded-br-md px-3.5 py-2.5',
          isSent ? 'bg-primary' : 'bg-primary-soft',
        )}
      >
        <Text selectable color={isSent ? 'onPrimary' : 'text'}>
          {message.text}
        </Text>
        {message.status !== 'refused' && (
          <View className="flex-row items-center gap-1 self-end">
            <Text variant="micro" weight="medium" color={detailColor}>
              {formatTime(message.createdAt)} · {isSent ? t('message.sent') : unsentLabel}
            </Text>
            <Icon icon={isSent ? Check : Clock} color={detailColor} size={12} />
          </View>
        )}
      </View>
      {message.status === 'refused' && <RefusalActions message={message} />}
    </View>
  );
}

export function MessageBubble({ message }: MessageProps) {
  return message.sender === 'agent' ? <AgentBubble message={message} /> : <UserBubble message={message} />;
}
