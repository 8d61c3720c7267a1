import { countRecords, type Profile, type SyncResponse } from '@lintel/domain';

import { type Chunks, EMPTY_CHUNKS, mergeRecords } from './chunks';

/** The records that the server has confirmed, as of `cursor`. */
export interface Cache {
  chunks: Chunks;
  cursor: string | null;
  profile: Profile | null;
  /** Null once a full sync has completed. */
  fullSyncProgress: { receivedCount: number; totalCount: number } | null;
}

export const EMPTY_CACHE: Cache = {
  chunks: EMPTY_CHUNKS,
  cursor: null,
  profile: null,
  fullSyncProgress: { receivedCount: 0, totalCount: 0 },
};

/** Keeps the identity of an unchanged profile, on which most screens depend. */
function mergeProfile(profile: Profile | null, pulledProfile: Profile | null): Profile | null {
  return pulledProfile && JSON.stringify(pulledProfile) !== JSON.stringify(profile) ? pulledProfile : profile;
}

export function mergeSyncPage({ chunks, profile, fullSyncProgress }: Cache, page: SyncResponse): Cache {
  return {
    chunks: mergeRecords(chunks, page.records),
    cursor: page.cursor,
    profile: mergeProfile(profile, page.profile),
    fullSyncProgress:
      fullSyncProgress && page.hasMore
        ? {
            receivedCount: fullSyncProgress.receivedCount + countRecords(page.records),
            totalCount: page.totalRecordCount ?? fullSyncProgress.totalCount,
          }
        : null,
  };
}
