import type { ActivityAction, ActivityPage, ActivityQuery } from '@lintel/domain';

import type { Database } from '../database/connectDatabase';

export async function readActivityPage(
  database: Database,
  orgId: string,
  { communityId, memberId, cursor, limit }: ActivityQuery,
): Promise<ActivityPage> {
  let query = database
    .selectFrom('auditEvents as events')
    .innerJoin('members', (join) => join.on('members.orgId', '=', orgId).onRef('members.id', '=', 'events.memberId'))
    .leftJoin('communities', (join) =>
      join.on('communities.orgId', '=', orgId).onRef('communities.id', '=', 'events.communityId'),
    )
    .leftJoin('rooms', (join) => join.on('rooms.orgId', '=', orgId).onRef('rooms.id', '=', 'events.roomId'))
    .leftJoin('buildings', (join) =>
      join.on('buildings.orgId', '=', orgId).onRef('buildings.id', '=', 'rooms.buildingId'),
    )
    .select([
      'events.id',
      'events.action',
      'events.at',
      'events.memberId',
      'members.displayName as memberName',
      'events.subjectName',
      'communities.name as communityName',
      'buildings.name as buildingName',
      'events.roomId',
      'rooms.number as roomNumber',
    ])
    .$narrowType<{ action: ActivityAction }>()
    .where('events.orgId', '=', orgId)
    .where('events.action', '!=', 'markNotificationsRead')
    .orderBy('events.id', 'desc')
    // The extra row tells whether another page follows.
    .limit(limit + 1);
  if (communityId) query = query.where('events.communityId', '=', communityId);
  if (memberId) query = query.where('events.memberId', '=', memberId);
  if (cursor) query = query.where('events.id', '<', cursor);

  const rows = await query.execute();
  const events = rows.slice(0, limit);
  const lastEvent = events.at(-1);
  return { events, nextCursor: lastEvent && rows.length > limit ? lastEvent.id : null };
}
