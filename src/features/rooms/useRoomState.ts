import { isTenancyOverdue } from '@lintel/domain';
import { shallowEqual } from 'react-redux';

import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectChunks, selectToday } from '@/redux/selectors';
import type { AppState } from '@/redux/store';
import { type CachedRecord, findChunkRecord, getChunk } from '@/services/sync/chunks';
import type { Tone } from '@/theme';

const STATUS_TONES = {
  vacant: 'success',
  occupied: 'info',
  maintenance: 'warning',
  overdue: 'danger',
  queued: 'neutral',
} satisfies Record<string, Tone>;

function selectRoomState(state: AppState, room: CachedRecord<'rooms'>) {
  const chunk = getChunk(selectChunks(state), room.id);
  const tenancy = findChunkRecord(chunk, 'tenancies', room.currentTenancyId);
  const confirmedStatus = tenancy && isTenancyOverdue(tenancy, selectToday(state)) ? 'overdue' : room.status;
  const status: keyof typeof STATUS_TONES = room.isQueued ? 'queued' : confirmedStatus;
  return { status, tenant: findChunkRecord(chunk, 'tenants', tenancy?.tenantId) };
}

/** The room's status as the user sees it, and who lives there. */
export function useRoomState(room: CachedRecord<'rooms'>) {
  const t = useTranslate();
  const { status, tenant } = useAppSelector((state) => selectRoomState(state, room), shallowEqual);
  return { status, label: t(`rooms.status.${status}`), tone: STATUS_TONES[status], tenant };
}
