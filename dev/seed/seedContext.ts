import { randomBytes, randomUUID } from 'node:crypto';

import {
  addSeconds,
  type CalendarDate,
  type Edit,
  generatePasscode,
  type Member,
  type Timestamp,
} from '@lintel/domain';

import { syncDueCredentials } from '../../server/src/credentials/syncDueCredentials';
import { applyOutboxItem } from '../../server/src/outbox/applyOutboxItem';
import type { DevServer } from '../server/createDevServer';

export interface SeedContext {
  devServer: DevServer;
  manager: Member;
  now: Timestamp;
  today: CalendarDate;
}

export interface SeededRoom {
  roomId: string;
  communityId: string;
  rent: number;
}

/** Runs the real operation, as if `member` had made the edit `minutesAgo`. */
export async function applyEdit(
  { devServer, manager, now }: SeedContext,
  edit: Edit,
  { member = manager, minutesAgo = 0 } = {},
): Promise<void> {
  const createdAt = addSeconds(now, -minutesAgo * 60);
  await applyOutboxItem(devServer.dependencies, member, { id: randomUUID(), createdAt, ...edit });
}

export function runWorker({ devServer }: SeedContext): Promise<void> {
  return syncDueCredentials(devServer.dependencies, devServer.app.log);
}

const usedPasscodes = new Set<string>();

/** Never repeats, so that no seeded credential fails as a duplicate. */
export function createPasscode(): string {
  const passcode = generatePasscode(randomBytes);
  if (usedPasscodes.has(passcode)) return createPasscode();
  usedPasscodes.add(passcode);
  return passcode;
}
