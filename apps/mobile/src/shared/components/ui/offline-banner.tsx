import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/api';
import { formatTime, isToday } from '@/shared/lib/dates';
import { useDateFormat } from '@/shared/lib/use-date-format';

import { Banner } from './banner';

interface OfflineBannerProps {
  /** The query whose cached data the screen shows. */
  query: { dataUpdatedAt: number; isRefetchError: boolean };
  className?: string;
}

/** Shows when the data was fetched, while offline or after a failed refresh. */
export function OfflineBanner({ query, className }: OfflineBannerProps) {
  const { t } = useTranslation('ui');
  const { formatDayMonth } = useDateFormat();
  const isOnline = useIsOnline();
  // TanStack Query re-renders only for the properties that were read, so both are read on every render.
  const { dataUpdatedAt, isRefetchError } = query;
  if (isOnline && !isRefetchError) return null;

  const status = t(isOnline ? 'offline.stale' : 'offline.banner');
  const updatedAtText = t(isToday(dataUpdatedAt) ? 'offline.updatedToday' : 'offline.updatedEarlier', {
    status,
    date: formatDayMonth(dataUpdatedAt),
    time: formatTime(dataUpdatedAt),
  });

  return (
    <Banner
      icon={isOnline ? CloudOff : WifiOff}
      message={dataUpdatedAt > 0 ? updatedAtText : status}
      className={className}
    />
  );
}
