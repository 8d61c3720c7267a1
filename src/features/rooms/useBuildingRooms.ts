import { isNotDeleted } from '@lintel/domain';
import { useMemo } from 'react';

import { useTable } from '@/hooks/useRecords';

export function useBuildingRooms(buildingId: string | undefined) {
  const rooms = useTable('rooms');
  return useMemo(
    () => rooms.filter((room) => room.buildingId === buildingId && isNotDeleted(room)),
    [rooms, buildingId],
  );
}
