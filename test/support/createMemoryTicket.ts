import { randomUUID } from 'node:crypto';

import { createMemoryOrganisation } from './createMemoryOrganisation';
import { buildTicketPayload } from './repairPayloads';

const STATUS_PATHS = {
  open: [],
  assigned: ['assigned'],
  in_progress: ['assigned', 'in_progress'],
  done: ['assigned', 'in_progress', 'done'],
  closed: ['assigned', 'in_progress', 'done', 'closed'],
  cancelled: ['cancelled'],
};

/** An organisation in memory with one ticket, which the manager has taken to `status`. */
export async function createMemoryTicket({ status = 'open', ...overrides } = {}) {
  const organisation = await createMemoryOrganisation();
  const { manager, communityId, roomId, runOperation } = organisation;
  const { ticketId, ...fields } = buildTicketPayload(roomId, overrides);
  const editTicket = (op, payload, options?) => runOperation(op, { ticketId, ...payload }, options);

  function moveTicket(toStatus) {
    if (toStatus === 'assigned') return editTicket('assignRepairTicket', { assigneeId: manager.id });
    return editTicket('transitionRepairTicket', { toStatus, note: 'Replaced the latch' });
  }

  /** By default, a staff member of the ticket's community. */
  function addMember(memberOverrides = {}) {
    const member = { ...manager, id: randomUUID(), role: 'staff', communityIds: [communityId], ...memberOverrides };
    organisation.putRecord('members', member);
    return member;
  }

  await editTicket('createRepairTicket', fields);
  for (const toStatus of STATUS_PATHS[status]) await moveTicket(toStatus);
  const getTicket = () => organisation.findRecord('repairTickets', ticketId);
  return { ...organisation, editTicket, moveTicket, addMember, getTicket };
}
