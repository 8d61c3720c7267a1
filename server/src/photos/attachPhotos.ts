import { DomainError, LIMITS, type Member, type RecordChanges } from '@lintel/domain';
import { sql } from 'kysely';

import type { OrganisationChange } from '../records/changeOrganisation';

function assertFacePhotoLimits(photoId: string, photo: { byteCount: number; shortSidePixels: number }): void {
  if (photo.byteCount > LIMITS.facePhotoBytes) {
    throw new DomainError(
      'photo_too_large',
      `face photo ${photoId} has ${photo.byteCount} bytes; the limit is ${LIMITS.facePhotoBytes}`,
    );
  }
  if (photo.shortSidePixels < LIMITS.facePhotoShortSidePixels) {
    throw new DomainError(
      'photo_too_small',
      `face photo ${photoId} has a short side of ${photo.shortSidePixels} px; the minimum is ${LIMITS.facePhotoShortSidePixels}`,
    );
  }
}

/** Gives each of the member's unattached uploads the scope of the record that now refers to it. */
export async function attachPhotos(
  { transaction, orgId }: OrganisationChange,
  member: Member,
  attachments: NonNullable<RecordChanges['attachedPhotos']>,
): Promise<void> {
  for (const { photoId, kind, communityId } of attachments) {
    const photo = await transaction
      .updateTable('photos')
      .set({ kind, communityId })
      .where((expression) => expression.and({ orgId, id: photoId, uploaderId: member.id }))
      .where('kind', 'is', null)
      .returning(['shortSidePixels', sql<number>`octet_length(bytes)`.as('byteCount')])
      .executeTakeFirst();
    if (!photo) throw new DomainError('photo_not_found', `member ${member.id} has no unattached photo ${photoId}`);
    if (kind === 'face') assertFacePhotoLimits(photoId, photo);
  }
}
