import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '@/shared/api';
import { Avatar, Badge, ListRow, Text } from '@/shared/components/ui';
import { getTaxIdLabel } from '@/shared/lib/masks';
import { type AmountEntry, definePaymentRequest, PaymentScreen } from '@/shared/payment';

import type { Recipient } from '../api/recipient-queries';
import { useLimitCheck } from '../hooks/use-limit-check';

interface RecipientPaymentProps {
  recipient: Recipient;
  /** The lookup is too old to pay, and must be repeated. */
  onExpired: () => void;
}

function RecipientHeader({ recipient }: { recipient: Recipient }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'send' });
  const { name, taxId, institution, description, isFirstTime } = recipient;

  return (
    <View className="gap-2">
      <ListRow
        title={name}
        subtitle={`${taxId} · ${institution}`}
        leading={<Avatar name={name} tone="primary" />}
        detail={isFirstTime && <Badge label={t('firstTime')} tone="warning" />}
      />
      {description ? (
        <Text color="mutedText" className="mt-1 text-center">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

/** The amount, review and PIN steps for a looked-up recipient. */
export function RecipientPayment({ recipient, onExpired }: RecipientPaymentProps) {
  const { t } = useTranslation('transfer');
  const checkLimits = useLimitCheck();
  const isUser = recipient.kind === 'user';

  function buildPayment({ amountCents, note, sourceAccountId }: AmountEntry) {
    const body = { recipientId: recipient.id, amountCents, note, accountId: sourceAccountId };
    return {
      request: isUser ? definePaymentRequest('/p2p', { body }) : definePaymentRequest('/pix/transfers', { body }),
      description: t(recipient.isFirstTime ? 'send.firstReview' : 'send.review', { name: recipient.name }),
      rows: [
        { label: getTaxIdLabel(recipient.taxId), value: recipient.taxId },
        ...(isUser ? [] : [{ label: t('send.institution'), value: recipient.institution }]),
      ],
    };
  }

  return (
    <PaymentScreen
      title={t(isUser ? 'title' : 'send.pixTitle')}
      header={<RecipientHeader recipient={recipient} />}
      fixedAmountCents={recipient.amountCents}
      hasNote
      validateAmount={checkLimits}
      buildPayment={buildPayment}
      onRefusal={(error) => {
        if (hasErrorCode(error, 'recipient_expired')) onExpired();
        return false;
      }}
    />
  );
}
