import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createManager } from '../../../test/support/testClient';

const server = setUpTestServer();

it('sends a new name and time zone with the next pull', async () => {
  const { http } = await createManager(server.url);
  const { cursor } = (await http.get('/sync')).data;
  const fields = { name: 'Lakeside Homes', timeZone: 'Asia/Tokyo' };

  await http.patch('/organisation', fields);

  expect((await http.get('/sync', { params: { cursor } })).data.profile.organisation).toMatchObject(fields);
});

it.each([{ name: ' ' }, { timeZone: 'Asia/Nowhere' }])('refuses %o', async (fields) => {
  const { http } = await createManager(server.url);

  expect((await http.patch('/organisation', fields)).status).toBe(400);
});

it('refuses another time zone once a credential is issued', async () => {
  const manager = await createManager(server.url);
  await manager.createTenancy();

  const { data } = await manager.http.patch('/organisation', { timeZone: 'Asia/Tokyo' });

  expect(data.errorCode).toBe('time_zone_locked');
});

it('accepts a new name with the same time zone once a credential is issued', async () => {
  const manager = await createManager(server.url);
  await manager.createTenancy();

  const { status } = await manager.http.patch('/organisation', { name: 'Lakeside Homes', timeZone: 'Asia/Shanghai' });

  expect(status).toBe(204);
});
