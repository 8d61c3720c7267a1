import { type CredentialRequest, reportCode, shortTextSchema } from '@lintel/domain';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useZodForm } from '@/components/form/useZodForm';
import { useDevice } from '@/hooks/useDevice';
import { useTranslate } from '@/hooks/useTranslate';

import { useFacePhotoCleanup } from '../../credentials/biometrics/useFacePhotoCleanup';
import { accessChoiceSchema, buildRequest, listPhotoIds } from '../../credentials/issue/accessChoice';
import type { CheckInPayload, TenantFields } from '../tenancyFormSchemas';
import type { CheckInValues } from './draftStorage';
import { groupRequestsByOccupant, restoreOccupants } from './restoreOccupants';

/** A record of consent must name the person who gave it. */
const occupantSchema = z
  .object({ name: shortTextSchema, choices: z.array(accessChoiceSchema) })
  .refine(({ name, choices }) => name !== '' || choices.every(({ type }) => type === 'passcode'), {
    path: ['name'],
    ...reportCode('required'),
  });

const formSchema = z.object({ occupants: z.array(occupantSchema) });

/** The state of the access step. `rejectedPayload` restores the input and the ids of a rejected check-in. */
export function useOccupantAccess(
  rejectedPayload: CheckInPayload | undefined,
  draftOccupants: CheckInValues['occupants'] | undefined,
) {
  const t = useTranslate();
  const { createId, getRandomBytes } = useDevice().cryptography;
  const rejectedRequests = rejectedPayload && groupRequestsByOccupant(rejectedPayload);
  const form = useZodForm(formSchema, { occupants: draftOccupants ?? restoreOccupants(rejectedRequests) });
  const photoIds = useWatch({
    control: form.control,
    name: 'occupants',
    compute: (occupants) => occupants.flatMap(({ choices }) => listPhotoIds(choices)),
  });
  useFacePhotoCleanup(photoIds);

  /** Generates the passcodes. Resolves to null, with the errors shown, when the step is invalid. */
  async function buildRequests(tenant: TenantFields): Promise<CredentialRequest[] | null> {
    const occupants = form.getValues('occupants').slice(0, tenant.occupants);
    // The name of the occupant at index 0 comes from the tenant step.
    const nameFields = occupants.map((_occupant, index) => `occupants.${index}.name` as const).slice(1);
    if (nameFields.length > 0 && !(await form.trigger(nameFields, { shouldFocus: true }))) return null;

    return occupants.flatMap(({ name, choices }, index) => {
      const holderName = index === 0 ? tenant.name : name.trim() || t('checkIn.occupant', { position: index + 1 });
      return choices.map((choice) => {
        const rejectedRequest = rejectedRequests?.[index]?.find(({ type }) => type === choice.type);
        const credentialId = rejectedRequest?.credentialId ?? createId();
        return buildRequest(choice, { credentialId, holderName }, getRandomBytes);
      });
    });
  }

  return { form, buildRequests };
}

export type OccupantAccess = ReturnType<typeof useOccupantAccess>;
