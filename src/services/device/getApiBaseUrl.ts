import Constants from 'expo-constants';

export function getApiBaseUrl(): string {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== 'string') throw new Error('extra.apiBaseUrl is missing; build the app with LINTEL_API_URL');
  return apiBaseUrl;
}
