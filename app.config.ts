import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withGradleProperties,
} from 'expo/config-plugins';

/** Android's AsyncStorage holds 6 MB by default, which is too little for a large organisation's cache. */
const ASYNC_STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' } as const;

/** The `primary` colours of src/theme, which Expo's config loader cannot import. */
const ACCENT_COLORS = { light: '#0065F4', dark: '#6EB6FF' };

function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== ASYNC_STORAGE_SIZE.key,
    );
    return { ...gradleConfig, modResults: [...otherItems, ASYNC_STORAGE_SIZE] };
  });
}

/**
 * Colours Android's date and time dialogs, text cursor and selection handles. The date picker's own
 * plugin is not used, because it fixes the dialog to a light theme.
 */
function withAccentColor(config: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const name = 'colorAccent';
  const lightConfig = withAndroidColors(config, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name, value: ACCENT_COLORS.light }),
  }));
  const darkConfig = withAndroidColorsNight(lightConfig, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name, value: ACCENT_COLORS.dark }),
  }));
  const themeItem = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
  return withAndroidStyles(darkConfig, (mod) => ({
    ...mod,
    modResults: Styles.assignStylesValue(mod.modResults, themeItem),
  }));
}

/** Adds to app.json what JSON cannot express. */
export default function buildAppConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  const extra = { ...config.extra, apiBaseUrl: process.env.LINTEL_API_URL };
  return withAccentColor(withAsyncStorageSize({ ...config, extra }));
}
