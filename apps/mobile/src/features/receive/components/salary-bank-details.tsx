import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/services';
import { Banner, Button, DetailRow, SectionHeader, showToast, Text, useCopyToClipboard } from '@/shared/components/ui';
import { formatCpf } from '@/shared/lib/masks';
import { useCurrentUser } from '@/shared/session';

import type { SalaryAccount } from '../api/salary';

export function SalaryBankDetails({ salaryAccount }: { salaryAccount: SalaryAccount }) {
  const { t } = useTranslation(['receive', 'common']);
  const user = useCurrentUser();
  const { sharing } = useServices();
  const copyToClipboard = useCopyToClipboard();
  const { bankCode, bankName, branch, number } = salaryAccount;
  if (!branch || !number) return <Banner message={t('salary.opening')} />;

  const rows = [
    { label: t('salary.bank'), value: [bankCode, bankName].filter(Boolean).join(' · ') },
    { label: t('salary.branch'), value: branch },
    { label: t('salary.number'), value: number },
    { label: t('salary.holder'), value: user.name },
    { label: 'CPF', value: formatCpf(user.cpf) },
  ];
  const text = rows.map(({ label, value }) => `${label}: ${value}`).join('\n');

  return (
    <View>
      <SectionHeader title={t('salary.details')} />
      {salaryAccount.accountId === null && (
        <Text color="mutedText" className="mb-1">
          {t('salary.detailsHint')}
        </Text>
      )}
      {rows.map((row) => (
        <DetailRow key={row.label} {...row} copyText={row.value} />
      ))}
      <View className="mt-4 flex-row flex-wrap gap-2.5">
        <Button
          label={t('common:actions.share')}
          icon={Share2}
          variant="secondary"
          className="grow"
          onPress={() => void sharing.shareText(text).catch(() => showToast(t('share.failed'), { kind: 'error' }))}
        />
        <Button
          label={t('salary.copyAll')}
          icon={Copy}
          variant="secondary"
          className="grow"
          onPress={() => void copyToClipboard(text)}
        />
      </View>
    </View>
  );
}
