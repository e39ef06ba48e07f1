import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, LargeAmount, Text } from '@/shared/components/ui';
import { formatCompactMoney, formatMoney, formatRate } from '@/shared/lib/money';
import { useDateFormat } from '@/shared/lib/use-date-format';

import type { SupportQuote, SupportTerms } from '../api/queries';
import { isSolidarity } from '../hooks/use-request-text';

interface QuoteCardProps {
  quote: SupportQuote;
  terms: SupportTerms;
  /** True while the quote for the current input is loading. */
  isOutdated?: boolean;
}

export function QuoteCard({ quote, terms, isOutdated = false }: QuoteCardProps) {
  const { t } = useTranslation('support');
  const { formatDate } = useDateFormat();
  const rateExplanation = t(`rateReason.${quote.rateReason}`, {
    amount: formatCompactMoney(terms.firstRequestMaximumCents),
    date: quote.latePenaltyEndsAt ? formatDate(quote.latePenaltyEndsAt) : '',
  });

  return (
    <Card aria-busy={isOutdated} aria-live="polite" className={clsx('gap-2', isOutdated && 'opacity-50')}>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="caption">{t('quote.installmentsOf', { count: quote.schedule.length })}</Text>
          <Badge
            label={t('ratePerMonth', { rate: formatRate(quote.monthlyRate) })}
            tone={isSolidarity(quote) ? 'success' : 'primary'}
          />
        </View>
        <LargeAmount cents={quote.installmentCents} size="small" />
        <Text variant="caption" isTabular>
          {t('quote.totals', { total: formatMoney(quote.totalCents), rate: formatRate(quote.annualRate) })}
        </Text>
      </View>
      <View className="border-t border-border pt-2">
        <Text variant="caption">{rateExplanation}</Text>
      </View>
    </Card>
  );
}
