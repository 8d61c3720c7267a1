import { useQuery } from '@tanstack/react-query';

import { ConnectionError } from '@/api/errors';
import { updateAccountLanguage } from '@/api/services/auth';
import { usePreferences } from '@/components/providers/PreferencesProvider';
import { useMemberSession } from '@/hooks/useMemberSession';
import { useAppSelector } from '@/redux/hooks';

/**
 * Tells the server the language for pushes, at each start, reconnect and change. It is a query
 * because, unlike a mutation, a query stops retrying when `language` changes again.
 */
export function useLanguageSync(): void {
  const { language } = usePreferences();
  const { apiClient } = useMemberSession();
  const isOnline = useAppSelector((state) => state.syncStatus.connection === 'online');
  useQuery({
    queryKey: ['accountLanguage', language],
    queryFn: () => updateAccountLanguage(apiClient, language).then(() => language),
    enabled: isOnline,
    retry: (_failureCount, error) => error instanceof ConnectionError,
  });
}
