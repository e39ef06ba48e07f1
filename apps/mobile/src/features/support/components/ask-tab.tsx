import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { ListRow, OfflineBanner, QueryView } from '@/shared/components/ui';

import { useSupportRequest, useSupportTerms } from '../api/queries';
import type { AskFormState } from '../hooks/use-ask-form';
import { AskForm } from './ask-form';
import { OwnRequest } from './own-request';
import { RequestSkeleton } from './request-skeleton';

function RunningRequest({ requestId }: { requestId: string }) {
  return (
    <QueryView query={useSupportRequest(requestId)} skeleton={<RequestSkeleton />}>
      {(detail) => detail.repayment && <OwnRequest detail={detail} repayment={detail.repayment} />}
    </QueryView>
  );
}

export function AskTab({ form }: { form: AskFormState }) {
  const { t } = useTranslation('support');
  const terms = useSupportTerms();

  return (
    <QueryView query={terms} skeleton={<RequestSkeleton />}>
      {(data) => (
        <>
          <OfflineBanner query={terms} />
          {data.runningRequestId ? (
            <RunningRequest requestId={data.runningRequestId} />
          ) : (
            <AskForm terms={data} form={form} />
          )}
          <ListRow
            icon={History}
            title={t('history.title')}
            hasDivider={false}
            onPress={() => router.push('/support/history')}
          />
        </>
      )}
    </QueryView>
  );
}
