import { expect, it, onTestFinished, vi } from 'vitest';

import { createWebhookSecret, startDoorBridge } from '../../../test/door/support/startDoorBridge';
import { startHttpServer } from '../../../test/door/support/startHttpServer';
import { createDoorStandIn } from '../../../test/doorStandIn';
import { createHttpDoorGateway } from './httpDoorGateway';

const REQUEST = { address: { orgId: 'o', siteId: 's', gatewayId: 'g', roomId: 'r' }, credentialId: 'c', revision: 2 };

async function createGateway(handleRequest, timeoutMs?) {
  const { url, stop } = await startHttpServer(handleRequest);
  onTestFinished(stop);
  return createHttpDoorGateway({ url, secret: createWebhookSecret() }, timeoutMs);
}

it('reaches no door with the wrong secret', async () => {
  const door = createDoorStandIn();
  const bridge = await startDoorBridge(door.gateway);
  onTestFinished(bridge.stop);
  const gateway = createHttpDoorGateway({ url: bridge.url, secret: createWebhookSecret() });

  await expect(gateway.revoke(REQUEST)).rejects.toThrow('status 401');
  expect(door.listEntries()).toEqual([]);
});

it.each([
  ['before the headers', () => {}],
  ['inside the body', (_request, response) => response.write('{"status":')],
])('rejects when the bridge stalls %s', async (_name, handleRequest) => {
  const gateway = await createGateway(handleRequest, 50);

  await expect(gateway.revoke(REQUEST)).rejects.toThrow(/credential\.revoke failed: .*timeout/);
});

it('rejects when the bridge drops the connection', async () => {
  const gateway = await createGateway((request) => request.socket.destroy());

  await expect(gateway.revoke(REQUEST)).rejects.toThrow('credential.revoke failed');
});

it('takes no verdict from an error status', async () => {
  const gateway = await createGateway((_request, response) => response.writeHead(500).end('{"status":"confirmed"}'));

  await expect(gateway.revoke(REQUEST)).rejects.toThrow('status 500');
});

it.each(['', '<html>048291</html>', '{"status":"queued"}'])('rejects the body %j without quoting it', async (body) => {
  const gateway = await createGateway((_request, response) => response.end(body));

  await expect(gateway.revoke(REQUEST)).rejects.toThrow(
    /^the response to credential\.revoke is not a door protocol reply$/,
  );
});

it('follows no redirect', async () => {
  const handleRequest = vi.fn((_request, response) => response.writeHead(307, { location: '/other' }).end());
  const gateway = await createGateway(handleRequest);

  await expect(gateway.revoke(REQUEST)).rejects.toThrow('status 307');
  expect(handleRequest).toHaveBeenCalledOnce();
});

it.each([
  [
    { status: 'refused', reason: 'battery_low' },
    { status: 'refused', reason: 'refused' },
  ],
  [{ status: 'confirmed', deviceRef: 'slot\u0000' }, { status: 'confirmed' }],
])('reads %j as %j', async (reply, expected) => {
  const gateway = await createGateway((_request, response) => response.end(JSON.stringify(reply)));

  expect(await gateway.revoke(REQUEST)).toEqual(expected);
});
