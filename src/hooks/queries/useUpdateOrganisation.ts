import type { OrganisationUpdate } from '@lintel/domain';
import { useMutation } from '@tanstack/react-query';

import { updateOrganisation } from '@/api/services/organisations';

import { useMemberSession } from '../useMemberSession';

/** Resolves after the pull that brings the change into the cache. */
export function useUpdateOrganisation() {
  const { apiClient, syncNow } = useMemberSession();
  return useMutation({
    mutationFn: (fields: OrganisationUpdate) => updateOrganisation(apiClient, fields),
    onSuccess: syncNow,
  });
}
