// Valid operation payloads. A test overrides only the fields that it is about.
import { randomUUID } from 'node:crypto';

import { getDefaultDate } from './testClock';

export const PASSCODE = '048291';
export const ID_NUMBER = '11010519491231002X';

// In Vitest, 2027-01-01 to 2027-12-31.
const LEASE_START_DATE = getDefaultDate(-8);
const LEASE_END_DATE = getDefaultDate(356);

export function buildCommunityPayload(overrides = {}) {
  return { communityId: randomUUID(), name: 'Maple Court', city: 'Hangzhou', address: '128 Wensan Road', ...overrides };
}

export function buildBuildingPayload(communityId: string, overrides = {}) {
  return { buildingId: randomUUID(), communityId, name: 'Building A', floors: 6, ...overrides };
}

export function buildRoomsPayload(buildingId: string, roomNumbers = ['101'], overrides = {}) {
  const rooms = roomNumbers.map((number) => ({ roomId: randomUUID(), number, floor: 1 }));
  return { buildingId, areaM2: 42, rentMonthly: 300_000, rooms, ...overrides };
}

export function buildPasscodeRequest(overrides = {}) {
  return {
    credentialId: randomUUID(),
    holderName: 'Li Na',
    type: 'passcode' as const,
    passcode: PASSCODE,
    ...overrides,
  };
}

export function buildTenantPayload(overrides = {}) {
  const documentType = 'resident_id' as const;
  return {
    tenantId: randomUUID(),
    name: 'Li Na',
    documentType,
    idNumber: ID_NUMBER,
    phone: '13800138000',
    ...overrides,
  };
}

export function buildCheckInPayload(roomId: string, overrides = {}) {
  return {
    tenancyId: randomUUID(),
    roomId,
    tenant: buildTenantPayload(),
    occupants: 1,
    startDate: LEASE_START_DATE,
    endDate: LEASE_END_DATE,
    rent: 300_000,
    deposit: 300_000,
    credentials: [buildPasscodeRequest()],
    ...overrides,
  };
}

export function buildMoveOutPayload(tenancyId: string, overrides = {}) {
  return { tenancyId, movedOutAt: getDefaultDate(-4), depositDeduction: 0, ...overrides };
}
