import { beforeEach, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { upsertUser } from '../auth/accounts';
import { createMessageNotifier } from './messageNotifier';

const EMAIL = { channel: 'email', recipient: 'lin@example.com', body: 'Urgent repair\nRoom 101' };
const SMS = { ...EMAIL, channel: 'sms', recipient: '+8613800138000' };

const server = setUpTestServer();
let userIds;

beforeEach(async () => {
  const users = await Promise.all([SMS, EMAIL].map(({ recipient }) => upsertUser(server.dependencies, recipient)));
  userIds = users.map(({ id }) => id);
  server.messages.length = 0;
});

it('reaches each user at the sign-in address', async () => {
  await createMessageNotifier(server.dependencies).send(userIds, 'Urgent repair', 'Room 101');

  expect(server.messages).toEqual([SMS, EMAIL]);
});

it('reaches the other users before it reports a failure', async () => {
  const notifier = createMessageNotifier({ ...server.dependencies, smsSender: null });

  await expect(notifier.send(userIds, 'Urgent repair', 'Room 101')).rejects.toThrow('1 of 2 notifications failed');
  expect(server.messages).toEqual([EMAIL]);
});
