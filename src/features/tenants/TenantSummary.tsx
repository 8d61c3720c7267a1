import { formatPhone } from '@lintel/domain';

import { Avatar } from '@/components/Avatar';
import { CallButton } from '@/components/CallButton';
import { Card } from '@/components/Card';
import { QueuedBadge } from '@/components/QueuedBadge';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/redux/hooks';
import { selectToday } from '@/redux/selectors';
import type { CachedRecord } from '@/services/sync/chunks';

import { LeaseProgress } from '../tenancies/LeaseProgress';
import { TENANCY_TONES, TenancyBadge } from './TenancyBadge';
import { getTenancyGroup } from './tenancyGroups';

interface TenantSummaryProps {
  tenant: CachedRecord<'tenants'>;
  tenancy: CachedRecord<'tenancies'>;
}

export function TenantSummary({ tenant, tenancy }: TenantSummaryProps) {
  const group = getTenancyGroup(tenancy, useAppSelector(selectToday));
  const { name, phone } = tenant;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} tone={TENANCY_TONES[group]} />
        <Column gap="xs" isFlexible>
          <Text variant="title">{name}</Text>
          <Row gap="sm" isWrapping>
            {phone !== null && (
              <Text variant="small" color="muted" selectable>
                {formatPhone(phone)}
              </Text>
            )}
            {(tenancy.isQueued ?? tenant.isQueued) ? <QueuedBadge /> : <TenancyBadge group={group} />}
          </Row>
        </Column>
        {phone !== null && <CallButton name={name} phone={phone} />}
      </Row>
      {tenancy.status === 'active' && <LeaseProgress tenancy={tenancy} />}
    </Card>
  );
}
