import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Banner, Card, ListSkeleton, QrCode, Skeleton, SkeletonGroup } from '@/shared/components/ui';

export function LiveBadge() {
  const { t } = useTranslation('receive');
  return <Badge icon={Radio} label={t('code.live')} />;
}

export function UnconfirmableBanner({ isCompact = false }: { isCompact?: boolean }) {
  const { t } = useTranslation('receive');
  if (isCompact) return <Banner icon={WifiOff} message={t('code.offlineTitle')} />;
  return <Banner icon={WifiOff} title={t('code.offlineTitle')} message={t('code.offlineMessage')} />;
}

interface CodeCardProps {
  brCode: string;
  /** Whether a payment would be confirmed on this screen. */
  canConfirm: boolean;
  children: ReactNode;
}

export function CodeCard({ brCode, canConfirm, children }: CodeCardProps) {
  const { t } = useTranslation('receive');
  return (
    <View className="gap-3">
      {!canConfirm && <UnconfirmableBanner />}
      <Card className="items-center">
        <QrCode value={brCode} label={t('code.label')} />
        <View className="mt-1.5 max-w-full items-center">{children}</View>
        {canConfirm && <LiveBadge />}
      </Card>
    </View>
  );
}

export function CodeSkeleton() {
  return (
    <View className="gap-3">
      <Card>
        <SkeletonGroup className="items-center gap-3">
          <Skeleton className="m-3.5 h-[204px] w-[204px] rounded-field" />
          <Skeleton className="h-4 w-32 rounded-full" />
          <Skeleton className="mb-7 h-3 w-48 rounded-full" />
        </SkeletonGroup>
      </Card>
      <ListSkeleton rowCount={3} />
    </View>
  );
}
