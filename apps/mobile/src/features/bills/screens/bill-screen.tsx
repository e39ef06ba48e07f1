import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton, Screen, Skeleton, SkeletonGroup } from '@/shared/components/ui';
import { useBackInterception } from '@/shared/lib/use-back-interception';

import { type BillQuote, useBillLookup } from '../api/bill-queries';
import { BillLineStep } from '../components/bill-line-step';
import { BillReviewStep } from '../components/bill-review-step';
import { extractBoletoLine } from '../lib/boleto-line';

function ReviewSkeleton() {
  const { t } = useTranslation('bills');

  return (
    <Screen title={t('title')}>
      <ListSkeleton rowCount={1} />
      <SkeletonGroup className="items-center gap-3 py-24">
        <Skeleton className="h-12 w-48 rounded-field" />
        <Skeleton className="h-4 w-32 rounded-full" />
      </SkeletonGroup>
    </Screen>
  );
}

export function BillScreen() {
  const linkedLine = extractBoletoLine(useLocalSearchParams<{ line?: string }>().line ?? '');
  const [editedLine, setEditedLine] = useState<string | null>(linkedLine ? null : '');
  const { data: quote, error, isPending, mutate: lookUpBill, reset } = useBillLookup();
  // Stays on screen while it is refreshed, so that the chosen amount and account are kept.
  const [expiredQuote, setExpiredQuote] = useState<BillQuote | null>(null);

  useEffect(() => {
    if (linkedLine) lookUpBill(linkedLine);
  }, [linkedLine, lookUpBill]);

  function editLine(newLine: string): void {
    setEditedLine(newLine);
    setExpiredQuote(null);
    reset();
  }

  function refreshQuote(staleQuote: BillQuote): void {
    setExpiredQuote(staleQuote);
    lookUpBill(staleQuote.line);
  }

  const visibleQuote = quote ?? (isPending ? expiredQuote : null);
  useBackInterception(Boolean(visibleQuote && editedLine), () => editLine(editedLine ?? ''));

  if (visibleQuote) {
    return (
      <BillReviewStep
        quote={visibleQuote}
        isRefreshed={expiredQuote !== null && !isPending}
        onQuoteExpired={() => refreshQuote(visibleQuote)}
      />
    );
  }
  if (editedLine === null && !error) return <ReviewSkeleton />;
  return (
    <BillLineStep
      line={editedLine ?? linkedLine}
      error={error}
      isLookingUp={isPending}
      onChange={editLine}
      onSubmit={(line) => lookUpBill(line)}
    />
  );
}
