import type { Tenancy } from '@lintel/domain';

import { formatRoomLabel, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTenant } from '@/hooks/useTenancy';

/** For example `Li Na · Building A · 301`. */
export function useTenancyLabel(tenancy: Tenancy): string | undefined {
  const tenant = useTenant(tenancy);
  const location = useRoomLocation(tenancy.roomId);
  return tenant && location && `${tenant.name} · ${formatRoomLabel(location)}`;
}
