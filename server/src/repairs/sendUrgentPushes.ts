import { type Language, LANGUAGES, type RecordChanges, summarizeTicket } from '@lintel/domain';
import type { FastifyBaseLogger } from 'fastify';
import withTimeout from 'p-timeout';

import type { Database } from '../database/connectDatabase';
import type { Dependencies, Notifier } from '../dependencies';
import { describeError } from '../http/sendError';
import { readRoomNames } from './readRoomNames';

export const PUSH_TIMEOUT_MS = 10_000;

const PUSH_TEXTS: Record<Language, { formatTitle(address: string): string; formatAssignee(name: string): string }> = {
  en: { formatTitle: (address) => `Urgent repair: ${address}`, formatAssignee: (name) => `Assigned to ${name}` },
  zh: { formatTitle: (address) => `紧急报修：${address}`, formatAssignee: (name) => `已派单给${name}` },
};

interface Push {
  userIds: string[];
  title: string;
  body: string;
}

/** One push for each language among the recipients of the urgent notifications in `changes`. */
async function buildPushes(database: Database, orgId: string, { created, updated }: RecordChanges): Promise<Push[]> {
  const notifications = updated?.notifications?.filter(({ kind }) => kind === 'urgent') ?? [];
  const memberIds = notifications.map(({ memberId }) => memberId);
  const [ticket] = created?.repairTickets ?? updated?.repairTickets ?? [];
  if (!ticket || memberIds.length === 0) return [];

  const recipients = await database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'members.userId', 'members.displayName', 'users.language'])
    .where('members.orgId', '=', orgId)
    .where('members.id', 'in', memberIds)
    .execute();
  const { communityName, buildingName, roomNumber } = await readRoomNames(database, orgId, ticket.roomId);
  const assignee = recipients.find(({ id }) => id === ticket.assigneeId);
  const summary = summarizeTicket(ticket);

  return LANGUAGES.map((language) => ({
    userIds: recipients.filter((recipient) => recipient.language === language).map(({ userId }) => userId),
    title: PUSH_TEXTS[language].formatTitle(`${communityName} · ${buildingName} · ${roomNumber}`),
    body: assignee ? `${summary} · ${PUSH_TEXTS[language].formatAssignee(assignee.displayName)}` : summary,
  })).filter(({ userIds }) => userIds.length > 0);
}

function sendPush(notifier: Notifier, { userIds, title, body }: Push): Promise<void> {
  return withTimeout(
    notifier.send(userIds, title, body),
    PUSH_TIMEOUT_MS,
    `Notifier.send exceeded ${PUSH_TIMEOUT_MS} ms`,
  );
}

/**
 * Starts the pushes for committed `changes`. It neither waits for the Notifier nor rejects, because
 * the ticket is already saved. A failure or a timeout is logged.
 */
export async function sendUrgentPushes(
  { database, notifier }: Dependencies,
  logger: FastifyBaseLogger,
  orgId: string,
  changes: RecordChanges,
): Promise<void> {
  const logFailure = (error: unknown) => logger.error({ orgId, error: describeError(error) }, 'push failed');
  try {
    for (const push of await buildPushes(database, orgId, changes)) sendPush(notifier, push).catch(logFailure);
  } catch (error) {
    logFailure(error);
  }
}
