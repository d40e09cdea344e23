import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS } from '@/components/TabBar';
import { useIsWide } from '@/hooks/useIsWide';

export const TabsLayout = () => (
  <Tabs
    tabBar={(props) => <TabBar {...props} />}
    screenOptions={{
      headerShown: false,
      tabBarPosition: useIsWide() ? 'left' : 'bottom',
    }}
  >
    {TABS.map(({ name, title }) => (
      <Tabs.Screen key={name} name={name} options={{ title }} />
    ))}
  </Tabs>
);
