import { router, useLocalSearchParams } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateTopics } from '@/shared/api';
import { IconButton, Screen, SegmentedControl } from '@/shared/components/ui';

import { AskTab } from '../components/ask-tab';
import { GiveTab } from '../components/give-tab';
import { HowItWorksSheet } from '../components/how-it-works-sheet';
import { useAskForm } from '../hooks/use-ask-form';

const TABS = ['ask', 'give'] as const;

function selectTab(tab: (typeof TABS)[number]): void {
  router.setParams({ tab });
}

export function SupportScreen() {
  const { t } = useTranslation('support');
  const isAsking = useLocalSearchParams<{ tab?: string }>().tab === 'ask';
  const askForm = useAskForm();
  const [isHelpOpen, setHelpOpen] = useState(false);

  return (
    <Screen
      title={t('title')}
      isTab
      layout={isAsking ? 'scroll' : 'list'}
      className="gap-3 pt-1"
      onRefresh={() => invalidateTopics(['support'])}
      actions={<IconButton icon={CircleQuestionMark} label={t('help.title')} onPress={() => setHelpOpen(true)} />}
    >
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={isAsking ? 'ask' : 'give'}
        onChange={selectTab}
        className={isAsking ? undefined : 'mx-5'}
      />
      {isAsking ? <AskTab form={askForm} /> : <GiveTab onAsk={() => selectTab('ask')} />}
      <HowItWorksSheet isOpen={isHelpOpen} onClose={() => setHelpOpen(false)} />
    </Screen>
  );
}
