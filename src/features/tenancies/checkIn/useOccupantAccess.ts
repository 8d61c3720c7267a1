import {
  type CredentialRequest,
  generatePasscode,
  LIMITS,
  type OperationPayload,
  shortTextSchema,
} from '@lintel/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useZodForm } from '@/components/form/useZodForm';
import { useDevice } from '@/hooks/useDevice';

import type { TenantFields } from '../tenancyFormSchemas';

type CheckInPayload = OperationPayload<'checkInTenant'>;

const formSchema = z.object({
  occupants: z.array(
    z.object({ name: shortTextSchema, hasPasscode: z.boolean(), credentialId: z.string().optional() }),
  ),
});

/** An entry for every possible occupant, so that lowering and raising the headcount loses nothing. */
function buildInitialOccupants(payload: CheckInPayload | undefined) {
  const requests = payload?.credentials ?? [];
  const tenantHasRequest = requests[0]?.holderName === payload?.tenant.name;
  const requestsByOccupant = tenantHasRequest ? requests : [undefined, ...requests];
  return Array.from({ length: LIMITS.occupants }, (_value, index) => {
    const request = requestsByOccupant[index];
    return {
      name: request?.holderName ?? '',
      hasPasscode: !payload || request !== undefined,
      credentialId: request?.credentialId,
    };
  });
}

/** The state of the access step. `rejectedPayload` restores the input of a rejected check-in. */
export function useOccupantAccess(rejectedPayload: CheckInPayload | undefined) {
  const { t } = useTranslation();
  const { createId, getRandomBytes } = useDevice().cryptography;
  const form = useZodForm(formSchema, { occupants: buildInitialOccupants(rejectedPayload) });

  /** Generates the passcodes. Resolves to null, with the errors shown, when the step is invalid. */
  async function buildRequests(tenant: TenantFields): Promise<CredentialRequest[] | null> {
    if (!(await form.trigger())) return null;
    const occupants = formSchema.parse(form.getValues()).occupants.slice(0, tenant.occupants);
    return occupants.flatMap(({ name, hasPasscode, credentialId = createId() }, index) => {
      const holderName = index === 0 ? tenant.name : name || t('checkIn.occupant', { position: index + 1 });
      return hasPasscode
        ? [{ credentialId, holderName, type: 'passcode', passcode: generatePasscode(getRandomBytes) }]
        : [];
    });
  }

  return { form, buildRequests };
}

export type OccupantAccess = ReturnType<typeof useOccupantAccess>;
