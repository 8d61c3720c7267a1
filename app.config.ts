import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

/** Android's AsyncStorage holds 6 MB by default, which is too little for a large organisation's cache. */
const ASYNC_STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' } as const;

function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== ASYNC_STORAGE_SIZE.key,
    );
    return { ...gradleConfig, modResults: [...otherItems, ASYNC_STORAGE_SIZE] };
  });
}

/** Adds to app.json what JSON cannot express. */
export default function buildAppConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  return withAsyncStorageSize({ ...config, extra: { apiBaseUrl: process.env.LINTEL_API_URL } });
}
