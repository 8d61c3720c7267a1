import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createMemoryTicket } from '../../../test/support/createMemoryTicket';

async function createAssignedTicket() {
  const organisation = await createMemoryTicket();
  const assignee = organisation.addMember();
  const { updated } = await organisation.editTicket('assignRepairTicket', { assigneeId: assignee.id });
  return { ...organisation, assignee, notificationIds: updated.notifications.map(({ id }) => id) };
}

it('notifies the assignee of an assignment', async () => {
  const { listRecords, assignee } = await createAssignedTicket();

  expect(listRecords('notifications')).toMatchObject([{ kind: 'assigned', memberId: assignee.id, readAt: null }]);
});

it('does not notify a member who takes a ticket', async () => {
  const { listRecords } = await createMemoryTicket({ status: 'assigned' });

  expect(listRecords('notifications')).toEqual([]);
});

it('notifies only active managers and the assignee of an urgent ticket', async () => {
  const { editTicket, addMember, manager, assignee } = await createAssignedTicket();
  const otherManager = addMember({ role: 'manager' });
  addMember({ role: 'manager', active: false });
  addMember();

  const { updated } = await editTicket('updateRepairTicket', { priority: 'urgent' });

  const recipientIds = updated.notifications.map(({ memberId }) => memberId);
  expect(recipientIds.sort()).toEqual([manager.id, otherManager.id, assignee.id].sort());
});

it('marks the entry of the member who raised the priority as read', async () => {
  const { editTicket, listRecords } = await createMemoryTicket();

  await editTicket('updateRepairTicket', { priority: 'urgent' });

  expect(listRecords('notifications')).toMatchObject([{ kind: 'urgent', readAt: expect.any(String) }]);
});

it('marks an entry as read and skips an unknown id', async () => {
  const { runOperation, listRecords, assignee, notificationIds } = await createAssignedTicket();

  await runOperation(
    'markNotificationsRead',
    { notificationIds: [...notificationIds, randomUUID()] },
    { member: assignee },
  );

  expect(listRecords('notifications')).toMatchObject([{ readAt: expect.any(String) }]);
});

it('does not mark the entry of another member as read', async () => {
  const { runOperation, listRecords, notificationIds } = await createAssignedTicket();

  await runOperation('markNotificationsRead', { notificationIds });

  expect(listRecords('notifications')).toMatchObject([{ readAt: null }]);
});

it('makes the same entry unread when the ticket is assigned back', async () => {
  const { runOperation, editTicket, listRecords, manager, assignee, notificationIds } = await createAssignedTicket();
  await runOperation('markNotificationsRead', { notificationIds }, { member: assignee });
  await editTicket('assignRepairTicket', { assigneeId: manager.id });

  await editTicket('assignRepairTicket', { assigneeId: assignee.id });

  expect(listRecords('notifications')).toMatchObject([{ id: notificationIds[0], readAt: null }]);
});
