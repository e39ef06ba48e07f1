import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Screen, Text } from './ui';

export interface StepFrame {
  title: string;
  /** From 0 to 1. Leave it out for a single step. */
  progress?: number;
}

interface StepScreenProps extends StepFrame {
  heading: string;
  description?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that asks one question. */
export function StepScreen({ title, progress, heading, description, footer, children }: StepScreenProps) {
  const { t } = useTranslation();

  return (
    <Screen title={title} footer={footer} className="gap-5">
      {progress !== undefined && <ProgressBar progress={progress} label={t('progress')} />}
      <View className="gap-1.5">
        <Text variant="title" role="heading">
          {heading}
        </Text>
        {description ? <Text color="mutedText">{description}</Text> : null}
      </View>
      {children}
    </Screen>
  );
}
