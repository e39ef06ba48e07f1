import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/features/shell/components/tab-bar';

export default function TabLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
