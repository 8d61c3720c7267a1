import { z } from 'zod';

import { isRevocationStarted } from '../credentials/credentialState';
import type { Credential, Tenant } from '../entities';
import { idSchema, nameSchema, optionalNoteSchema, phoneSchema } from '../input/fieldSchemas';
import { getIdNumberLastFour } from '../input/idNumber';
import { parseInput } from '../input/validation';
import { defineOperation, describeRoomRecord } from '../operations/defineOperation';
import { mergeFields } from '../operations/mergeFields';
import { getRecord, type RecordReader } from '../operations/recordReader';
import { identityDocumentSchema } from './identityDocument';

/** True for an imported tenant until the missing ID number or phone number is entered. */
export function isTenantIncomplete({ idNumberLastFour, phone }: Tenant): boolean {
  return idNumberLastFour === null || phone === null;
}

/** The unrevoked credentials in the tenant's own name, without those of other occupants. */
async function listTenantCredentials(reader: RecordReader, tenant: Tenant): Promise<Credential[]> {
  const tenancies = await reader.listRecords('tenancies', 'roomId', [tenant.roomId]);
  const credentials = await reader.listRecords('credentials', 'roomId', [tenant.roomId]);
  const tenancy = tenancies.find(({ tenantId }) => tenantId === tenant.id);
  return credentials.filter(
    (credential) =>
      credential.tenancyId === tenancy?.id && credential.holderName === tenant.name && !isRevocationStarted(credential),
  );
}

export const updateTenant = defineOperation({
  payloadSchema: z.object({
    tenantId: idSchema,
    name: nameSchema.optional(),
    phone: phoneSchema.optional(),
    documentType: identityDocumentSchema.shape.documentType.optional(),
    idNumber: identityDocumentSchema.shape.idNumber.optional(),
    note: optionalNoteSchema,
  }),
  permission: 'manageTenancies',
  async loadRecords(reader, { tenantId }) {
    const tenant = await getRecord(reader, 'tenants', tenantId);
    return { tenant, credentials: await listTenantCredentials(reader, tenant) };
  },
  applyRules({ tenant, credentials }, { tenantId, documentType = tenant.documentType, idNumber, ...fields }) {
    // An operation cannot read the stored number, so another `documentType` needs `idNumber` as well.
    const hasNewDocument = idNumber !== undefined || documentType !== tenant.documentType;
    const document = hasNewDocument ? parseInput(identityDocumentSchema, { documentType, idNumber }) : undefined;
    const idNumberLastFour = document && getIdNumberLastFour(document.idNumber);
    const correctedTenant = mergeFields(tenant, { ...fields, documentType, idNumberLastFour });
    const holderName = correctedTenant.name;
    return {
      subject: describeRoomRecord(tenant, correctedTenant.name),
      updated: {
        tenants: [correctedTenant],
        credentials: holderName === tenant.name ? [] : credentials.map((credential) => ({ ...credential, holderName })),
      },
      idNumbers: document ? [{ tenantId, idNumber: document.idNumber }] : [],
    };
  },
});
