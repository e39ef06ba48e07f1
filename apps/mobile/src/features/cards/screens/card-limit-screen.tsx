import { useTranslation } from 'react-i18next';

import { CardRow, type PaymentCard } from '@/shared/cards';
import { Banner, Button, navigateBack, showToast, Text } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';
import { AmountScreen } from '@/shared/payment';
import { useMoneyRestriction } from '@/shared/session';

import { useSetMonthlyLimit } from '../api/mutations';
import { CardRoute } from '../components/card-route';
import { useCardAccount } from '../hooks/use-card-account';

function LimitForm({ card }: { card: PaymentCard }) {
  const { t } = useTranslation('cards');
  const account = useCardAccount(card);
  const restriction = useMoneyRestriction();
  const setLimit = useSetMonthlyLimit(card.id);
  const isRemoving = setLimit.isPending && setLimit.variables === null;
  const spent = formatMoney(card.spentThisMonthCents);

  function saveLimit(limitCents: number | null): void {
    setLimit.mutate(limitCents, {
      onSuccess: () => {
        const message = limitCents === null ? t('limit.removed') : t('limit.saved', { limit: formatMoney(limitCents) });
        showToast(message, { kind: 'success' });
        navigateBack();
      },
    });
  }

  return (
    <AmountScreen
      title={t('limit.title')}
      header={<CardRow card={card} accountKind={account?.kind ?? 'main'} />}
      source="none"
      submitLabel={t('limit.save')}
      isSubmitting={setLimit.isPending && !isRemoving}
      onSubmit={({ amountCents }) => saveLimit(amountCents)}
    >
      <Text variant="caption" className="text-center">
        {card.monthlyLimitCents === null
          ? t('limit.withoutLimit', { spent })
          : t('limit.withLimit', { spent, limit: formatMoney(card.monthlyLimitCents) })}
      </Text>
      {card.monthlyLimitCents !== null && (
        <Button
          label={t('limit.remove')}
          variant="text"
          isLoading={isRemoving}
          disabledReason={restriction?.message}
          onPress={() => saveLimit(null)}
        />
      )}
      {setLimit.error && <Banner tone="danger" message={setLimit.error.message} className="mt-2" />}
    </AmountScreen>
  );
}

export function CardLimitScreen() {
  const { t } = useTranslation('cards');
  return <CardRoute title={t('limit.title')}>{(card) => <LimitForm card={card} />}</CardRoute>;
}
