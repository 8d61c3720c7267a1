import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createMemoryTicket } from '../../../test/support/createMemoryTicket';

it('creates a ticket open, with no event', async () => {
  const { getTicket, listRecords } = await createMemoryTicket();

  expect(getTicket()).toMatchObject({ status: 'open', source: 'staff', assigneeId: null });
  expect(listRecords('repairEvents')).toEqual([]);
});

it.each([
  ['Li Na', 'Li Na'],
  ['', 'Lin Wei'],
  [undefined, 'Lin Wei'],
])('stores reportedBy %j as %j', async (reportedBy, expectedName) => {
  const { getTicket } = await createMemoryTicket({ reportedBy });

  expect(getTicket().reportedBy).toBe(expectedName);
});

it('records a cost after the ticket is closed', async () => {
  const { editTicket, getTicket } = await createMemoryTicket({ status: 'closed' });

  await editTicket('updateRepairTicket', { cost: 8500 });

  expect(getTicket().cost).toBe(8500);
});

it('keeps the cost when only the priority changes', async () => {
  const { editTicket, getTicket } = await createMemoryTicket();
  await editTicket('updateRepairTicket', { cost: 8500 });

  await editTicket('updateRepairTicket', { priority: 'low' });

  expect(getTicket()).toMatchObject({ cost: 8500, priority: 'low' });
});

it('refuses to change the priority of a finished ticket', async () => {
  const { editTicket } = await createMemoryTicket({ status: 'done' });

  await expect(editTicket('updateRepairTicket', { priority: 'urgent' })).rejects.toMatchObject({
    errorCode: 'invalid_transition',
  });
});

it('refuses a tenth photo', async () => {
  const { editTicket } = await createMemoryTicket({ photoRefs: Array.from({ length: 9 }, () => randomUUID()) });

  await expect(editTicket('addRepairPhotos', { photoRefs: [randomUUID()] })).rejects.toMatchObject({
    errorCode: 'photo_limit_exceeded',
  });
});

it('adds a photo only once', async () => {
  const [firstId, secondId] = [randomUUID(), randomUUID()];
  const { editTicket, getTicket } = await createMemoryTicket({ photoRefs: [firstId] });

  await editTicket('addRepairPhotos', { photoRefs: [firstId, secondId, secondId] });

  expect(getTicket().photoRefs).toEqual([firstId, secondId]);
});
