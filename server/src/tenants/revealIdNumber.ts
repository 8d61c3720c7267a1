import {
  assertPermission,
  describeRoomRecord,
  DomainError,
  getRecord,
  type IdNumberResponse,
  type Member,
} from '@lintel/domain';

import type { Dependencies } from '../dependencies';
import { createSqlRecordReader } from '../records/createSqlRecordReader';
import { writeAuditEvent } from '../records/writeAuditEvent';

/** Returns the full ID number, and only after its audit event is stored. */
export async function revealIdNumber(
  { database, clock, secrets }: Dependencies,
  member: Member,
  tenantId: string,
): Promise<IdNumberResponse> {
  const tenant = await getRecord(createSqlRecordReader(database, member), 'tenants', tenantId);
  assertPermission(member, 'manageOrganisation');
  const { idNumberCiphertext } = await database
    .selectFrom('tenants')
    .select('idNumberCiphertext')
    .where((expression) => expression.and({ orgId: member.orgId, id: tenantId }))
    .executeTakeFirstOrThrow();
  if (!idNumberCiphertext) throw new DomainError('not_found', `tenant ${tenantId} has no ID number`);

  await writeAuditEvent(database, member, 'revealIdNumber', describeRoomRecord(tenant, tenant.name), clock.getNow());
  return { idNumber: secrets.decryptText(idNumberCiphertext) };
}
