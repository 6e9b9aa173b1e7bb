import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '../../shared/components';

export default function TabLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: 'Home', icon: 'home' }} />
      <Tabs.Screen name="problems" options={{ title: 'Problems', icon: 'code-slash' }} />
      <Tabs.Screen name="settings" options={{ title: 'Settings', icon: 'settings' }} />
    </Tabs>
  );
}
