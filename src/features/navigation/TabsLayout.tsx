import { Tabs } from 'expo-router/js-tabs';

import { useResumeCheckIn } from '../tenancies/checkIn/useCheckInDraft';
import { TabBar, TABS } from './TabBar';

export function TabsLayout() {
  useResumeCheckIn();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
