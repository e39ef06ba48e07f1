import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton, navigateBack, Screen, Skeleton, SkeletonGroup } from '@/shared/components/ui';

import { useBillLookup } from '../api/bill-queries';
import { BillLineStep } from '../components/bill-line-step';
import { BillReviewStep } from '../components/bill-review-step';
import { extractBoletoLine } from '../lib/boleto-line';

/** What started the current lookup. */
type LookupSource = 'link' | 'field' | 'refresh';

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
  const [line, setLine] = useState(linkedLine);
  const [source, setSource] = useState<LookupSource>(linkedLine ? 'link' : 'field');
  const { data: quote, error, isPending, mutate: lookUpBill, reset } = useBillLookup();

  useEffect(() => {
    if (linkedLine) lookUpBill(linkedLine);
  }, [linkedLine, lookUpBill]);

  function editLine(newLine: string): void {
    setSource('field');
    setLine(newLine);
    reset();
  }

  function startLookup(newSource: LookupSource, text: string): void {
    setSource(newSource);
    lookUpBill(text);
  }

  if (quote) {
    return (
      <BillReviewStep
        quote={quote}
        isRefreshed={source === 'refresh'}
        onQuoteExpired={() => startLookup('refresh', quote.line)}
        onBack={linkedLine ? navigateBack : () => editLine(quote.line)}
      />
    );
  }
  if (source !== 'field' && !error) return <ReviewSkeleton />;
  return (
    <BillLineStep
      line={line}
      error={error}
      isLookingUp={isPending}
      onChange={editLine}
      onSubmit={(text) => startLookup('field', text)}
    />
  );
}
