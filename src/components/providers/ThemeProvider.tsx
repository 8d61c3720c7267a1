import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';

import { useDevice } from '@/hooks/useDevice';
import { fontAssets } from '@/theme/fontAssets';
import { createPaperTheme } from '@/theme/paperTheme';
import { darkTheme, lightTheme, type Theme, ThemeContext } from '@/theme/themes';

import type { IconName } from '../Icon';
import { usePreferences } from './PreferencesProvider';

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => <Ionicons name={name as IconName} color={color} size={size} />,
};

function createNavigationTheme({ isDark, colors }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page, card: colors.card } };
}

/** The theme that the user chose. The choice also applies to system dialogs, the share sheet and the keyboard. */
function usePreferredTheme(): Theme {
  const { appearance } = usePreferences();
  const { setColorScheme } = useDevice();
  const systemAppearance = useColorScheme();

  useEffect(() => {
    if (appearance === 'system') return undefined;
    setColorScheme(appearance);
    return () => setColorScheme('unspecified');
  }, [appearance, setColorScheme]);

  return (appearance === 'system' ? systemAppearance : appearance) === 'dark' ? darkTheme : lightTheme;
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = usePreferredTheme();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the app still works, in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={createNavigationTheme(theme)}>
        <PaperProvider theme={createPaperTheme(theme)} settings={PAPER_SETTINGS}>
          {/* Every screen has a blue header, in both themes. */}
          <StatusBar style="light" />
          {/* React Native styles Android's bar only at launch. `style` is the colour of its buttons. */}
          <NavigationBar style={theme.isDark ? 'light' : 'dark'} />
          {children}
        </PaperProvider>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
