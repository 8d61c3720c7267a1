import { useEffect, useState } from 'react';

import { useMemberSession } from '@/hooks/useMemberSession';
import type { MemberSession } from '@/services/sync/openMemberSession';

function deleteUnqueuedPhotos({ store, photoFiles }: MemberSession, photoIds: string[]): void {
  const outboxPhotoIds = store.getState().replica.items.flatMap((item) => item.photoIds);
  // After a failed deletion, `openMemberSession` deletes the file at the next start.
  photoFiles.deletePhotos(photoIds.filter((photoId) => !outboxPhotoIds.includes(photoId))).catch(() => undefined);
}

/** Deletes a photo when it leaves `formPhotoIds` or the form closes, unless an outbox item refers to it. */
export function useFacePhotoCleanup(formPhotoIds: string[]): void {
  const session = useMemberSession();
  const [trackedPhotoIds] = useState(() => new Set<string>());

  useEffect(() => {
    for (const photoId of formPhotoIds) trackedPhotoIds.add(photoId);
    const droppedPhotoIds = [...trackedPhotoIds].filter((photoId) => !formPhotoIds.includes(photoId));
    deleteUnqueuedPhotos(session, droppedPhotoIds);
  }, [session, trackedPhotoIds, formPhotoIds]);

  useEffect(() => () => deleteUnqueuedPhotos(session, [...trackedPhotoIds]), [session, trackedPhotoIds]);
}
