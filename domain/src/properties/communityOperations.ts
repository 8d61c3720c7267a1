import { z } from 'zod';

import type { Community } from '../entities';
import { idSchema, longTextSchema, nameSchema, optionalNameSchema } from '../input/fieldSchemas';
import { defineOperation, type EditSubject } from '../operations/defineOperation';
import { mergeFields } from '../operations/mergeFields';
import { getRecord, isNotDeleted } from '../operations/recordReader';
import { deleteRooms, loadRoomContents } from './roomDeletion';

export const communityFieldsSchema = z.object({
  name: nameSchema,
  city: nameSchema,
  address: longTextSchema,
  doorSystemSiteId: optionalNameSchema,
});

function describeCommunity({ id, name }: Community): EditSubject {
  return { recordId: id, communityId: id, roomId: null, name };
}

export const createCommunity = defineOperation({
  payloadSchema: communityFieldsSchema.extend({ communityId: idSchema }),
  permission: 'manageProperties',
  loadRecords: () => Promise.resolve(null),
  applyRules(_records, { communityId, doorSystemSiteId = null, ...fields }, context) {
    const community: Community = {
      id: communityId,
      orgId: context.member.orgId,
      ...fields,
      doorSystemSiteId,
      createdAt: context.editedAt,
      deletedAt: null,
    };
    return { subject: describeCommunity(community), created: { communities: [community] } };
  },
});

export const updateCommunity = defineOperation({
  payloadSchema: communityFieldsSchema.partial().extend({ communityId: idSchema }),
  permission: 'manageProperties',
  loadRecords: (reader, { communityId }) => getRecord(reader, 'communities', communityId),
  applyRules(existingCommunity, { communityId, ...fields }) {
    const community = mergeFields(existingCommunity, fields);
    return { subject: describeCommunity(community), updated: { communities: [community] } };
  },
});

export const deleteCommunity = defineOperation({
  payloadSchema: z.object({ communityId: idSchema }),
  permission: 'manageProperties',
  async loadRecords(reader, { communityId }) {
    const community = await getRecord(reader, 'communities', communityId);
    const buildings = await reader.listRecords('buildings', 'communityId', [communityId]);
    const rooms = await reader.listRecords('rooms', 'communityId', [communityId]);
    return { community, buildings, contents: await loadRoomContents(reader, rooms) };
  },
  applyRules({ community, buildings, contents }, _payload, context) {
    const { created, updated } = deleteRooms(contents, context);
    const deletedAt = context.now;
    return {
      subject: describeCommunity(community),
      created,
      updated: {
        ...updated,
        communities: [{ ...community, deletedAt }],
        buildings: buildings.filter(isNotDeleted).map((building) => ({ ...building, deletedAt })),
      },
    };
  },
});
