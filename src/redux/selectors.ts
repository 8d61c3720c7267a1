import { compareNaturally, getCalendarDate, isNotDeleted, type Profile, type TableName } from '@lintel/domain';
import { createSelector, createSelectorCreator, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { type CachedRecord, type Chunks, findRecord, listRecords } from '@/services/sync/chunks';

import type { AppState } from './store';

export function areListsEqual(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first === second || (first.length === second.length && first.every((item, index) => item === second[index]));
}

/** Like `createSelector`, but a list with the same items keeps its identity, which spares a render. */
const createListSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: areListsEqual },
});

const listRecordsOnce = weakMapMemoize(listRecords);
const findRecordOnce = weakMapMemoize(findRecord);

export function selectChunks(state: AppState): Chunks {
  return state.replica.visibleChunks;
}

/** Every record of `table` in no particular order, soft-deleted ones included. */
export function selectTable<Table extends TableName>(state: AppState, table: Table): CachedRecord<Table>[] {
  return listRecordsOnce(selectChunks(state), table);
}

export function selectRecord<Table extends TableName>(state: AppState, table: Table, id: string) {
  return findRecordOnce(selectChunks(state), table, id);
}

/** True until a full sync has completed. No record is visible before that. */
export function selectIsLoading(state: AppState): boolean {
  return state.replica.cache.fullSyncProgress !== null;
}

export function selectProfile(state: AppState): Profile {
  const { profile } = state.replica.cache;
  if (!profile) throw new Error('selectProfile was called before the first pull');
  return profile;
}

export function selectTimeZone(state: AppState): string {
  return selectProfile(state).organisation.timeZone;
}

export function selectNow(state: AppState) {
  return state.syncStatus.now;
}

/** Today in the organisation's time zone. */
export const selectToday = createSelector([selectNow, selectTimeZone], getCalendarDate, { memoize: lruMemoize });

export const selectCommunities = createListSelector(
  [(state: AppState) => selectTable(state, 'communities')],
  (communities) => communities.filter(isNotDeleted).sort((first, second) => compareNaturally(first.name, second.name)),
);

/** Null selects all communities, also after the selected one was deleted or left the member's scope. */
export function selectCommunityFilter(state: AppState): string | null {
  return selectCommunities(state).find(({ id }) => id === state.filter.communityId)?.id ?? null;
}

function selectOutboxItems(state: AppState) {
  return state.replica.items;
}

export const selectQueuedItems = createListSelector([selectOutboxItems], (items) =>
  items.filter((item) => item.status === 'queued'),
);

export const selectRejectedItems = createListSelector([selectOutboxItems], (items) =>
  items.filter((item) => item.status === 'rejected'),
);

export function selectRejection(state: AppState, itemId: string | undefined) {
  return selectRejectedItems(state).find(({ id }) => id === itemId)?.rejection;
}
