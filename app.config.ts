import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the settings that come from the environment to app.json. */
export default function buildAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, extra: { apiBaseUrl: process.env.LINTEL_API_URL } };
}
