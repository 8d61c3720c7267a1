import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AuthProvider } from './AuthProvider';
import { PreferencesProvider } from './PreferencesProvider';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastProvider';

function createQueryClient(): QueryClient {
  // An online-only call fails at once without a connection, so that its screen can say so. Its
  // result can hold personal data, and is dropped when no screen shows it.
  const options = { retry: false, networkMode: 'always', gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function AppProviders({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <PreferencesProvider>
            <ThemeProvider>
              <ToastProvider>
                <AuthProvider>{children}</AuthProvider>
              </ToastProvider>
            </ThemeProvider>
          </PreferencesProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
