import { addMonths, isNotDeleted, isRevocationStarted } from '@lintel/domain';

import { selectTable } from '@/redux/selectors';

import {
  buildCheckInPayload,
  buildMoveOutPayload,
  buildPasscodeRequest,
  buildRoomsPayload,
} from '../../support/payloads';

const today = new Date().toISOString().slice(0, 10);
const isVacant = (room) => room.status === 'vacant';
const isActive = (tenancy) => tenancy.status === 'active';
const isUnrevoked = (credential) => !isRevocationStarted(credential);

/** For each operation: the table of its target, which records qualify, and the payload for one of them. */
const EDIT_KINDS = [
  {
    op: 'createRooms',
    table: 'buildings',
    buildPayload: ({ id }, random) => buildRoomsPayload(id, [String(random.pickInteger(100, 160))]),
  },
  {
    op: 'updateRoom',
    table: 'rooms',
    buildPayload: ({ id }, random) => ({ roomId: id, rentMonthly: random.pickInteger(0, 900_000) }),
  },
  {
    op: 'deleteRoom',
    table: 'rooms',
    isCandidate: (room) => isVacant(room) && room.number.endsWith('0'),
    buildPayload: ({ id }) => ({ roomId: id }),
  },
  {
    op: 'checkInTenant',
    table: 'rooms',
    isCandidate: isVacant,
    buildPayload: ({ id }, random) =>
      buildCheckInPayload(id, {
        startDate: today,
        endDate: addMonths(today, 12),
        credentials: [1, 2].map(() => buildPasscodeRequest({ passcode: random.createPasscode() })),
      }),
  },
  {
    op: 'moveOutTenant',
    table: 'tenancies',
    isCandidate: (tenancy) => isActive(tenancy) && tenancy.previousTerms.length > 0,
    buildPayload: ({ id }) => buildMoveOutPayload(id, { movedOutAt: today }),
  },
  {
    op: 'renewLease',
    table: 'tenancies',
    isCandidate: isActive,
    buildPayload: ({ id, endDate, rent }) => ({ tenancyId: id, endDate: addMonths(endDate, 1), rent }),
  },
  {
    op: 'revokeCredential',
    table: 'credentials',
    isCandidate: (credential) => isUnrevoked(credential) && credential.revision > 1,
    buildPayload: ({ id }) => ({ credentialId: id }),
  },
  {
    op: 'resetPasscode',
    table: 'credentials',
    isCandidate: isUnrevoked,
    buildPayload: ({ id }, random) => ({
      credentialId: id,
      newCredentialId: random.createId(),
      passcode: random.createPasscode(),
    }),
  },
  {
    op: 'createRepairTicket',
    table: 'rooms',
    buildPayload: ({ id }, random) => ({
      ticketId: random.createId(),
      roomId: id,
      category: 'other',
      priority: 'normal',
      description: 'Leak',
    }),
  },
  {
    op: 'startRepairTicket',
    table: 'repairTickets',
    isCandidate: ({ status }) => status === 'open',
    buildPayload: ({ id }) => ({ ticketId: id }),
  },
  {
    op: 'addRepairNote',
    table: 'repairTickets',
    buildPayload: ({ id }, random) => ({ noteId: random.createId(), ticketId: id, text: 'Part ordered' }),
  },
];

/** An edit of a record that the phone shows, or null when the chosen operation has no such record. */
export function pickRandomEdit(state, random) {
  const { op, table, isCandidate = () => true, buildPayload } = random.pickItem(EDIT_KINDS);
  const record = random.pickItem(selectTable(state, table).filter(isNotDeleted).filter(isCandidate));
  return record ? { op, payload: buildPayload(record, random) } : null;
}
