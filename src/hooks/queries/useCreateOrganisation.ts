import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { createOrganisation } from '@/api/services/organisations';
import { useAuth } from '@/components/providers/AuthProvider';

/** Creates an organisation in the phone's time zone, and opens it. */
export function useCreateOrganisation() {
  const { apiClient, startSession } = useAuth();
  return useMutation({
    async mutationFn({ name, displayName }: { name: string; displayName?: string | null }) {
      const timeZone = getCalendars()[0].timeZone ?? 'Asia/Shanghai';
      await startSession(
        await createOrganisation(apiClient, { name, timeZone, displayName: displayName ?? undefined }),
      );
    },
  });
}
