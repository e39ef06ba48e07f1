import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  LargeAmount,
  ListRow,
  QueryView,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '@/shared/components/ui';

import { type SupportPortfolio, usePortfolio } from '../api/queries';
import { ReturnComparison } from './return-comparison';

function openPortfolio(): void {
  router.push('/support/portfolio');
}

function RunningPortfolio({ portfolio }: { portfolio: SupportPortfolio }) {
  const { t } = useTranslation('support');
  return (
    <Touchable aria-label={t('portfolio.open')} onPress={openPortfolio}>
      <Card className="gap-2">
        <View>
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="caption" className="shrink">
              {t('portfolio.supportedPeople', { count: portfolio.supportedPeopleCount })}
            </Text>
            <Text variant="label" color="primary">
              {t('portfolio.title')}
            </Text>
          </View>
          <LargeAmount cents={portfolio.runningCents} size="small" isBalance />
        </View>
        <ReturnComparison {...portfolio} />
      </Card>
    </Touchable>
  );
}

function IdlePortfolio({ hasHistory }: { hasHistory: boolean }) {
  const { t } = useTranslation('support');
  return (
    <Card className="py-1.5">
      <ListRow
        icon={HeartHandshake}
        tone="primary"
        title={hasHistory ? t('portfolio.title') : t('give.introTitle')}
        subtitle={hasHistory ? t('portfolio.allRepaid') : t('give.introText')}
        hasDivider={false}
        onPress={hasHistory ? openPortfolio : undefined}
      />
    </Card>
  );
}

export function PortfolioCard() {
  const skeleton = (
    <SkeletonGroup>
      <Skeleton className="h-44 rounded-card" />
    </SkeletonGroup>
  );
  return (
    <QueryView query={usePortfolio()} skeleton={skeleton} isCompact>
      {(portfolio) =>
        portfolio.runningCents > 0 ? (
          <RunningPortfolio portfolio={portfolio} />
        ) : (
          <IdlePortfolio hasHistory={portfolio.givenCents > 0} />
        )
      }
    </QueryView>
  );
}
