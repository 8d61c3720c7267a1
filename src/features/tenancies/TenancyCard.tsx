import { formatMoney, type Tenancy } from '@lintel/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { CallButton } from '@/components/CallButton';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTenant } from '@/hooks/useTenancy';
import { useTranslate } from '@/hooks/useTranslate';
import { radius, spacing } from '@/theme';

import { LeaseProgress } from './LeaseProgress';

export function TenancyCard({ tenancy }: { tenancy: Tenancy }) {
  const t = useTranslate();
  const tenant = useTenant(tenancy);
  const separator = useIsNarrow() ? '\n' : ' · ';
  if (!tenant) return null;
  const occupants = t('rooms.occupantCount', { count: tenancy.occupants });
  const deposit = t('rooms.deposit', { amount: formatMoney(tenancy.deposit) });
  return (
    <Card>
      <Row gap="md">
        <Touchable onPress={() => router.push(`/tenant/${tenancy.id}`)} style={styles.link}>
          <Avatar name={tenant.name} />
          <Column isFlexible>
            <Row gap="xs">
              <Text variant="heading" numberOfLines={2} style={styles.name}>
                {tenant.name}
              </Text>
              <Icon name="chevron-forward" size={16} color="muted" />
            </Row>
            <Text variant="caption" color="muted">
              {[occupants, deposit].join(separator)}
            </Text>
          </Column>
        </Touchable>
        {tenant.phone !== null && <CallButton name={tenant.name} phone={tenant.phone} />}
      </Row>
      <LeaseProgress tenancy={tenancy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderRadius: radius.tile },
  name: { flexShrink: 1 },
});
