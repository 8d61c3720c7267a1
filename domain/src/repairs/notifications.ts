import { v5 as deriveUuid } from 'uuid';
import { z } from 'zod';

import type { InboxNotification, Member, RepairTicket, Timestamp } from '../entities';
import { idSchema } from '../input/fieldSchemas';
import { defineOperation } from '../operations/defineOperation';
import type { RecordReader } from '../operations/recordReader';
import { canSeeCommunity } from '../permissions';

export const NOTIFICATIONS_PER_EDIT = 200;

/** True when the member can be assigned the community's tickets, and be notified of them. */
export function canWorkInCommunity(member: Member, communityId: string): boolean {
  return member.active && canSeeCommunity(member, communityId);
}

export async function loadCommunityMembers(reader: RecordReader, communityId: string): Promise<Member[]> {
  const community = await reader.findRecord('communities', communityId);
  const members = community ? await reader.listRecords('members', 'orgId', [community.orgId]) : [];
  return members.filter((member) => canWorkInCommunity(member, communityId));
}

interface NotificationCause {
  /** Null for a tenant's report. */
  actorId: string | null;
  at: Timestamp;
}

/**
 * A member has one entry of each kind for a ticket, which gives it the same id on the phone and the
 * server. An operation returns the entries as updated records, so a repeated event renews them.
 */
export function createNotifications(
  kind: InboxNotification['kind'],
  ticket: RepairTicket,
  recipients: Member[],
  { actorId, at }: NotificationCause,
): InboxNotification[] {
  return recipients.map(({ id: memberId }) => ({
    id: deriveUuid(`${kind}:${memberId}`, ticket.id),
    communityId: ticket.communityId,
    roomId: ticket.roomId,
    memberId,
    ticketId: ticket.id,
    kind,
    createdAt: at,
    readAt: memberId === actorId ? at : null,
  }));
}

/** The server sends one push for each of these entries. Empty unless the ticket is urgent. */
export function createUrgentNotifications(
  ticket: RepairTicket,
  communityMembers: Member[],
  cause: NotificationCause,
): InboxNotification[] {
  if (ticket.priority !== 'urgent') return [];
  const recipients = communityMembers.filter(({ id, role }) => role === 'manager' || id === ticket.assigneeId);
  return createNotifications('urgent', ticket, recipients, cause);
}

export const markNotificationsRead = defineOperation({
  payloadSchema: z.object({ notificationIds: z.array(idSchema).max(NOTIFICATIONS_PER_EDIT) }),
  permission: 'workRepairs',
  async loadRecords(reader, { notificationIds }) {
    const notifications: InboxNotification[] = [];
    for (const id of new Set(notificationIds)) {
      // An entry that has left the member's scope is skipped, since a rejection would leave nothing to correct.
      const notification = await reader.findRecord('notifications', id);
      if (notification) notifications.push(notification);
    }
    return notifications;
  },
  applyRules: (notifications, _payload, { member, editedAt }) => ({
    subject: { recordId: member.id, communityId: null, roomId: null, name: member.displayName },
    updated: {
      notifications: notifications
        .filter(({ memberId, readAt }) => memberId === member.id && readAt === null)
        .map((notification) => ({ ...notification, readAt: editedAt })),
    },
  }),
});
