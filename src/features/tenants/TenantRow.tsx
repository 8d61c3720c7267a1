import { formatPhone, isTenantIncomplete } from '@lintel/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { RowContainer } from '@/components/ListRow';
import { QueuedBadge } from '@/components/QueuedBadge';
import { Column, Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { formatRoomLine, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTenant } from '@/hooks/useTenancy';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectToday } from '@/redux/selectors';
import type { CachedRecord } from '@/services/sync/chunks';

import { TENANCY_TONES, TenancyBadge } from './TenancyBadge';
import { getTenancyGroup } from './tenancyGroups';
import { useLeaseEndText } from './useLeaseEndText';

interface TenantRowProps {
  tenancy: CachedRecord<'tenancies'>;
  /** Shows the phone number in place of the lease's end, for a search result. */
  isPhoneShown: boolean;
}

/** Unlike in a `ListRow`, the badge shares the name's line, which leaves the address the full width. */
export function TenantRow({ tenancy, isPhoneShown }: TenantRowProps) {
  const t = useTranslate();
  const tenant = useTenant(tenancy);
  const location = useRoomLocation(tenancy.roomId);
  const leaseEndText = useLeaseEndText(tenancy);
  const group = getTenancyGroup(tenancy, useAppSelector(selectToday));
  if (!tenant || !location) return null;

  const renderBadge = () => {
    if (tenancy.isQueued ?? tenant.isQueued) return <QueuedBadge />;
    if (group !== 'current') return <TenancyBadge group={group} />;
    return isTenantIncomplete(tenant) && <StatusBadge label={t('tenants.incomplete')} tone="warning" />;
  };
  return (
    <RowContainer onPress={() => router.push(`/tenant/${tenancy.id}`)}>
      <Avatar name={tenant.name} tone={TENANCY_TONES[group]} />
      <Column isFlexible style={styles.text}>
        <Row gap="sm" style={styles.nameLine}>
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {tenant.name}
          </Text>
          {renderBadge()}
        </Row>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {formatRoomLine(location)}
        </Text>
        <Text variant="caption" color="muted">
          {isPhoneShown && tenant.phone ? formatPhone(tenant.phone) : leaseEndText}
        </Text>
      </Column>
    </RowContainer>
  );
}

const styles = StyleSheet.create({ text: { gap: 2 }, nameLine: { minHeight: 25 }, name: { flex: 1 } });
