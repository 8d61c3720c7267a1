import { isTenancyOverdue, type Tenancy } from '@lintel/domain';
import { router } from 'expo-router';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatRoomLabel, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTenant } from '@/hooks/useTenancy';
import { useAppSelector } from '@/redux/hooks';
import { selectToday } from '@/redux/selectors';

import { RepairRow } from '../repairs/RepairRow';
import { TenancyBadge } from '../tenants/TenancyBadge';
import { useLeaseEndText } from '../tenants/useLeaseEndText';
import { type AttentionItem, isTicket } from './useAttentionItems';

function LeaseRow({ tenancy, isNarrow }: { tenancy: Tenancy; isNarrow: boolean }) {
  const tenant = useTenant(tenancy);
  const location = useRoomLocation(tenancy.roomId);
  const leaseEndText = useLeaseEndText(tenancy);
  const isOverdue = isTenancyOverdue(tenancy, useAppSelector(selectToday));
  return (
    <ListRow
      title={tenant?.name ?? ''}
      details={[location && formatRoomLabel(location), leaseEndText]}
      leading={<IconTile icon="calendar" tone={isOverdue ? 'danger' : 'info'} />}
      trailing={isOverdue && !isNarrow ? <TenancyBadge group="overdue" /> : undefined}
      onPress={() => router.push(`/tenant/${tenancy.id}`)}
    />
  );
}

/** With `isNarrow`, a lease omits the badge that its text repeats. */
export function AttentionRow({ item, isNarrow }: { item: AttentionItem; isNarrow: boolean }) {
  return isTicket(item) ? <RepairRow ticket={item} /> : <LeaseRow tenancy={item} isNarrow={isNarrow} />;
}
