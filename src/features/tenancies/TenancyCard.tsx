import { formatMoney, type Tenancy } from '@lintel/domain';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { CallButton } from '@/components/CallButton';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTenant } from '@/hooks/useTenancy';

import { LeaseProgress } from './LeaseProgress';

export function TenancyCard({ tenancy }: { tenancy: Tenancy }) {
  const { t } = useTranslation();
  const tenant = useTenant(tenancy);
  if (!tenant) return null;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={tenant.name} />
        <Column isFlexible>
          <Text variant="heading" numberOfLines={2}>
            {tenant.name}
          </Text>
          <Text
            variant="caption"
            color="muted"
          >{`${t('rooms.occupantCount', { count: tenancy.occupants })} · ${t('rooms.deposit', { amount: formatMoney(tenancy.deposit) })}`}</Text>
        </Column>
        {tenant.phone !== null && <CallButton name={tenant.name} phone={tenant.phone} />}
      </Row>
      <LeaseProgress tenancy={tenancy} />
    </Card>
  );
}
