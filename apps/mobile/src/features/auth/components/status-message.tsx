import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type IconComponent, RingIllustration, Text } from '@/shared/components/ui';

interface StatusMessageProps {
  icon: IconComponent;
  heading: string;
  description: string;
  children?: ReactNode;
}

export function StatusMessage({ icon, heading, description, children }: StatusMessageProps) {
  return (
    <View className="grow justify-center gap-7 pb-6">
      <View className="items-center" aria-live="polite">
        <RingIllustration icon={icon} />
        <Text variant="title" role="heading" className="mt-6 text-center">
          {heading}
        </Text>
        <Text color="mutedText" className="mt-2 text-center">
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}
