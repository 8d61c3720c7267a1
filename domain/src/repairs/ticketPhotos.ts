import { z } from 'zod';

import type { RepairTicket } from '../entities';
import { DomainError } from '../errors';
import { idSchema } from '../input/fieldSchemas';
import { reportCode } from '../input/validation';
import { LIMITS } from '../limits';
import { defineOperation, type RecordChanges } from '../operations/defineOperation';
import { getRecord } from '../operations/recordReader';
import { describeTicket } from './describeTicket';

/** The size to which the phone, and the server for a tenant's upload, scale a photo down. */
export const REPAIR_PHOTO_LONG_SIDE_PIXELS = 1600;

/** Adds the photos that the ticket does not have yet. */
export function attachTicketPhotos(
  ticket: RepairTicket,
  photoIds: string[],
): { ticket: RepairTicket } & Pick<RecordChanges, 'attachedPhotos'> {
  const newPhotoIds = [...new Set(photoIds)].filter((photoId) => !ticket.photoRefs.includes(photoId));
  const photoRefs = [...ticket.photoRefs, ...newPhotoIds];
  const limit = LIMITS.photosPerTicket;
  if (photoRefs.length > limit) {
    const message = `ticket ${ticket.id} would have ${photoRefs.length} photos; the limit is ${limit}`;
    throw new DomainError('photo_limit_exceeded', message, { limit });
  }
  return {
    ticket: { ...ticket, photoRefs },
    attachedPhotos: newPhotoIds.map((photoId) => ({ photoId, kind: 'repair', communityId: ticket.communityId })),
  };
}

export const addRepairPhotos = defineOperation({
  payloadSchema: z.object({ ticketId: idSchema, photoRefs: z.array(idSchema).min(1, reportCode('required')) }),
  permission: 'workRepairs',
  loadRecords: (reader, { ticketId }) => getRecord(reader, 'repairTickets', ticketId),
  applyRules(storedTicket, { photoRefs }, context) {
    const { ticket, attachedPhotos } = attachTicketPhotos({ ...storedTicket, updatedAt: context.now }, photoRefs);
    return { subject: describeTicket(ticket), updated: { repairTickets: [ticket] }, attachedPhotos };
  },
});
