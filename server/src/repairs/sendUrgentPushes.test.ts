import { randomUUID } from 'node:crypto';

import { afterEach, expect, it, vi } from 'vitest';

import { buildTicketPayload, createTicket } from '../../../test/support/repairPayloads';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createManager, createStaff } from '../../../test/support/testClient';
import { PUSH_TIMEOUT_MS, sendUrgentPushes } from './sendUrgentPushes';

const server = setUpTestServer();

const NOTIFIER_FAULTS = [
  ['fails', () => Promise.reject(new Error('provider is down')), 'provider is down'],
  ['hangs', () => new Promise(() => undefined), `Notifier.send exceeded ${PUSH_TIMEOUT_MS} ms`],
];

afterEach(() => vi.useRealTimers());

function listPushes({ session }) {
  return server.messages.filter(({ recipient }) => recipient === session.userId).map(({ body }) => body);
}

it('pushes a new urgent ticket to the manager', async () => {
  const manager = await createManager(server.url);

  await createTicket(manager, { priority: 'urgent' });

  expect(listPushes(manager)).toEqual(['Urgent repair: Maple Court · Building A · 101\nLock will not latch']);
});

it('does not push a ticket of normal priority', async () => {
  const manager = await createManager(server.url);
  const { ticketId, communityId } = await createTicket(manager);
  const staff = await createStaff(server.url, manager, [communityId]);

  await manager.applyEdit('assignRepairTicket', { ticketId, assigneeId: staff.session.memberId });

  expect([...listPushes(manager), ...listPushes(staff)]).toEqual([]);
});

it('pushes once when the priority is set to urgent twice', async () => {
  const manager = await createManager(server.url);
  const { ticketId } = await createTicket(manager);

  await manager.applyEdit('updateRepairTicket', { ticketId, priority: 'urgent' });
  await manager.applyEdit('updateRepairTicket', { ticketId, priority: 'urgent', cost: 500 });

  expect(listPushes(manager)).toHaveLength(1);
});

it('pushes an urgent assignment in the language of the assignee', async () => {
  const manager = await createManager(server.url);
  const { ticketId, communityId } = await createTicket(manager, { priority: 'urgent' });
  const staff = await createStaff(server.url, manager, [communityId]);
  await server.database.updateTable('users').set({ language: 'zh' }).where('id', '=', staff.session.userId).execute();

  await manager.applyEdit('assignRepairTicket', { ticketId, assigneeId: staff.session.memberId });

  expect(listPushes(staff)).toEqual([
    '紧急报修：Maple Court · Building A · 101\nLock will not latch · 已派单给Zhou Qiang',
  ]);
});

it('pushes once when the outbox item is replayed', async () => {
  const manager = await createManager(server.url);
  const { roomId } = await manager.createRooms();
  const payload = buildTicketPayload(roomId, { priority: 'urgent' });
  const itemId = randomUUID();

  await manager.sendEdit('createRepairTicket', payload, itemId);
  await manager.sendEdit('createRepairTicket', payload, itemId);

  expect(listPushes(manager)).toHaveLength(1);
});

it('does not push when an urgent entry is marked as read', async () => {
  const manager = await createManager(server.url);
  const { roomId, communityId } = await manager.createRooms();
  const staff = await createStaff(server.url, manager, [communityId]);
  await staff.applyEdit('createRepairTicket', buildTicketPayload(roomId, { priority: 'urgent' }));
  const { notifications } = await manager.pullRecords();

  await manager.applyEdit('markNotificationsRead', { notificationIds: [notifications[0].id] });

  expect(listPushes(manager)).toHaveLength(1);
});

it('does not push a ticket whose transaction rolls back', async () => {
  const manager = await createManager(server.url);
  const { roomId } = await manager.createRooms();
  const payload = buildTicketPayload(roomId, { priority: 'urgent', photoRefs: [randomUUID()] });

  const { data } = await manager.sendEdit('createRepairTicket', payload);

  expect(data.errorCode).toBe('photo_not_found');
  expect(listPushes(manager)).toEqual([]);
});

it.each(NOTIFIER_FAULTS)('saves the ticket when the Notifier %s', async (_fault, send) => {
  const manager = await createManager(server.url);
  vi.spyOn(server.dependencies.notifier, 'send').mockImplementation(send);

  const { ticketId } = await createTicket(manager, { priority: 'urgent' });

  expect(await manager.pullRecord('repairTickets', ticketId)).toMatchObject({ status: 'open' });
});

it.each(NOTIFIER_FAULTS)('logs an error when the Notifier %s', async (_fault, send, expectedMessage) => {
  const manager = await createManager(server.url);
  await createTicket(manager, { priority: 'urgent' });
  const records = await manager.pullRecords();
  const logger = { error: vi.fn() };
  vi.useFakeTimers({ toFake: ['setTimeout'] });

  await sendUrgentPushes({ ...server.dependencies, notifier: { send } }, logger, records.members[0].orgId, {
    updated: records,
  });
  await vi.advanceTimersByTimeAsync(PUSH_TIMEOUT_MS);

  expect(logger.error.mock.calls).toMatchObject([[{ error: { message: expectedMessage } }, 'push failed']]);
});
