import { useTranslation } from 'react-i18next';

import { useKeepAwake } from '@/services';
import { QueryView, Screen } from '@/shared/components/ui';
import { useBackInterception } from '@/shared/lib/use-back-interception';

import { findDefaultKey, usePixKeys } from '../api/keys';
import { MissingKeyState } from '../components/missing-key-state';
import { CodeStep, ConfirmationStep, KeypadStep } from '../components/point-of-sale-steps';
import { usePointOfSale } from '../hooks/use-point-of-sale';
import { useReceivingRestriction } from '../hooks/use-receiving-restriction';

function ActivePointOfSale({ reusableCode }: { reusableCode: string }) {
  useKeepAwake();
  const pointOfSale = usePointOfSale();
  const { confirmedPayment, sale, endSale } = pointOfSale;
  useBackInterception(Boolean(confirmedPayment ?? sale), endSale);

  if (confirmedPayment) return <ConfirmationStep pointOfSale={pointOfSale} payment={confirmedPayment} />;
  if (sale) return <CodeStep pointOfSale={pointOfSale} sale={sale} reusableCode={reusableCode} />;
  return <KeypadStep pointOfSale={pointOfSale} />;
}

export function PointOfSaleScreen() {
  const { t } = useTranslation('receive');
  const keysQuery = usePixKeys();
  const restriction = useReceivingRestriction();
  const pixKey = findDefaultKey(keysQuery.data);

  if (pixKey && !restriction) return <ActivePointOfSale reusableCode={pixKey.brCode} />;
  return (
    <Screen title={t('pointOfSale.title')} navigation="close">
      <QueryView query={keysQuery}>{(keyList) => <MissingKeyState keyList={keyList} />}</QueryView>
    </Screen>
  );
}
