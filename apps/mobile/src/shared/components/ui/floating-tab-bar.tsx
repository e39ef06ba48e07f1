import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { playHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme';

import { CountBadge } from './badge';
import { Icon, type IconComponent } from './icon';
import { TAB_BAR_HEIGHT, useBottomMargin } from './screen-insets';
import { Text } from './text';
import { Touchable } from './touchable';

const SHADOW = '0 6px 20px rgba(7, 18, 26, 0.12)';

export interface TabItem {
  label: string;
  icon: IconComponent;
  isSelected: boolean;
  badgeCount?: number;
  onPress: () => void;
}

function Tab({ label, icon, isSelected, badgeCount = 0, onPress }: TabItem) {
  const { t } = useTranslation('ui');
  const color = isSelected ? 'primary' : 'mutedText';

  const handlePress = () => {
    playHaptic('selection');
    onPress();
  };

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('badgeLabel', { label, badgeCount }) : label}
      aria-selected={isSelected}
      isRepeatable
      className={clsx(
        'flex-1 items-center justify-center gap-0.5 rounded-full',
        isSelected ? 'bg-primary-soft' : 'bg-transparent',
      )}
      onPress={handlePress}
    >
      <View>
        <Icon icon={icon} color={color} />
        <CountBadge count={badgeCount} className="absolute -right-2.5 -top-1" />
      </View>
      <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function FloatingTabBar({ items }: { items: TabItem[] }) {
  const bottom = useBottomMargin();
  const { background } = useTheme().colors;

  return (
    <>
      {/* Fades out the content that scrolls behind the bar. */}
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.55]}
        style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height: bottom + TAB_BAR_HEIGHT }}
      />
      <View
        role="tablist"
        className="absolute left-5 right-5 flex-row rounded-full border border-border bg-surface p-[5px]"
        style={{ bottom, height: TAB_BAR_HEIGHT, boxShadow: SHADOW }}
      >
        {items.map((item) => (
          <Tab key={item.label} {...item} />
        ))}
      </View>
    </>
  );
}
