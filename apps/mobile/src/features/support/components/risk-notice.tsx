import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/ui';

import type { SupportRequest } from '../api/queries';

export function RiskNotice({ request }: { request: SupportRequest }) {
  const { t } = useTranslation('support');
  return <Banner tone="warning" icon={ShieldAlert} message={t('risk', { name: request.requester.firstName })} />;
}
