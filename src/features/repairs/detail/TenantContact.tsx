import { formatPhone, type Room } from '@lintel/domain';

import { Avatar } from '@/components/Avatar';
import { CallButton } from '@/components/CallButton';
import { RowCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useCurrentTenancy, useTenant } from '@/hooks/useTenancy';
import { useTranslate } from '@/hooks/useTranslate';

/** The room's present tenant, with whom a visit is arranged. */
export function TenantContact({ room }: { room: Room }) {
  const t = useTranslate();
  const tenant = useTenant(useCurrentTenancy(room));
  if (!tenant?.phone) return null;
  return (
    <RowCard>
      <ListRow
        title={tenant.name}
        details={[`${t('repairs.tenant')} · ${formatPhone(tenant.phone)}`]}
        leading={<Avatar name={tenant.name} />}
        trailing={<CallButton name={tenant.name} phone={tenant.phone} />}
      />
    </RowCard>
  );
}
