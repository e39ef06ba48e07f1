import { router } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import KeyRound from 'lucide-react-native/icons/key-round';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidateTopics } from '@/shared/api';
import { ListRow, QueryView, Screen } from '@/shared/components/ui';
import { playHaptic } from '@/shared/lib/haptics';

import { findDefaultKey, type PixKeyList, usePixKeys } from '../api/keys';
import type { ReceivedPayment } from '../api/payments';
import { CodeSkeleton } from '../components/code-card';
import { MissingKeyState } from '../components/missing-key-state';
import { PaidScreen } from '../components/paid-screen';
import { ReusableCode } from '../components/reusable-code';
import { ShareCodeButton } from '../components/share-code-button';
import { useIncomingPayments } from '../hooks/use-incoming-payments';
import { useReceivingRestriction } from '../hooks/use-receiving-restriction';

function ReceiveMenu({ keyList, openChargeCount }: { keyList: PixKeyList; openChargeCount: number | undefined }) {
  const { t } = useTranslation('receive');
  return (
    <View className="mt-2">
      <ListRow
        icon={Store}
        title={t('pointOfSale.title')}
        subtitle={t('home.pointOfSaleHint')}
        onPress={() => router.push('/receive/point-of-sale')}
      />
      <ListRow
        icon={ReceiptText}
        title={t('charges.title')}
        subtitle={openChargeCount ? t('home.openCharges', { count: openChargeCount }) : t('home.chargesHint')}
        onPress={() => router.push('/receive/charges')}
      />
      <ListRow
        icon={BriefcaseBusiness}
        title={t('salary.title')}
        subtitle={t('home.salaryHint')}
        onPress={() => router.push('/receive/salary')}
      />
      <ListRow
        icon={KeyRound}
        title={t('keys.title')}
        subtitle={t('keys.usage', { keyCount: keyList.items.length, maximumCount: keyList.maximumCount })}
        onPress={() => router.push('/receive/keys')}
      />
    </View>
  );
}

export function ReceiveScreen() {
  const { t } = useTranslation('receive');
  const keysQuery = usePixKeys();
  const restriction = useReceivingRestriction();
  const [payments, setPayments] = useState<ReceivedPayment[]>([]);
  const { activity, canConfirm } = useIncomingPayments((newPayments) => {
    playHaptic('success');
    setPayments((previousPayments) => [...newPayments, ...previousPayments]);
  });

  const [payment, ...otherPayments] = payments;
  if (payment) {
    return (
      <PaidScreen
        title={t('home.title')}
        payment={payment}
        otherPayments={otherPayments}
        nextLabel={t('payment.receiveAnother')}
        onNext={() => setPayments([])}
      />
    );
  }

  const pixKey = restriction ? undefined : findDefaultKey(keysQuery.data);
  return (
    <Screen
      title={t('home.title')}
      actions={
        pixKey && <ShareCodeButton brCode={pixKey.brCode} caption={t('code.key', { key: pixKey.displayValue })} />
      }
      onRefresh={() => invalidateTopics(['pix'])}
    >
      <QueryView query={keysQuery} skeleton={<CodeSkeleton />}>
        {(keyList) => (
          <>
            {pixKey ? <ReusableCode pixKey={pixKey} canConfirm={canConfirm} /> : <MissingKeyState keyList={keyList} />}
            {!restriction && <ReceiveMenu keyList={keyList} openChargeCount={activity?.openChargeCount} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
