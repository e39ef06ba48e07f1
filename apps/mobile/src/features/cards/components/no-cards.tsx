import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Banner, Button, EmptyState } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

// Below this window height, the full illustration would push the buttons behind the tab bar.
const COMPACT_WINDOW_HEIGHT = 740;

export function NoCards() {
  const { t } = useTranslation('cards');
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <View className="grow gap-2">
      <EmptyState
        isCompact={isCompact}
        icon={CreditCard}
        title={t('empty.title')}
        description={t('empty.description')}
      />
      {restriction && restriction.reason !== 'offline' && <Banner message={restriction.message} className="mb-1" />}
      <Button
        label={t('order.submit.virtual')}
        icon={Plus}
        disabledReason={restriction?.message}
        onPress={() => router.push('/cards/new')}
      />
      <Button
        label={t('order.submit.physical')}
        icon={Truck}
        variant="secondary"
        disabledReason={restriction?.message}
        onPress={() => router.push('/cards/new?kind=physical')}
      />
    </View>
  );
}
