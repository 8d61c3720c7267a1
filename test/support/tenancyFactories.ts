// Tenancies whose dates are relative to today, for tests that run on the real clock.
import { addDays, getCalendarDate } from '@lintel/domain';

import { buildOccupiedRow, buildWorkbook, postWorkbook } from './buildWorkbook';
import { buildCheckInPayload, buildTenantPayload } from './payloads';

export function getDateFromToday(dayCount: number) {
  return addDays(getCalendarDate(new Date().toISOString(), 'Asia/Shanghai'), dayCount);
}

/** Checks a tenant in without credentials. A negative `remainingDays` makes the lease overdue. */
export async function checkInTenant(
  manager,
  roomId,
  { name = 'Li Na', phone = '13800138000', remainingDays = 200, credentials = [] } = {},
) {
  const payload = buildCheckInPayload(roomId, {
    tenant: buildTenantPayload({ name, phone }),
    startDate: getDateFromToday(remainingDays - 364),
    endDate: getDateFromToday(remainingDays),
    credentials,
  });
  await manager.applyEdit('checkInTenant', payload);
  return { tenancyId: payload.tenancyId, tenantId: payload.tenant.tenantId };
}

export function moveOutTenant(manager, tenancyId) {
  return manager.applyEdit('moveOutTenant', { tenancyId, movedOutAt: getDateFromToday(0), depositDeduction: 0 });
}

/** Imports the organisation's only tenant, without a phone number or an ID number. */
export async function importTenant(manager, overrides = {}) {
  const row = buildOccupiedRow({
    Phone: undefined,
    'ID number': undefined,
    'Start date': getDateFromToday(-100),
    'End date': getDateFromToday(200),
    ...overrides,
  });
  await postWorkbook(manager, 'import', await buildWorkbook([row]));
  const [{ id: tenancyId, tenantId }] = (await manager.pullRecords()).tenancies;
  return { tenancyId, tenantId };
}

export async function areCredentialsActive(manager) {
  return (await manager.pullRecords()).credentials.every(({ state }) => state === 'active');
}
