import { z } from 'zod';

import { DomainError } from '../errors';
import { idSchema } from '../input/fieldSchemas';
import { defineOperation, describeRoomRecord } from '../operations/defineOperation';
import { loadTenancyRecords } from './tenancyRecords';

/** Records that the keys or codes which an imported tenant had before Lintel no longer open the door. */
export const recordUnmanagedAccessRemoved = defineOperation({
  payloadSchema: z.object({ tenancyId: idSchema }),
  permission: 'manageCredentials',
  loadRecords: (reader, { tenancyId }) => loadTenancyRecords(reader, tenancyId),
  applyRules({ tenancy, tenant }) {
    if (tenancy.status !== 'ended') {
      throw new DomainError('tenancy_active', `tenancy ${tenancy.id} has status ${tenancy.status}, expected ended`);
    }
    return {
      subject: describeRoomRecord(tenancy, tenant.name),
      updated: { tenancies: [{ ...tenancy, hasUnmanagedAccess: false }] },
    };
  },
});
