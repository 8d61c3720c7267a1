import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMemoryTicket } from '../../../test/support/createMemoryTicket';
import { REPAIR_STATUSES } from '../entities';

const ALLOWED_TRANSITIONS = [
  ['open', 'assigned'],
  ['assigned', 'in_progress'],
  ['in_progress', 'done'],
  ['done', 'closed'],
  ['open', 'cancelled'],
  ['assigned', 'cancelled'],
  ['in_progress', 'cancelled'],
];
const FORBIDDEN_TRANSITIONS = REPAIR_STATUSES.flatMap((from) => REPAIR_STATUSES.map((to) => [from, to])).filter(
  ([from, to]) => !ALLOWED_TRANSITIONS.some(([allowedFrom, allowedTo]) => allowedFrom === from && allowedTo === to),
);

describe('transitions', () => {
  it.each(ALLOWED_TRANSITIONS)('moves from %s to %s and writes one event', async (fromStatus, toStatus) => {
    const { moveTicket, getTicket, manager } = await createMemoryTicket({ status: fromStatus });

    const { created } = await moveTicket(toStatus);

    expect(getTicket().status).toBe(toStatus);
    expect(created.repairEvents).toMatchObject([{ fromStatus, toStatus, actorId: manager.id }]);
  });

  it.each(FORBIDDEN_TRANSITIONS)('refuses %s to %s and names the present status', async (currentStatus, toStatus) => {
    const { editTicket } = await createMemoryTicket({ status: currentStatus });

    await expect(editTicket('transitionRepairTicket', { toStatus, note: 'Fixed' })).rejects.toMatchObject({
      errorCode: 'invalid_transition',
      details: { currentStatus },
    });
  });

  it('refuses assigned without an assignee', async () => {
    const { editTicket } = await createMemoryTicket();

    await expect(editTicket('transitionRepairTicket', { toStatus: 'assigned' })).rejects.toMatchObject({
      errorCode: 'invalid_assignee',
    });
  });
});

describe('done', () => {
  it.each([undefined, null, '', ' \n'])('is refused with the note %j', async (note) => {
    const { editTicket } = await createMemoryTicket({ status: 'in_progress' });

    await expect(editTicket('transitionRepairTicket', { toStatus: 'done', note })).rejects.toMatchObject({
      errorCode: 'note_required',
    });
  });

  it('accepts a note added since work started', async () => {
    const { editTicket, getTicket } = await createMemoryTicket({ status: 'in_progress' });
    await editTicket('addRepairNote', { noteId: randomUUID(), text: 'Replaced the latch' });

    await editTicket('transitionRepairTicket', { toStatus: 'done' });

    expect(getTicket().status).toBe('done');
  });

  it('does not accept a note from before work started', async () => {
    const { editTicket, moveTicket } = await createMemoryTicket({ status: 'assigned' });
    await editTicket('addRepairNote', { noteId: randomUUID(), text: 'Visit agreed' });
    await moveTicket('in_progress');

    await expect(editTicket('transitionRepairTicket', { toStatus: 'done' })).rejects.toMatchObject({
      errorCode: 'note_required',
    });
  });
});

describe('assignRepairTicket', () => {
  it.each(['assigned', 'in_progress'])('reassigns a ticket in %s without an event', async (status) => {
    const { editTicket, getTicket, addMember } = await createMemoryTicket({ status });
    const assigneeId = addMember().id;

    const { created } = await editTicket('assignRepairTicket', { assigneeId });

    expect(getTicket()).toMatchObject({ status, assigneeId });
    expect(created.repairEvents).toEqual([]);
  });

  it.each([
    ['deactivated', { active: false }],
    ['outside the community', { communityIds: [] }],
  ])('refuses an assignee who is %s', async (_description, overrides) => {
    const { editTicket, addMember } = await createMemoryTicket();

    await expect(editTicket('assignRepairTicket', { assigneeId: addMember(overrides).id })).rejects.toMatchObject({
      errorCode: 'invalid_assignee',
    });
  });

  it.each(['done', 'closed', 'cancelled'])('refuses a ticket that is %s', async (status) => {
    const { editTicket, addMember } = await createMemoryTicket({ status });

    await expect(editTicket('assignRepairTicket', { assigneeId: addMember().id })).rejects.toMatchObject({
      errorCode: 'invalid_transition',
    });
  });
});

describe('startRepairTicket', () => {
  it('assigns the ticket to the member and writes both events', async () => {
    const { editTicket, getTicket, addMember } = await createMemoryTicket();
    const member = addMember();

    const { created } = await editTicket('startRepairTicket', {}, { member });

    expect(getTicket()).toMatchObject({ status: 'in_progress', assigneeId: member.id });
    expect(created.repairEvents.map(({ toStatus }) => toStatus)).toEqual(['assigned', 'in_progress']);
  });

  it('does not take a ticket that has been assigned since', async () => {
    const { editTicket, addMember } = await createMemoryTicket({ status: 'assigned' });

    await expect(editTicket('startRepairTicket', {}, { member: addMember() })).rejects.toMatchObject({
      details: { currentStatus: 'assigned' },
    });
  });
});
