import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar, type TabItem } from '@/shared/components/ui';

const TABS = [
  { name: 'index', icon: House },
  { name: 'cards', icon: CreditCard },
  { name: 'support', icon: HeartHandshake },
  { name: 'chat', icon: MessageCircle },
  { name: 'profile', icon: UserRound },
] as const;

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { t } = useTranslation('shell');

  const items = TABS.flatMap((tab): TabItem[] => {
    const route = state.routes.find(({ name }) => name === tab.name);
    if (!route) return [];

    const selectTab = () => {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!event.defaultPrevented) navigation.navigate(route.name);
    };
    return [
      {
        label: t(`tabs.${tab.name}`),
        icon: tab.icon,
        isSelected: route === state.routes[state.index],
        badgeCount: Number(descriptors[route.key]?.options.tabBarBadge ?? 0),
        onPress: selectTab,
      },
    ];
  });

  return <FloatingTabBar items={items} />;
}
