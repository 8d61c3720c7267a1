import type { App } from './http/App';
import { describeError } from './http/sendError';

/** Longer than the two consecutive door calls that one try can make. */
const SHUTDOWN_TIMEOUT_MS = 45_000;

/**
 * On SIGTERM or SIGINT, closes `app` and lets the requests in progress finish. The process then
 * ends by itself, after any message that is still being sent.
 */
export function registerGracefulShutdown(app: App): void {
  let isShuttingDown = false;

  // A keep-alive connection that was busy at the signal would otherwise hold the server open.
  app.addHook('onSend', async (_request, reply) => {
    if (isShuttingDown) reply.header('connection', 'close');
  });

  function abortShutdown(error: unknown): void {
    app.log.error({ error: describeError(error) }, 'shutdown failed');
    process.exit(1);
  }

  function startShutdown(signal: NodeJS.Signals): void {
    if (isShuttingDown) return;
    isShuttingDown = true;
    app.log.info({ signal }, 'shutdown started');
    const timeoutError = new Error(`work was still in progress after ${SHUTDOWN_TIMEOUT_MS} ms`);
    setTimeout(abortShutdown, SHUTDOWN_TIMEOUT_MS, timeoutError).unref();
    app.close().catch(abortShutdown);
  }

  process.on('SIGTERM', startShutdown);
  process.on('SIGINT', startShutdown);
}
