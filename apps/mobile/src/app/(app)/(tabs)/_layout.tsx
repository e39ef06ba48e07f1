import { Tabs } from 'expo-router/js-tabs';

import { useUnreadChatCount } from '@/features/chat/api/queries';
import { TabBar } from '@/features/shell/components/tab-bar';

export default function TabLayout() {
  const unreadChatCount = useUnreadChatCount();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {/* The first screen listed is the initial tab. */}
      <Tabs.Screen name="index" />
      <Tabs.Screen name="chat" options={{ tabBarBadge: unreadChatCount }} />
    </Tabs>
  );
}
