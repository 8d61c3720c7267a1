import { Tabs } from 'expo-router/js-tabs';

import { useResumeCheckIn } from '../tenancies/checkIn/useCheckInDraft';
import { TabBar, TABS } from './TabBar';
import { usePreloadedTabCount } from './usePreloadedTabCount';

export function TabsLayout() {
  const preloadedCount = usePreloadedTabCount(TABS.length);
  useResumeCheckIn();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }, index) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: index >= preloadedCount }} />
      ))}
    </Tabs>
  );
}
