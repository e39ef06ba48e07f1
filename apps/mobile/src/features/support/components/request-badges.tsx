import { useTranslation } from 'react-i18next';

import { Badge, type Tone } from '@/shared/components/ui';
import { formatRate } from '@/shared/lib/money';

import type { SupportRequest } from '../api/queries';
import { isSolidarity } from '../hooks/use-request-text';

const STATUS_TONES: Record<SupportRequest['status'], Tone> = {
  open: 'warning',
  funded: 'primary',
  active: 'primary',
  late: 'danger',
  repaid: 'success',
  cancelled: 'neutral',
};

export function StatusBadge({ status }: Pick<SupportRequest, 'status'>) {
  const { t } = useTranslation('support');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function ReturnBadge({ request }: { request: SupportRequest }) {
  const { t } = useTranslation('support');
  const label = isSolidarity(request)
    ? t('solidarity')
    : t('rateShort', { rate: formatRate(request.targetMonthlyRate) });
  return <Badge label={label} tone="primary" />;
}
