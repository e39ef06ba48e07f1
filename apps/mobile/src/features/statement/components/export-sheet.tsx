import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/shared/api';
import { Banner, Button, Chip, Sheet, showToast, Text } from '@/shared/components/ui';
import { useOfflineReason } from '@/shared/lib/use-offline-reason';
import { useCurrentUser } from '@/shared/session';

import { useEmailStatement, useShareStatement } from '../api/queries';
import { BOUNDED_PERIODS, isFiltered, type Period, type StatementFilters } from '../lib/filters';
import { usePeriodLabel } from '../hooks/use-period-label';

export function ExportSheet({ filters, onClose }: { filters: StatementFilters; onClose: () => void }) {
  const { t } = useTranslation('statement');
  const { email } = useCurrentUser();
  const getPeriodLabel = usePeriodLabel();
  const shareStatement = useShareStatement();
  const emailStatement = useEmailStatement();
  const [period, setPeriod] = useState<Period>(filters.period === 'all' ? 'year' : filters.period);

  const periods = typeof filters.period === 'string' ? BOUNDED_PERIODS : [filters.period, ...BOUNDED_PERIODS];
  const offlineReason = useOfflineReason();
  const error = shareStatement.error ?? emailStatement.error;

  const shareFile = () => {
    emailStatement.reset();
    shareStatement.mutate({ ...filters, period }, { onSuccess: onClose });
  };
  const sendEmail = () => {
    const confirmEmail = () => {
      onClose();
      showToast(t('export.emailSent', { email }), { kind: 'success' });
    };
    shareStatement.reset();
    emailStatement.mutate({ ...filters, period }, { onSuccess: confirmEmail });
  };

  return (
    <Sheet
      isOpen
      title={t('export.title')}
      onClose={onClose}
      footer={
        <View className="gap-2.5">
          <Button
            label={t('export.share')}
            icon={Share2}
            isLoading={shareStatement.isPending}
            disabledReason={offlineReason}
            onPress={shareFile}
          />
          <Button
            label={t('export.email')}
            icon={Mail}
            variant="secondary"
            isLoading={emailStatement.isPending}
            disabledReason={email ? offlineReason : t('export.noEmail')}
            onPress={sendEmail}
          />
        </View>
      }
    >
      <View className="gap-3">
        <Text color="mutedText">{t('export.description')}</Text>
        <View className="flex-row flex-wrap gap-x-2">
          {periods.map((option) => (
            <Chip
              key={getPeriodLabel(option)}
              label={getPeriodLabel(option)}
              isSelected={option === period}
              onPress={() => setPeriod(option)}
            />
          ))}
        </View>
        {isFiltered(filters) && <Banner tone="neutral" message={t('export.filtered')} />}
        {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      </View>
    </Sheet>
  );
}
