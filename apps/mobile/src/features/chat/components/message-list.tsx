import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { FlatList, View } from 'react-native';

import { Text } from '@/shared/components/ui';
import { countDaysBetween } from '@/shared/lib/dates';
import { useDateFormat } from '@/shared/lib/use-date-format';
import { SCREEN_PADDING } from '@/shared/theme';

import type { ConversationMessage } from '../lib/conversation-messages';
import { MessageBubble } from './message-bubble';

interface MessageRowProps {
  message: ConversationMessage;
  earlierMessage: ConversationMessage | undefined;
}

function MessageRow({ message, earlierMessage }: MessageRowProps) {
  const { formatRelativeDay } = useDateFormat();
  const isFirstOfDay = !earlierMessage || countDaysBetween(earlierMessage.createdAt, message.createdAt) !== 0;

  return (
    <View testID="chat-message" className={clsx(earlierMessage?.sender === message.sender ? 'pt-1' : 'pt-3')}>
      {isFirstOfDay && (
        <Text variant="caption" role="heading" className="py-3 text-center">
          {formatRelativeDay(message.createdAt)}
        </Text>
      )}
      <MessageBubble message={message} />
    </View>
  );
}

interface MessageListProps {
  /** Newest first. */
  messages: ConversationMessage[];
  /** Shown above the oldest message. */
  top: ReactElement | null;
  /** Shown below the newest message. */
  bottom: ReactElement | null;
  onTopReached: () => void;
  ref: Ref<FlatList<ConversationMessage>>;
}

/** An inverted list stays at the newest message when the keyboard opens. FlashList cannot be inverted. */
export function MessageList({ messages, top, bottom, onTopReached, ref }: MessageListProps) {
  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      keyExtractor={(message) => message.clientMessageId}
      renderItem={({ item, index }) => <MessageRow message={item} earlierMessage={messages[index + 1]} />}
      ListHeaderComponent={bottom}
      ListFooterComponent={top}
      onEndReached={onTopReached}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
    />
  );
}
