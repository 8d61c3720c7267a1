import { isRevocationUnconfirmed, type Tenancy } from '@lintel/domain';
import { useMemo } from 'react';

import { useTable } from '@/hooks/useRecords';
import { useAppSelector } from '@/redux/hooks';
import { selectRejectedItems } from '@/redux/selectors';
import type { CachedRecord } from '@/services/sync/chunks';
import { isRevocation, type OutboxItem } from '@/services/sync/outboxItem';

export type UnconfirmedRemoval = { id: string; roomId: string | null } & (
  | { kind: 'credential'; credential: CachedRecord<'credentials'> }
  | { kind: 'rejectedEdit'; item: OutboxItem }
  | { kind: 'unmanagedAccess'; tenancy: Tenancy }
);

/** True for an imported tenant who has moved out, until a manager records their old access as removed. */
export function hasUnremovedAccess(tenancy: Tenancy): boolean {
  return tenancy.hasUnmanagedAccess && tenancy.status === 'ended';
}

/** All access that should be gone and may not be. The community selector hides none of it. */
export function useUnconfirmedRemovals(): UnconfirmedRemoval[] {
  const credentials = useTable('credentials');
  const tenancies = useTable('tenancies');
  const rejectedItems = useAppSelector(selectRejectedItems);
  return useMemo(() => {
    const removals: UnconfirmedRemoval[] = [];
    for (const item of rejectedItems.filter(isRevocation)) {
      removals.push({ kind: 'rejectedEdit', id: item.id, roomId: item.subject.roomId, item });
    }
    for (const credential of credentials.filter(isRevocationUnconfirmed)) {
      removals.push({ kind: 'credential', id: credential.id, roomId: credential.roomId, credential });
    }
    for (const tenancy of tenancies.filter(hasUnremovedAccess)) {
      removals.push({ kind: 'unmanagedAccess', id: tenancy.id, roomId: tenancy.roomId, tenancy });
    }
    return removals;
  }, [credentials, tenancies, rejectedItems]);
}
