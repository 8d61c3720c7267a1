import { ProgressBar } from '@/components/ProgressBar';
import { brandColors } from '@/theme';

import type { RoomCounts } from './useRoomCounts';

const SEGMENT_ORDER = ['occupied', 'vacant', 'maintenance'] as const;

export function OccupancyBar({ counts }: { counts: RoomCounts }) {
  const segments = SEGMENT_ORDER.map((status) => ({ value: counts[status], color: brandColors[status] }));
  return <ProgressBar segments={segments} total={counts.total} />;
}
