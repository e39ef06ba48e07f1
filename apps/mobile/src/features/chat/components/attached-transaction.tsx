import Receipt from 'lucide-react-native/icons/receipt';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSkeleton } from '@/shared/components/ui';
import { TransactionRow, useReceipt } from '@/shared/transactions';

export function AttachedTransaction({ transactionId }: { transactionId: string }) {
  const { t } = useTranslation('chat');
  const { data: receipt, isPending } = useReceipt(transactionId);

  if (receipt) return <TransactionRow transaction={receipt.transaction} />;
  if (isPending) return <ListSkeleton rowCount={1} />;
  return (
    <ListRow icon={Receipt} title={t('thread.attachment')} onPress={() => router.push(`/receipt/${transactionId}`)} />
  );
}
