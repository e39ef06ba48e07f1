import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/components/ui';

export function AccreditationBadge({ isAccredited }: { isAccredited: boolean }) {
  const { t } = useTranslation('merchants');

  return isAccredited ? (
    <Badge icon={BadgeCheck} label={t('merchant.accredited')} />
  ) : (
    <Badge icon={Ban} label={t('merchant.notAccredited')} tone="warning" />
  );
}
