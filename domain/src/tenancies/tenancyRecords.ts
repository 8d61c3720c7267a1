import type { Tenancy } from '../entities';
import { DomainError } from '../errors';
import { getRecord, type RecordReader } from '../operations/recordReader';

export async function loadTenancyRecords(reader: RecordReader, tenancyId: string) {
  const tenancy = await getRecord(reader, 'tenancies', tenancyId);
  return {
    tenancy,
    tenant: await getRecord(reader, 'tenants', tenancy.tenantId),
    roomCredentials: await reader.listRecords('credentials', 'roomId', [tenancy.roomId]),
  };
}

export function assertTenancyActive(tenancy: Tenancy): void {
  if (tenancy.status !== 'active') {
    throw new DomainError('tenancy_ended', `tenancy ${tenancy.id} has status ${tenancy.status}, expected active`);
  }
}
