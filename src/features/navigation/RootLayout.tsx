import { Stack } from 'expo-router';

import { AppProviders } from '@/components/providers/AppProviders';
import { useAuth } from '@/components/providers/AuthProvider';

function RootStack() {
  const isMember = Boolean(useAuth().session?.memberId);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isMember}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isMember}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
