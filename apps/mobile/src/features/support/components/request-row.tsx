import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Icon, Text, Touchable, useIsTextLarge } from '@/shared/components/ui';

import type { SupportRequest } from '../api/queries';
import { useRequestText } from '../hooks/use-request-text';
import { openRequest } from '../lib/navigation';
import { AmountProgress } from './amount-progress';
import { ReturnBadge } from './request-badges';

export function ContactMark() {
  const { t } = useTranslation('support');
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={UserRoundCheck} color="primary" size={14} />
      <Text variant="caption" color="primary" weight="semibold">
        {t('yourContact')}
      </Text>
    </View>
  );
}

export function RequestRow({ request }: { request: SupportRequest }) {
  const { t } = useTranslation('support');
  const { formatDeadline, formatRecord } = useRequestText();
  const isTextLarge = useIsTextLarge();
  const { requester } = request;
  const hasRecord = requester.repaidCount + requester.lateCount > 0;
  const summary = hasRecord ? formatRecord(requester) : t('installments', { count: request.installmentCount });

  return (
    <Touchable onPress={() => openRequest(request.id)}>
      <View className="gap-2.5 border-b border-border py-3.5">
        <View className="flex-row items-center gap-3">
          <Avatar name={requester.firstName} />
          <View className="flex-1">
            <Text variant="label" numberOfLines={isTextLarge ? 4 : 2}>
              {request.purpose}
            </Text>
            <Text variant="caption">{[requester.firstName, requester.state, summary].join(' · ')}</Text>
            {requester.isContact && <ContactMark />}
            {isTextLarge && (
              <View className="mt-1 items-start">
                <ReturnBadge request={request} />
              </View>
            )}
          </View>
          {!isTextLarge && <ReturnBadge request={request} />}
        </View>
        <AmountProgress
          label={t('funding')}
          currentCents={request.fundedCents}
          totalCents={request.amountCents}
          caption={formatDeadline(request)}
        />
      </View>
    </Touchable>
  );
}
