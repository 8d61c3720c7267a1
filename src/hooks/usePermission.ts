import { hasPermission, type Permission } from '@lintel/domain';

import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';

/** Decides whether an action is shown. The server enforces the same table. */
export function usePermission(permission: Permission): boolean {
  return useAppSelector((state) => hasPermission(selectProfile(state).member, permission));
}
