import type { DoorResult } from '@lintel/domain';
import type { FastifyBaseLogger } from 'fastify';
import withTimeout from 'p-timeout';

import { describeError } from '../http/sendError';
import type { DoorReply } from './DoorGateway';

/** Holds for every DoorGateway, so that a call that never settles cannot outlast its claim. */
export const DOOR_CALL_TIMEOUT_MS = 20_000;

/** Returns `timeout` when `reply` rejects or is not settled after DOOR_CALL_TIMEOUT_MS. */
export async function waitForVerdict(reply: Promise<DoorReply>, logger: FastifyBaseLogger): Promise<DoorResult> {
  try {
    return await withTimeout(reply, DOOR_CALL_TIMEOUT_MS, `no reply within ${DOOR_CALL_TIMEOUT_MS} ms`);
  } catch (error) {
    logger.warn({ reason: describeError(error).message }, 'door call gave no verdict');
    return { status: 'timeout' };
  }
}
