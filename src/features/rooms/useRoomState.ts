import { isTenancyOverdue } from '@lintel/domain';

import { useCurrentTenancy, useTenant } from '@/hooks/useTenancy';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectToday } from '@/redux/selectors';
import type { CachedRecord } from '@/services/sync/chunks';
import type { Tone } from '@/theme';

const STATUS_TONES = {
  vacant: 'success',
  occupied: 'info',
  maintenance: 'warning',
  overdue: 'danger',
  queued: 'neutral',
} satisfies Record<string, Tone>;

/** The room's status as the user sees it, and who lives there. */
export function useRoomState(room: CachedRecord<'rooms'>) {
  const t = useTranslate();
  const today = useAppSelector(selectToday);
  const tenancy = useCurrentTenancy(room);
  const tenant = useTenant(tenancy);
  const confirmedStatus = tenancy && isTenancyOverdue(tenancy, today) ? 'overdue' : room.status;
  const status: keyof typeof STATUS_TONES = room.isQueued ? 'queued' : confirmedStatus;
  return { status, label: t(`rooms.status.${status}`), tone: STATUS_TONES[status], tenant };
}
