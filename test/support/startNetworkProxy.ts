import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';

/**
 * The network between a phone and the server, on loopback. `mode` is one of `online`, `offline`,
 * `loseResponse`, `stall` and `captivePortal`, or a function from the request to one of them.
 */
export async function startNetworkProxy(serverUrl) {
  const proxy = { mode: 'online', requestedPaths: [] };

  const server = createServer((request, response) => {
    proxy.requestedPaths.push(request.url);
    const mode = typeof proxy.mode === 'function' ? proxy.mode(request) : proxy.mode;
    if (mode === 'stall') return;
    if (mode === 'offline') return void response.destroy();
    if (mode === 'captivePortal') return void response.end('<h1>Sign in to use this Wi-Fi</h1>');

    const { method, headers } = request;
    const upstreamRequest = sendRequest(`${serverUrl}${request.url}`, { method, headers }, (upstreamResponse) => {
      if (mode === 'loseResponse') return void upstreamResponse.resume().on('end', () => response.destroy());
      upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers));
    });
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  });
}
